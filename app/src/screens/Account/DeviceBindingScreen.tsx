import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {ConfirmDialog} from '@/components/molecules/ConfirmDialog';
import {HeroScreen} from '@/components/molecules/HeroScreen';
import {isUnanswered} from '@/hooks/server-form';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {problemText} from '@/i18n/messages';
import {selectSession} from '@/store/session/selectors';
import {CodeInput} from './components/CodeInput';
import {DemoMailbox} from './components/DemoMailbox';
import {SignInForm} from './components/SignInForm';
import {Submit} from './components/Submit';
import {signOut} from './thunks';
import {useBindingCode, useBindingForm} from './use-binding';

function EnterCode(): ReactElement {
  const {t} = useTranslation('account');
  const code = useBindingCode();
  const {form, replacing} = useBindingForm();
  const email = code.emailHint ?? t('binding.yourEmail');
  return (
    <>
      {code.error ? (
        <Banner
          tone="danger"
          message={
            isUnanswered(code.error)
              ? t('binding.unanswered')
              : problemText(code.error)
          }
        />
      ) : (
        <Text tone="secondary" aria-live="polite">
          {t(code.sent ? 'binding.sent' : 'binding.sending', {email})}
        </Text>
      )}
      <DemoMailbox />
      <CodeInput {...form.field('code')} />
      <Submit form={form} label={t('binding.action')} />
      <Button
        variant="secondary"
        label={t('binding.resend')}
        busy={code.sending}
        onPress={() => void code.send()}
      />
      <ConfirmDialog
        {...replacing.dialog}
        title={t('binding.replaceTitle')}
        message={t('binding.replaceMessage', {
          name: replacing.subject?.name ?? '',
        })}
        confirmLabel={t('binding.replace')}
      />
    </>
  );
}

export function DeviceBindingScreen(): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const {token} = useAppSelector(selectSession);
  return (
    <HeroScreen title={t('binding.title')} subtitle={t('binding.subtitle')}>
      {token ? (
        <EnterCode />
      ) : (
        <>
          <Banner
            tone="warning"
            icon="smartphone"
            title={t('binding.replacedTitle')}
            message={t('binding.replaced')}
          />
          <SignInForm />
        </>
      )}
      <Button
        variant="ghost"
        label={t('binding.leave')}
        onPress={() => void dispatch(signOut())}
      />
    </HeroScreen>
  );
}
