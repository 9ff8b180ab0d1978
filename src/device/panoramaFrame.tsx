import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import page from '../generated/panoramaPage.json';
import {
  PAGE_BASE_URL,
  scriptFor,
  type PanoramaFrameProps,
} from './panoramaFrameApi';

/** A new source object would reload the page. */
const SOURCE = { html: page.html, baseUrl: PAGE_BASE_URL };

/** An address outside this list would be opened in the browser, not refused. */
const ANY_ORIGIN = ['*'];

/** iOS asks about the page's own load too, and Android reports a blank one first. */
function isThePage({ url }: { url: string }): boolean {
  return url === PAGE_BASE_URL || url === 'about:blank';
}

/** The renderer page in a WebView that only shows: it takes no touches and goes nowhere. */
export function PanoramaFrame({
  connection,
}: PanoramaFrameProps): ReactElement {
  const attach = useCallback(
    (webView: WebView | null) =>
      connection.attach(
        webView && (messages => webView.injectJavaScript(scriptFor(messages))),
      ),
    [connection],
  );
  return (
    <WebView
      ref={attach}
      source={SOURCE}
      style={styles.page}
      onMessage={event => connection.receive(event.nativeEvent.data)}
      onContentProcessDidTerminate={connection.killed}
      onRenderProcessGone={connection.killed}
      onError={connection.killed}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={isThePage}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      allowsLinkPreview={false}
      textInteractionEnabled={false}
      dataDetectorTypes={['none']}
      autoManageStatusBarEnabled={false}
      thirdPartyCookiesEnabled={false}
      webviewDebuggingEnabled={__DEV__}
    />
  );
}

const styles = StyleSheet.create({
  // The default white would flash before the first picture.
  page: { backgroundColor: 'transparent' },
});
