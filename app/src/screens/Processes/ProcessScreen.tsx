import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {Screen} from '@/components/molecules/Screen';
import {Section} from '@/components/molecules/Section';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {useAppSelector} from '@/hooks/store';
import type {ScreenProps} from '@/navigation/types';
import {selectRecord} from '@/store/records/selectors';
import {Timeline} from './Timeline';

export function ProcessScreen({route}: ScreenProps<'Process'>): ReactElement {
  const {t} = useTranslation('processes');
  const process = useAppSelector(state =>
    selectRecord(state, 'processes', route.params.processId),
  );
  if (!process)
    return <MissingRecord title={t('one')} collection="processes" />;
  return (
    <Screen title={t('one')}>
      <Card>
        <Text variant="heading" heading={2}>
          {process.subject}
        </Text>
        <Fact label={t('step')} value={process.step} tone="accent" />
        <Fact label={t('number')} value={process.number} />
        <Fact label={t('taxpayer')} value={process.taxpayer.name} />
      </Card>
      <Section title={t('timeline')}>
        <Timeline process={process} />
      </Section>
    </Screen>
  );
}
