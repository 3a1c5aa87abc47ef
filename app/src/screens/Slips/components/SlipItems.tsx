import type {Slip} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Card} from '@/components/atoms/Card';
import {Divider} from '@/components/atoms/Divider';
import {Fact} from '@/components/molecules/Fact';
import {Section} from '@/components/molecules/Section';
import {SlipItem} from './SlipItem';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 25;

export function SlipItems({slip}: {slip: Slip}): ReactElement {
  const {t} = useTranslation('slips');
  const [shown, setShown] = useState(FIRST_SHOWN);
  const {items} = slip;
  const left = items.length - shown;
  return (
    <Section title={t('items.title', {count: items.length})}>
      <Card>
        {items.slice(0, shown).map(item => (
          <Fragment key={item.debtId}>
            <SlipItem item={item} />
            <Divider />
          </Fragment>
        ))}
        {left > 0 && (
          <Button
            variant="ghost"
            icon="expand-more"
            label={t('items.more', {count: Math.min(left, MORE_SHOWN)})}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
        <Fact
          strong
          label={t('items.total')}
          value={formatCents(slip.amountCents)}
        />
      </Card>
    </Section>
  );
}
