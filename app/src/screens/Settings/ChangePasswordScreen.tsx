import {changePassword} from '@guiche/core/api/account';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/atoms/Text';
import {Screen} from '@/components/molecules/Screen';
import {showToast} from '@/components/molecules/toast';
import {useServerForm} from '@/hooks/server-form';
import {useFacade} from '@/hooks/services';
import {useGoBack} from '@/navigation/go-back';
import {AccountField} from '@/screens/Account/components/AccountField';
import {Submit} from '@/screens/Account/components/Submit';
import {accountFacade} from '@/services/facades/account';

export function ChangePasswordScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const account = useFacade(accountFacade);
  const goBack = useGoBack();
  const form = useServerForm({
    schema: changePassword.body,
    blank: {currentPassword: '', password: ''},
    blame: {wrong_password: 'currentPassword'},
    unanswered: t('password.unanswered'),
    async send(body) {
      const answer = await account.changePassword(body);
      if (!answer.ok) return answer;
      showToast(t('password.done'));
      goBack();
    },
  });
  return (
    <Screen title={t('password.title')}>
      <Text tone="secondary">{t('password.intro')}</Text>
      <AccountField
        kind="password"
        label={t('password.current')}
        {...form.field('currentPassword')}
      />
      <AccountField kind="newPassword" {...form.field('password')} />
      <Submit form={form} label={t('password.action')} />
    </Screen>
  );
}
