import type { ServiceAdapters } from '@furrow/mobile/adapters/adapters';

import { FAKE_PLANS, FakeBilling, type PaymentChoice } from '../../fakes/FakeBilling';
import type { PreviewHost } from '../host/previewHost';

const CHOICES_BY_LABEL: Record<string, PaymentChoice> = {
  Pay: 'pay',
  'Ask to buy': 'defer',
  'Decline the card': 'decline',
  Cancel: 'cancel',
};

/** Shows the store's sheets as system prompts, and keeps its account in the host's state. */
export function createPreviewBilling(
  { store, systemPrompts }: PreviewHost,
  { apiClient, connectivity }: Pick<ServiceAdapters, 'apiClient' | 'connectivity'>,
): FakeBilling {
  const billing = new FakeBilling(apiClient, connectivity, store);

  billing.choosePayment = async (period) => {
    const selectedLabel = await systemPrompts.showPrompt({
      title: 'App Store',
      message: `Furrow Pro, ${FAKE_PLANS[period].displayPrice} a ${period}. The preview charges nothing.`,
      options: Object.keys(CHOICES_BY_LABEL).map((label) => ({ label, changes: {} })),
    });
    return CHOICES_BY_LABEL[selectedLabel] ?? 'cancel';
  };

  billing.openSubscriptionSettings = async () => {
    await systemPrompts.showPrompt({
      title: 'Subscriptions',
      message: 'A phone shows the store’s own settings here.',
      options: [{ label: 'Back to Furrow', changes: {} }],
    });
  };

  return billing;
}
