import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '@/components/molecules/ConfirmDialog';

/** Asks before Back throws away a long form. */
export function LeaveGuard({when}: {when: boolean}): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({data}) => setLeaving(data.action));
  return (
    <ConfirmDialog
      visible={leaving !== null}
      title={t('leave.title')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.stay')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
