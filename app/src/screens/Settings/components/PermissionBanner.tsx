import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/molecules/Banner';
import {useOnForeground} from '@/hooks/foreground';
import {useAppDispatch} from '@/hooks/store';
import {enableNotifications} from '@/screens/Account/thunks';
import {
  openSystemSettings,
  readNotificationPermission,
  type NotificationPermission,
} from '@/services/device/notification-permission';

export function PermissionBanner(): ReactElement | null {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [permission, setPermission] =
    useState<NotificationPermission>('granted');
  const check = (): void =>
    void readNotificationPermission().then(setPermission);
  useEffect(check, []);
  useOnForeground(check);
  if (permission === 'granted') return null;

  const ask = {
    label: t('permission.allow'),
    onPress: () => void dispatch(enableNotifications()).then(check),
  };
  const open = openSystemSettings && {
    label: t('permission.open'),
    onPress: openSystemSettings,
  };
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('permission.title')}
      message={t('permission.message')}
      action={permission === 'askable' ? ask : (open ?? undefined)}
    />
  );
}
