import {declineReasonField} from '@guiche/core/api/papers';
import {passwordField} from '@guiche/core/contract/fields';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Banner} from '@/components/molecules/Banner';
import {ConfirmDialog} from '@/components/molecules/ConfirmDialog';
import {FormField} from '@/components/molecules/FormField';
import {useServerForm} from '@/hooks/server-form';
import type {Result} from '@/services/result';

const QUESTIONS = {password: passwordField, reason: declineReasonField};

interface Props {
  asks: keyof typeof QUESTIONS;
  visible: boolean;
  send(text: string): Promise<Result<unknown>>;
  onClose(): void;
}

/** Asks for the password to sign, or the reason to decline. */
export function AskDialog({asks, visible, send, onClose}: Props): ReactElement {
  const {t} = useTranslation('signatures', {keyPrefix: asks});
  const {field, submit, busy, problem} = useServerForm({
    schema: z.object({text: QUESTIONS[asks]}),
    blank: {text: ''},
    blame: {wrong_password: 'text'},
    send: ({text}) => send(text),
  });
  return (
    <ConfirmDialog
      visible={visible}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      destructive={asks === 'reason'}
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}>
      <FormField
        {...field('text')}
        label={t('label')}
        secret={asks === 'password'}
      />
      {!!problem && <Banner tone="danger" message={problem} />}
    </ConfirmDialog>
  );
}
