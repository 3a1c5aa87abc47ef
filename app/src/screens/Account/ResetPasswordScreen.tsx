import {resetPassword, sendResetCode} from '@guiche/core/api/account';
import {formatTaxId} from '@guiche/core/documents/tax-id';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {HeroScreen} from '@/components/molecules/HeroScreen';
import {showToast} from '@/components/molecules/toast';
import {useServerForm} from '@/hooks/server-form';
import {useFacade} from '@/hooks/services';
import {useAppDispatch} from '@/hooks/store';
import type {ScreenProps} from '@/navigation/types';
import {accountFacade} from '@/services/facades/account';
import {AccountField} from './components/AccountField';
import {CodeInput} from './components/CodeInput';
import {DemoMailbox} from './components/DemoMailbox';
import {Submit} from './components/Submit';
import {enter} from './thunks';

function AskForCode({onCode}: {onCode(cpf: string): void}): ReactElement {
  const {t} = useTranslation('account');
  const account = useFacade(accountFacade);
  const form = useServerForm({
    schema: sendResetCode.body,
    blank: {cpf: ''},
    async send(body) {
      const answer = await account.sendResetCode(body);
      if (answer.ok) onCode(body.cpf);
      return answer;
    },
  });
  return (
    <>
      <AccountField kind="cpf" {...form.field('cpf')} />
      <Submit form={form} label={t('reset.sendCode')} />
      <Button
        variant="ghost"
        label={t('reset.haveCode')}
        onPress={() => void form.form.handleSubmit(({cpf}) => onCode(cpf))()}
      />
    </>
  );
}

interface ChooseProps {
  cpf: string;
  onMustSignIn(): void;
}

function ChoosePassword({cpf, onMustSignIn}: ChooseProps): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const account = useFacade(accountFacade);
  const form = useServerForm({
    schema: resetPassword.body.omit({cpf: true}),
    blank: {code: '', password: ''},
    blame: {invalid_code: 'code'},
    unanswered: t('unanswered'),
    async send({code, password}) {
      const reset = await account.resetPassword({cpf, code, password});
      if (!reset.ok) return reset;
      showToast(t('reset.done'));
      const entry = await dispatch(enter(() => account.logIn({cpf, password})));
      if (!entry.ok) onMustSignIn();
    },
  });
  return (
    <>
      <Text tone="secondary">{t('reset.sent', {cpf: formatTaxId(cpf)})}</Text>
      <DemoMailbox />
      <CodeInput {...form.field('code')} />
      <AccountField kind="newPassword" {...form.field('password')} />
      <Submit form={form} label={t('reset.action')} />
    </>
  );
}

export function ResetPasswordScreen({
  navigation,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation('account');
  const [cpf, setCpf] = useState<string | null>(null);
  return (
    <HeroScreen
      back={cpf ? () => setCpf(null) : true}
      title={t('reset.title')}
      subtitle={t('reset.subtitle')}>
      {cpf ? (
        <ChoosePassword
          cpf={cpf}
          onMustSignIn={() => navigation.popTo('SignIn')}
        />
      ) : (
        <AskForCode onCode={setCpf} />
      )}
    </HeroScreen>
  );
}
