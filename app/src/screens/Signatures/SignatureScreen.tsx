import type {SignatureRequest} from '@guiche/core/api/records';
import type {FileContent} from '@guiche/core/contract/route';
import {signatureStateAt} from '@guiche/core/records/signature-state';
import {useState, useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {Screen} from '@/components/molecules/Screen';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {PdfViewer} from '@/components/organisms/pdf/PdfViewer';
import {useAnswer} from '@/hooks/answer';
import {useCityInstant} from '@/hooks/city-instant';
import {useFacade} from '@/hooks/services';
import {useAppSelector} from '@/hooks/store';
import type {ScreenProps} from '@/navigation/types';
import {papersFacade} from '@/services/facades/papers';
import {selectNow} from '@/store/clock/selectors';
import {selectRecord} from '@/store/records/selectors';
import {Decision} from './Decision';
import {StateBadge} from './StateBadge';

export function SignatureScreen({
  route,
}: ScreenProps<'Signature'>): ReactElement {
  const {t} = useTranslation('signatures');
  const request = useAppSelector(state =>
    selectRecord(state, 'signatures', route.params.signatureId),
  );
  if (!request)
    return <MissingRecord title={t('one')} collection="signatures" />;
  return <SignatureDetail key={request.id} request={request} />;
}

function SignatureDetail({request}: {request: SignatureRequest}): ReactElement {
  const {t} = useTranslation('signatures');
  const {id, municipalityId, actedAt, expiresAt, declineReason} = request;
  const when = useCityInstant(municipalityId);
  const state = signatureStateAt(request, new Date(useAppSelector(selectNow)));
  const papers = useFacade(papersFacade);
  const document = useAnswer(
    useCallback(() => papers.signatureDocument(id), [papers, id]),
  );
  const [shown, setShown] = useState<FileContent | null>(null);
  return (
    <Screen
      title={t('one')}
      footer={
        state === 'pending' && (
          <Decision
            id={id}
            shown={shown === document.value ? shown : null}
            onDocumentChanged={document.retry}
          />
        )
      }>
      <Card>
        <Text variant="heading" heading={2}>
          {request.title}
        </Text>
        <StateBadge state={state} />
        <Fact label={t('taxpayer')} value={request.taxpayer.name} />
        {actedAt ? (
          <Fact
            label={t(state === 'signed' ? 'signedAt' : 'declinedAt')}
            value={when(actedAt)}
          />
        ) : (
          !!expiresAt && <Fact label={t('deadline')} value={when(expiresAt)} />
        )}
        {!!declineReason && (
          <Fact label={t('reason.label')} value={declineReason} />
        )}
        <Text variant="small" tone="secondary">
          {t('kind')}
        </Text>
      </Card>
      <PdfViewer
        answer={document}
        municipalityId={municipalityId}
        onShown={setShown}
      />
    </Screen>
  );
}
