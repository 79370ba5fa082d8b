import type {
  ShareMessage,
  ShareSheet,
  ShareTarget,
} from '@furrow/mobile/adapters/shareSheet/shareSheet';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemPrompts } from './systemPrompts';

const SEND_LABEL = 'Send';

export interface PreviewShareSheet extends ShareSheet {
  /** `sentMessages` is ordered oldest first. */
  store: StoreApi<{ sentMessages: ShareMessage[] }>;
}

export function describeShareTarget(target: ShareTarget): string {
  if (target.channel === 'other') return 'Share sheet';
  return `${target.channel === 'mail' ? 'Email' : 'Text'} to ${target.address}`;
}

/** A system prompt stands in for the composers, and a download for sharing a file. */
export function createPreviewShareSheet(systemPrompts: SystemPrompts): PreviewShareSheet {
  const store = createStore<{ sentMessages: ShareMessage[] }>(() => ({ sentMessages: [] }));
  return {
    store,

    async shareMessage(message) {
      const selectedLabel = await systemPrompts.showPrompt({
        title: describeShareTarget(message.target),
        message: 'A phone opens its own app here. The preview’s panel lists what you send.',
        options: [SEND_LABEL, 'Cancel'].map((label) => ({ label, changes: {} })),
      });
      if (selectedLabel !== SEND_LABEL) return 'dismissed';
      store.setState(({ sentMessages }) => ({ sentMessages: [...sentMessages, message] }));
      return 'shared';
    },

    async shareFile({ uri, fileName }) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileName;
      link.click();
    },
  };
}
