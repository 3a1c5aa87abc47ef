import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {ConfirmDialog} from '@/components/molecules/ConfirmDialog';
import {Screen} from '@/components/molecules/Screen';
import {SyncBanner} from '@/components/organisms/SyncBanner';
import {useAppDispatch} from '@/hooks/store';
import {signOut} from '@/screens/Account/thunks';
import {DataSettings} from '@/screens/Privacy/components/DataSettings';
import {AccountSettings} from './components/AccountSettings';
import {DisplaySettings} from './components/DisplaySettings';
import {NotificationSettings} from './components/NotificationSettings';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title={t('common:settings')}>
      <SyncBanner />
      <AccountSettings />
      <NotificationSettings />
      <DisplaySettings />
      <DataSettings />
      <Button
        variant="secondary"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => setLeaving(true)}
      />
      <ConfirmDialog
        visible={leaving}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => void dispatch(signOut())}
        onCancel={() => setLeaving(false)}
      />
    </Screen>
  );
}
