import type { StoreReview } from '@furrow/mobile/adapters/storeReview/storeReview';

import type { World } from '../world/world';

export function createPreviewStoreReview({ systemPrompts }: World): StoreReview {
  return {
    async requestReview() {
      await systemPrompts.showPrompt({
        title: 'Enjoying Furrow?',
        message: 'On a phone, this is the app store’s own rating prompt.',
        options: [{ label: 'Not now', changes: {} }],
      });
    },
  };
}
