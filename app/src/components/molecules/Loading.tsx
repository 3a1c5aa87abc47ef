import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Skeleton} from '../atoms/Skeleton';
import {Stack} from '../atoms/Stack';

export function Loading(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton />
      <Skeleton />
      <Skeleton />
    </Stack>
  );
}
