import type {CertificateType} from '@guiche/core/records/city';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Banner} from '@/components/molecules/Banner';
import {ChoiceRow} from '@/components/molecules/ChoiceRow';
import {EmptyState} from '@/components/molecules/EmptyState';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Screen} from '@/components/molecules/Screen';
import {Section} from '@/components/molecules/Section';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {OfflineReason} from '@/components/organisms/OfflineReason';
import {useFacade} from '@/hooks/services';
import {useAppSelector, useAppDispatch} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import {problemText} from '@/i18n/messages';
import type {ScreenProps} from '@/navigation/types';
import {papersFacade} from '@/services/facades/papers';
import {selectLink} from '@/store/account/selectors';
import {selectRecords} from '@/store/records/selectors';
import {recordSaved} from '@/store/records/slice';

export function CertificateRequestScreen({
  route,
  navigation,
}: ScreenProps<'CertificateRequest'>): ReactElement {
  const {municipalityId} = route.params;
  const {t} = useTranslation('certificates');
  const dispatch = useAppDispatch();
  const papers = useFacade(papersFacade);
  const online = useOnline();
  const link = useAppSelector(state => selectLink(state, municipalityId));
  const relationships = useAppSelector(state =>
    selectRecords(state, 'relationships', municipalityId),
  );
  const types = link?.municipality.profile.certificateTypes ?? [];
  const [chosenType, setType] = useState<CertificateType>();
  const [chosenId, setId] = useState(route.params.relationshipId);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const type = chosenType ?? types[0];
  const relationshipId = chosenId ?? relationships[0]?.id;
  if (!relationshipId)
    return <MissingRecord title={t('request')} collection="relationships" />;
  if (!type)
    return (
      <Screen title={t('request')}>
        <EmptyState
          icon="block"
          title={problemText({code: 'service_not_offered'})}
        />
      </Screen>
    );

  const request = async (): Promise<void> => {
    setBusy(true);
    const answer = await papers.requestCertificate({relationshipId, type});
    setBusy(false);
    if (!answer.ok) return setProblem(problemText(answer.error));
    dispatch(recordSaved({collection: 'certificates', record: answer.value}));
    navigation.replace('Certificate', {certificateId: answer.value.id});
  };

  return (
    <Screen
      title={t('request')}
      footer={
        <>
          {!!problem && <Banner tone="danger" message={problem} />}
          <Button
            label={t('send')}
            busy={busy}
            disabled={!online}
            onPress={request}
          />
          <OfflineReason />
        </>
      }>
      <Section title={t('whichType')}>
        <RowGroup role="radiogroup" aria-label={t('whichType')}>
          {types.map(one => (
            <ChoiceRow
              key={one}
              kind="radio"
              title={t(`type.${one}`)}
              checked={one === type}
              onChange={() => setType(one)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('relationship')}>
        <RowGroup role="radiogroup" aria-label={t('relationship')}>
          {relationships.map(({id, label, registration}) => (
            <ChoiceRow
              key={id}
              kind="radio"
              title={label}
              subtitle={registration}
              checked={id === relationshipId}
              onChange={() => setId(id)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
