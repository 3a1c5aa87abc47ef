import type {Process} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Screen} from '@/components/molecules/Screen';
import {Section} from '@/components/molecules/Section';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {useCityInstant} from '@/hooks/city-instant';
import {useAppSelector} from '@/hooks/store';
import type {ScreenProps} from '@/navigation/types';
import {selectRecord} from '@/store/records/selectors';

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
        <Fact label={t('number')} value={process.number} />
        <Fact label={t('taxpayer')} value={process.taxpayer.name} />
        <Fact strong label={t('step')} value={process.step} />
      </Card>
      <Section title={t('timeline')}>
        <Timeline process={process} />
      </Section>
    </Screen>
  );
}

function Timeline({process}: {process: Process}): ReactElement {
  const {t} = useTranslation('processes');
  const when = useCityInstant(process.municipalityId);
  const latestFirst = [...process.movements]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .reverse();
  if (latestFirst.length === 0)
    return <Text tone="secondary">{t('noMovements')}</Text>;
  return (
    <RowGroup>
      {latestFirst.map(({at, text}, index) => (
        <Row
          key={index}
          icon={index === 0 ? 'radio-button-checked' : 'history'}
          bold={index === 0}
          title={text}
          subtitle={when(at)}
        />
      ))}
    </RowGroup>
  );
}
