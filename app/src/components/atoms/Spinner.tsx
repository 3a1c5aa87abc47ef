import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {ColorName} from '@/theme/palette';
import {useTheme} from '@/theme/theme';

export function Spinner({tone = 'accent'}: {tone?: ColorName}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[tone]} />;
}
