import {changeEmail, sendEmailChangeCode} from '@guiche/core/api/account';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {Screen} from '@/components/molecules/Screen';
import {showToast} from '@/components/molecules/toast';
import {useServerForm} from '@/hooks/server-form';
import {useFacade} from '@/hooks/services';
import {useAppDispatch} from '@/hooks/store';
import {useGoBack} from '@/navigation/go-back';
import {AccountField} from '@/screens/Account/components/AccountField';
import {CodeInput} from '@/screens/Account/components/CodeInput';
import {DemoMailbox} from '@/screens/Account/components/DemoMailbox';
import {Submit} from '@/screens/Account/components/Submit';
import {accountFacade} from '@/services/facades/account';
import {userSaved} from '@/store/account/slice';

function ConfirmAddress({email}: {email: string}): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const account = useFacade(accountFacade);
  const goBack = useGoBack();
  const form = useServerForm({
    schema: changeEmail.body,
    blank: {code: ''},
    blame: {invalid_code: 'code'},
    async send(body) {
      const answer = await account.changeEmail(body);
      if (!answer.ok) return answer;
      dispatch(userSaved(answer.value));
      showToast(t('email.done'));
      goBack();
    },
  });
  return (
    <>
      <Text tone="secondary">{t('email.sent', {email})}</Text>
      <DemoMailbox />
      <CodeInput {...form.field('code')} />
      <Submit form={form} label={t('email.confirm')} />
    </>
  );
}

export function ChangeEmailScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const account = useFacade(accountFacade);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useServerForm({
    schema: sendEmailChangeCode.body,
    blank: {email: '', password: ''},
    blame: {wrong_password: 'password'},
    async send(body) {
      const answer = await account.sendEmailChangeCode(body);
      if (answer.ok) setSentTo(body.email);
      return answer;
    },
  });
  return (
    <Screen title={t('email.title')}>
      {sentTo ? (
        <>
          <ConfirmAddress email={sentTo} />
          <Button
            variant="ghost"
            label={t('email.again')}
            onPress={() => setSentTo(null)}
          />
        </>
      ) : (
        <>
          <Text tone="secondary">{t('email.intro')}</Text>
          <AccountField
            kind="email"
            label={t('email.new')}
            {...form.field('email')}
          />
          <AccountField kind="password" {...form.field('password')} />
          <Submit form={form} label={t('email.action')} />
        </>
      )}
    </Screen>
  );
}
