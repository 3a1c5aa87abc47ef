import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../atoms/Button';
import {Stack} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import {Sheet} from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: Props): ReactElement {
  const {t} = useTranslation();
  const {visible, title, message, onCancel} = props;
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      {!!message && <Text tone="secondary">{message}</Text>}
      {props.children}
      <Stack gap="sm">
        <Button
          variant={props.destructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          busy={props.busy}
          onPress={props.onConfirm}
        />
        <Button
          variant="secondary"
          label={props.cancelLabel ?? t('cancel')}
          onPress={onCancel}
        />
      </Stack>
    </Sheet>
  );
}
