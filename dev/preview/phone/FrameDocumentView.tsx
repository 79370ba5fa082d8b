import type { DocumentViewProps } from '@furrow/mobile/adapters/pdf/documentView';
import type { ReactElement } from 'react';

export function FrameDocumentView({ html, accessibilityLabel }: DocumentViewProps): ReactElement {
  return (
    // A change of `srcDoc` would add an entry to the browser's history, so `key` replaces the frame.
    <iframe key={html} title={accessibilityLabel} srcDoc={html} style={{ flex: 1, border: 0 }} />
  );
}
