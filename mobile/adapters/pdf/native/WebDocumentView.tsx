import { useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from '../documentView';

export function WebDocumentView({ html, accessibilityLabel }: DocumentViewProps): ReactElement {
  // A web view whose process the system has ended stays blank, so it is replaced.
  const [mountCount, setMountCount] = useState(0);
  const remountView = (): void => setMountCount(mountCount + 1);

  return (
    <WebView
      key={mountCount}
      aria-label={accessibilityLabel}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
    />
  );
}
