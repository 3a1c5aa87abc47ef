import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {useIssueSlip} from '@/screens/Slips/use-issue-slip';
import {useLiveSlip} from '@/screens/Slips/use-live-slip';

interface Props {
  debtIds: string[];
  offerId?: string;
  label: string;
  /** In place of the label once the slip exists. */
  liveLabel?: string;
  variant?: 'primary' | 'secondary';
}

/** Opens the slip for these debts in one tap, issuing it if there is none. */
export function PayButton(props: Props): ReactElement {
  const {debtIds, offerId, variant} = props;
  const {t} = useTranslation('debts');
  const {issue, issuing, disabledReason, dialog} = useIssueSlip();
  const live = useLiveSlip({debtIds, offerId});
  const reason = live ? null : disabledReason;
  return (
    <>
      <Button
        icon={offerId ? undefined : 'pix'}
        variant={variant}
        label={live ? (props.liveLabel ?? t('viewSlip')) : props.label}
        busy={issuing}
        disabled={!!reason}
        onPress={() => issue({debtIds, offerId})}
      />
      {!!reason && (
        <Text variant="small" tone="secondary" center>
          {reason}
        </Text>
      )}
      {dialog}
    </>
  );
}
