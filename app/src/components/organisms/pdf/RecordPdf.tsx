import {type ReactElement, useCallback} from 'react';
import {useAnswer} from '@/hooks/answer';
import {useFacade} from '@/hooks/services';
import {papersFacade} from '@/services/facades/papers';
import {PdfViewer} from './PdfViewer';

interface Props {
  document: 'invoicePdf' | 'certificatePdf';
  record: {id: string; municipalityId: string};
}

export function RecordPdf({document, record}: Props): ReactElement {
  const {id, municipalityId} = record;
  const download = useFacade(papersFacade)[document];
  const answer = useAnswer(useCallback(() => download(id), [download, id]));
  return <PdfViewer answer={answer} municipalityId={municipalityId} />;
}
