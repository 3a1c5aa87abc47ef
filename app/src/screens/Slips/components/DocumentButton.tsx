import {type ComponentProps, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {showToast} from '@/components/molecules/toast';
import {useServices} from '@/hooks/services';
import {useOnline} from '@/hooks/sync';
import {problemText} from '@/i18n/messages';
import {shareFile} from '@/services/device/files';
import {slipsOver} from '../thunks';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant'> {
  document: 'slipPdf' | 'slipReceipt' | 'debtReceipt';
  record: {id: string; municipalityId: string};
  onFetched?: () => void;
}

/** Fetches a PDF and hands it to the share sheet, to print, save or send. */
export function DocumentButton(props: Props): ReactElement {
  const {document, record, variant = 'secondary'} = props;
  const {t} = useTranslation('slips');
  const {call} = useServices();
  const online = useOnline();
  const [busy, setBusy] = useState(false);

  async function share(): Promise<void> {
    setBusy(true);
    const answer = await slipsOver(call)[document](record.id);
    setBusy(false);
    if (!answer.ok) return showToast(problemText(answer.error), 'error');
    props.onFetched?.();
    if (!(await shareFile(answer.value, record.municipalityId))) {
      showToast(t('document.failed'), 'error');
    }
  }

  return (
    <>
      <Button
        variant={variant}
        icon="picture-as-pdf"
        label={t(document === 'slipPdf' ? 'document.slip' : 'document.receipt')}
        busy={busy}
        disabled={!online}
        onPress={share}
      />
      {!online && (
        <Text variant="small" tone="secondary" center>
          {t('document.offline')}
        </Text>
      )}
    </>
  );
}
