import {recoverAccount} from '@guiche/core/api/account';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/molecules/Banner';
import {ConfirmDialog} from '@/components/molecules/ConfirmDialog';
import {HeroScreen} from '@/components/molecules/HeroScreen';
import {useQuestion} from '@/hooks/question';
import {useServerForm} from '@/hooks/server-form';
import {useAppDispatch} from '@/hooks/store';
import {AccountField} from './components/AccountField';
import {CityChoice} from './components/CityChoice';
import {LeaveGuard} from './components/LeaveGuard';
import {BLANK_PERSON, PersonFields} from './components/PersonFields';
import {Submit} from './components/Submit';
import {enter} from './thunks';

export function RecoverAccountScreen(): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const erasing = useQuestion();
  const form = useServerForm({
    schema: recoverAccount.body,
    blank: {municipalityId: '', code: '', ...BLANK_PERSON},
    blame: {invalid_code: 'code', municipality_unavailable: 'municipalityId'},
    unanswered: t('unanswered'),
    async send(body) {
      if (!(await erasing.ask())) return;
      return dispatch(enter(account => account.recover(body)));
    },
  });
  return (
    <HeroScreen
      back
      title={t('recover.title')}
      subtitle={t('recover.subtitle')}>
      <Banner icon="account-balance" message={t('recover.how')} />
      <CityChoice control={form.form.control} name="municipalityId" />
      <AccountField kind="counterCode" {...form.field('code')} />
      <PersonFields field={form.field} />
      <Submit form={form} label={t('recover.action')} />
      <ConfirmDialog
        {...erasing.dialog}
        destructive
        title={t('recover.confirmTitle')}
        message={t('recover.confirmMessage')}
        confirmLabel={t('recover.confirm')}
      />
      <LeaveGuard when={form.isDirty} />
    </HeroScreen>
  );
}
