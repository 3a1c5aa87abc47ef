import {logIn} from '@guiche/core/api/account';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerForm} from '@/hooks/server-form';
import {useAppDispatch} from '@/hooks/store';
import {enter} from '../thunks';
import {AccountField} from './AccountField';
import {Submit} from './Submit';

export function SignInForm(): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const form = useServerForm({
    schema: logIn.body,
    blank: {cpf: '', password: ''},
    send: body => dispatch(enter(account => account.logIn(body))),
  });
  return (
    <>
      <AccountField kind="cpf" {...form.field('cpf')} />
      <AccountField kind="password" {...form.field('password')} />
      <Submit form={form} label={t('signIn.action')} />
    </>
  );
}
