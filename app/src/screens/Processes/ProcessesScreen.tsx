import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/molecules/Screen';
import {ProcessList} from './ProcessList';

export function ProcessesScreen(): ReactElement {
  const {t} = useTranslation('processes');
  return (
    <Screen title={t('title')} scroll={false}>
      <ProcessList />
    </Screen>
  );
}
