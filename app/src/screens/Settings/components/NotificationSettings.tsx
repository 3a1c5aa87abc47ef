import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Skeleton} from '@/components/atoms/Skeleton';
import {Text} from '@/components/atoms/Text';
import {ChoiceRow} from '@/components/molecules/ChoiceRow';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Section} from '@/components/molecules/Section';
import {Segmented} from '@/components/molecules/Segmented';
import {usePrefs} from '../use-prefs';
import {PermissionBanner} from './PermissionBanner';

const TOGGLES = ['notifyDebts', 'notifyMessages', 'notifySignatures'] as const;
const LEADS = [1, 3, 7] as const;

export function NotificationSettings(): ReactElement {
  const {t} = useTranslation('settings');
  const [prefs, change] = usePrefs();
  if (!prefs) return <Skeleton />;
  return (
    <Section title={t('notifications')}>
      <PermissionBanner />
      <RowGroup>
        {TOGGLES.map(name => (
          <ChoiceRow
            key={name}
            kind="switch"
            title={t(name)}
            checked={prefs[name]}
            onChange={checked => change({[name]: checked})}
          />
        ))}
      </RowGroup>
      <Card>
        <Text variant="strong">{t('lead')}</Text>
        <Segmented
          label={t('lead')}
          options={LEADS.map(count => ({
            value: count,
            label: t('days', {count}),
          }))}
          value={prefs.alertLeadDays}
          onChange={alertLeadDays => change({alertLeadDays})}
        />
      </Card>
    </Section>
  );
}
