import type {FileContent} from '@guiche/core/contract/route';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Banner} from '@/components/molecules/Banner';
import {OfflineReason} from '@/components/organisms/OfflineReason';
import {useAppDispatch} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import {problemText} from '@/i18n/messages';
import {confirmOwner} from '@/services/device/owner-lock';
import type {Result} from '@/services/result';
import {AskDialog} from './AskDialog';
import {decline, sign} from './thunks';

interface Props {
  id: string;
  /** Null until the document is on screen: nobody signs what they cannot see. */
  shown: FileContent | null;
  onDocumentChanged(): void;
}

export function Decision({id, shown, onDocumentChanged}: Props): ReactElement {
  const {t} = useTranslation('signatures');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [asking, setAsking] = useState<'password' | 'reason' | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const close = (): void => setAsking(null);

  async function send(
    file: FileContent,
    password?: string,
  ): Promise<Result<unknown>> {
    const answer = await dispatch(sign(id, file, password));
    if (!answer.ok && answer.error.code === 'document_changed') {
      close();
      setProblem(problemText(answer.error));
      onDocumentChanged();
    }
    return answer;
  }

  async function start(): Promise<void> {
    if (!shown) return;
    setProblem(null);
    setBusy(true);
    const lock = await confirmOwner(t('prompt')).catch(() => 'failed' as const);
    if (lock === 'use_password') setAsking('password');
    else if (lock !== 'passed') setProblem(t(`lock.${lock}`));
    else {
      const answer = await send(shown);
      if (!answer.ok) setProblem(problemText(answer.error));
    }
    setBusy(false);
  }

  return (
    <>
      {!!problem && <Banner tone="danger" message={problem} />}
      <Button
        icon="draw"
        label={t('sign')}
        busy={busy}
        disabled={!online || !shown}
        onPress={start}
      />
      <Button
        variant="ghost"
        label={t('decline')}
        disabled={!online || busy}
        onPress={() => setAsking('reason')}
      />
      <OfflineReason />
      {shown && asking === 'password' && (
        <AskDialog
          visible
          asks="password"
          send={password => send(shown, password)}
          onClose={close}
        />
      )}
      <AskDialog
        visible={asking === 'reason'}
        asks="reason"
        send={reason => dispatch(decline(id, reason))}
        onClose={close}
      />
    </>
  );
}
