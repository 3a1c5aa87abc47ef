import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {WebView} from 'react-native-webview';
import {Spinner} from '../../atoms/Spinner';
import type {PagesProps} from './pages-props';
import {scriptToDraw, viewerPage} from './viewer-page';

async function readViewerPage(): Promise<string> {
  const asset = Asset.fromModule(require('../../../generated/pdf.bin'));
  const {localUri, uri} = await asset.downloadAsync();
  return viewerPage(await new File(localUri ?? uri).base64());
}

/** Android's WebView cannot show a PDF, so pdf.js draws it, with no network. */
export function PdfPages({bytes, label, onDrawn}: PagesProps): ReactElement {
  const [html, setHtml] = useState<string>();
  const script = useMemo(() => scriptToDraw(bytes), [bytes]);
  useEffect(() => {
    readViewerPage().then(setHtml, () => onDrawn(false));
  }, [onDrawn]);
  if (html === undefined) return <Spinner />;
  return (
    <WebView
      accessibilityLabel={label}
      source={{html}}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) => url === 'about:blank'}
      injectedJavaScript={script}
      onMessage={({nativeEvent}) => onDrawn(nativeEvent.data === 'drawn')}
      onError={() => onDrawn(false)}
      nestedScrollEnabled
    />
  );
}
