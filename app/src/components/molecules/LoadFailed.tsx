import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

interface Props {
  message: string;
  onRetry?: () => void;
}

export function LoadFailed({message, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="sync-problem"
      tone="overdue"
      title={t('loadFailed')}
      message={message}
      action={onRetry && {label: t('retry'), onPress: onRetry}}
    />
  );
}
