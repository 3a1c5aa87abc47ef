import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/molecules/Screen';
import {SignatureList} from './SignatureList';

export function SignaturesScreen(): ReactElement {
  const {t} = useTranslation('signatures');
  return (
    <Screen title={t('title')} scroll={false}>
      <SignatureList />
    </Screen>
  );
}
