import {bindDevice, type Device} from '@guiche/core/api/account';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@/components/molecules/toast';
import {useQuestion} from '@/hooks/question';
import {useServerForm} from '@/hooks/server-form';
import {useFacade} from '@/hooks/services';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {accountFacade} from '@/services/facades/account';
import type {ApiError} from '@/services/result';
import {selectSession} from '@/store/session/selectors';
import {bindThisDevice, mailBindingCode} from './thunks';

/** Mails the code once, however often the screen is opened, and on request. */
export function useBindingCode() {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const account = useFacade(accountFacade);
  const sent = useAppSelector(selectSession).codeSentAt !== undefined;
  const [emailHint, setEmailHint] = useState<string>();
  const [sending, setSending] = useState(!sent);
  const [error, setError] = useState<ApiError | null>(null);

  async function send(): Promise<void> {
    setSending(true);
    const answer = await dispatch(mailBindingCode());
    setError(answer.ok ? null : answer.error);
    setSending(false);
    if (answer.ok && sent) showToast(t('binding.resent'));
  }

  const onOpen = useEffectEvent(async () => {
    if (!sent) void send();
    const binding = await account.binding();
    if (binding.ok) setEmailHint(binding.value.emailHint);
  });
  useEffect(() => void onOpen(), []);

  return {sent, sending, error, emailHint, send};
}

export function useBindingForm() {
  const dispatch = useAppDispatch();
  const account = useFacade(accountFacade);
  const replacing = useQuestion<Device>();
  const form = useServerForm({
    schema: bindDevice.body.pick({code: true}),
    blank: {code: ''},
    blame: {invalid_code: 'code'},
    async send({code}) {
      // Asked now: another device may have been bound since the screen opened.
      const binding = await account.binding();
      if (!binding.ok) return binding;
      const {replaces} = binding.value;
      if (replaces && !(await replacing.ask(replaces))) return;
      return dispatch(bindThisDevice(code));
    },
  });
  return {form, replacing};
}
