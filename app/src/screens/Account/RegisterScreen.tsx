import {register} from '@guiche/core/api/account';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Banner} from '@/components/molecules/Banner';
import {HeroScreen} from '@/components/molecules/HeroScreen';
import {useServerForm} from '@/hooks/server-form';
import {useAppDispatch} from '@/hooks/store';
import type {ScreenProps} from '@/navigation/types';
import {LeaveGuard} from './components/LeaveGuard';
import {BLANK_PERSON, PersonFields} from './components/PersonFields';
import {Submit} from './components/Submit';
import {enter} from './thunks';

export function RegisterScreen({
  navigation,
}: ScreenProps<'Register'>): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const form = useServerForm({
    schema: register.body,
    blank: BLANK_PERSON,
    blame: {cpf_taken: 'cpf'},
    send: body => dispatch(enter(account => account.register(body))),
  });
  return (
    <HeroScreen
      back
      title={t('register.title')}
      subtitle={t('register.subtitle')}>
      {form.form.formState.errors.cpf?.message === 'cpf_taken' && (
        <>
          <Button
            variant="secondary"
            label={t('register.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Banner
            message={t('register.notMine')}
            action={{
              label: t('recover.entry'),
              onPress: () => navigation.navigate('RecoverAccount'),
            }}
          />
        </>
      )}
      <PersonFields field={form.field} />
      <Submit form={form} label={t('register.action')} />
      <Button
        variant="ghost"
        label={t('privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <LeaveGuard when={form.isDirty} />
    </HeroScreen>
  );
}
