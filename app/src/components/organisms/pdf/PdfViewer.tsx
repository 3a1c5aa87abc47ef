import type {FileContent} from '@guiche/core/contract/route';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Answer} from '@/hooks/answer';
import {makeStyles} from '@/theme/theme';
import {radius, size} from '@/theme/tokens';
import {Button} from '../../atoms/Button';
import {Banner} from '../../molecules/Banner';
import {AwaitedAnswer} from '../AwaitedAnswer';
import {PdfPages} from './PdfPages';
import {shareDocument} from './share-document';

const A4 = 210 / 297;

interface Props {
  answer: Answer<FileContent>;
  municipalityId: string;
  /** Called once the file is on screen. Must keep its identity. */
  onShown?: (file: FileContent) => void;
}

export function PdfViewer(props: Props): ReactElement {
  const {answer, municipalityId, onShown} = props;
  const {t} = useTranslation(['pdf', 'common']);
  const styles = useStyles();
  const file = answer.value;
  const [unreadable, setUnreadable] = useState<FileContent | null>(null);
  const onDrawn = useCallback(
    (drawn: boolean) => file && (drawn ? onShown : setUnreadable)?.(file),
    [file, onShown],
  );
  if (!file)
    return <AwaitedAnswer answer={answer} offlineText={t('offline')} />;
  return (
    <>
      {unreadable === file ? (
        <Banner
          tone="warning"
          message={t('unreadable')}
          action={{label: t('common:retry'), onPress: answer.retry}}
        />
      ) : (
        <View style={styles.sheet}>
          <PdfPages bytes={file.bytes} label={file.name} onDrawn={onDrawn} />
        </View>
      )}
      <Button
        variant="secondary"
        icon="share"
        label={t('share')}
        onPress={() => shareDocument(file, municipalityId)}
      />
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  sheet: {
    aspectRatio: A4,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
}));
