import type {Message} from '@guiche/core/api/records';
import type {FileContent} from '@guiche/core/contract/route';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Spinner} from '@/components/atoms/Spinner';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Section} from '@/components/molecules/Section';
import {showToast} from '@/components/molecules/toast';
import {PdfViewer} from '@/components/organisms/pdf/PdfViewer';
import {shareDocument} from '@/components/organisms/pdf/share-document';
import {useFacade} from '@/hooks/services';
import {problemText} from '@/i18n/messages';
import {papersFacade} from '@/services/facades/papers';

export function Attachments({message}: {message: Message}): ReactElement {
  const {t} = useTranslation('messages');
  const papers = useFacade(papersFacade);
  const {id, municipalityId} = message;
  const [pdf, setPdf] = useState<FileContent | null>(null);
  const [fetching, setFetching] = useState<number | null>(null);

  async function open(index: number): Promise<void> {
    if (fetching !== null) return;
    setPdf(null);
    setFetching(index);
    const file = await papers.attachment(id, index);
    setFetching(null);
    if (!file.ok) showToast(problemText(file.error), 'error');
    else if (file.value.contentType.startsWith('application/pdf'))
      setPdf(file.value);
    else await shareDocument(file.value, municipalityId);
  }

  return (
    <Section title={t('attachments')}>
      <RowGroup>
        {message.attachments.map(({name}, index) => (
          <Row
            key={index}
            icon="attach-file"
            title={name}
            trailing={fetching === index ? <Spinner /> : undefined}
            onPress={() => open(index)}
          />
        ))}
      </RowGroup>
      {pdf && (
        <PdfViewer
          answer={{value: pdf, error: null, retry: () => setPdf({...pdf})}}
          municipalityId={municipalityId}
        />
      )}
    </Section>
  );
}
