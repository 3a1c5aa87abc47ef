import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Stack} from '@/components/atoms/Stack';
import {HeroScreen} from '@/components/molecules/HeroScreen';
import type {ScreenProps} from '@/navigation/types';
import {SignInForm} from './components/SignInForm';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation('account');
  return (
    <HeroScreen back title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      <SignInForm />
      <Stack gap="none">
        <Button
          variant="ghost"
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
        <Button
          variant="ghost"
          label={t('recover.entry')}
          onPress={() => navigation.navigate('RecoverAccount')}
        />
      </Stack>
    </HeroScreen>
  );
}
