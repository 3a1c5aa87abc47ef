import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useAppDispatch} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import type {ApiError} from '@/services/result';
import type {RootState} from '@/store/types';
import {OverlapSheet} from './components/OverlapSheet';
import {RefusalSheet} from './components/RefusalSheet';
import {selectLiveSlip, type SlipChoice} from './selectors';
import {issueSlip} from './thunks';

export interface SlipIssuer {
  /** Opens the choice's live slip, issuing it when there is none. */
  issue(choice: SlipChoice): Promise<void>;
  issuing: boolean;
  disabledReason: string | null;
  /** Explains a refusal. Render it once. */
  dialog: ReactNode;
}

interface Refused {
  choice: SlipChoice;
  replace: boolean;
  error: ApiError;
}

export function useIssueSlip(): SlipIssuer {
  const {t} = useTranslation('slips');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const online = useOnline();
  const [issuing, setIssuing] = useState(false);
  const [refused, setRefused] = useState<Refused | null>(null);
  // Two taps can land before the button is drawn as busy.
  const asking = useRef(false);

  function open(slipId: string): void {
    setRefused(null);
    navigation.navigate('Slip', {slipId});
  }

  async function request(choice: SlipChoice, replace: boolean): Promise<void> {
    if (asking.current) return;
    const live = selectLiveSlip(store.getState(), choice);
    if (live) return open(live.id);
    asking.current = true;
    setIssuing(true);
    const answer = await dispatch(issueSlip(choice, replace));
    asking.current = false;
    setIssuing(false);
    if (answer.ok) return open(answer.value.id);
    const {error} = answer;
    setRefused(error.code === 'superseded' ? null : {choice, replace, error});
  }

  function dialogFor({choice, replace, error}: Refused): ReactNode {
    const sheet = {error, busy: issuing, onClose: () => setRefused(null)};
    return error.code === 'slip_overlap' ? (
      <OverlapSheet
        {...sheet}
        onOpen={open}
        onReplace={() => request(choice, true)}
      />
    ) : (
      <RefusalSheet
        {...sheet}
        debtIds={choice.debtIds}
        onRetry={() => request(choice, replace)}
      />
    );
  }

  return {
    issue: choice => request(choice, false),
    issuing,
    disabledReason: online ? null : t('issue.offline'),
    dialog: refused && dialogFor(refused),
  };
}
