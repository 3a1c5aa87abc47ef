import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGoBack} from '@/navigation/go-back';
import type {ColorName} from '@/theme/palette';
import {IconButton} from '../atoms/IconButton';

interface Props {
  onPress?: () => void;
  tone?: ColorName;
}

export function BackButton({onPress, tone}: Props): ReactElement {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon="arrow-back"
      label={t('back')}
      tone={tone}
      onPress={onPress ?? goBack}
    />
  );
}
