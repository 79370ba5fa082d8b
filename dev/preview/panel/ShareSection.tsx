import type { ShareMessage } from '@furrow/mobile/adapters/shareSheet/shareSheet';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { describeShareTarget } from '../host/previewShareSheet';
import { usePreview } from '../usePreview';
import { PanelSection } from './PanelSection';

/** The capture group makes `split` keep each URL. */
const URL_PATTERN = /(https?:\/\/\S+)/;

function SentMessage({ target, body }: ShareMessage): ReactElement {
  const title = describeShareTarget(target);
  return (
    <article aria-label={title} className="rounded-tile bg-surface px-4 py-3 text-sm">
      <p className="truncate pb-1 font-bold">{title}</p>
      <p className="whitespace-pre-wrap text-secondary [overflow-wrap:anywhere]">
        {body.split(URL_PATTERN).map((part) =>
          URL_PATTERN.test(part) ? (
            <a
              key={part}
              href={part}
              target="_blank"
              rel="noreferrer"
              className="text-accent underline"
            >
              {part}
            </a>
          ) : (
            part
          ),
        )}
      </p>
    </article>
  );
}

export function ShareSection(): ReactElement {
  const { sentMessages } = useStore(usePreview().host.shareSheet.store);
  return (
    <PanelSection title="Shared messages" status={`${sentMessages.length} sent`}>
      {sentMessages.length === 0 && (
        <p className="text-sm text-secondary">
          Send a permission request, then open its link here to answer as the landowner.
        </p>
      )}
      {sentMessages.map((message, index) => <SentMessage key={index} {...message} />).reverse()}
    </PanelSection>
  );
}
