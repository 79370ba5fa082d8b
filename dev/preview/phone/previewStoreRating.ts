import type { StoreRating } from '@furrow/mobile/adapters/storeRating/storeRating';

import type { PreviewHost } from '../host/previewHost';

export function createPreviewStoreRating({ systemPrompts }: PreviewHost): StoreRating {
  return {
    async requestRating() {
      await systemPrompts.showPrompt({
        title: 'Enjoying Furrow?',
        message: 'On a phone, this is the app store’s own rating prompt.',
        options: [{ label: 'Not now', changes: {} }],
      });
    },
  };
}
