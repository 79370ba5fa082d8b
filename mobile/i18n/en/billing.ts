export const billing = {
  badge: 'Pro',
  locked: {
    free: {
      title: 'This comes with Furrow Pro',
      message: 'Your trails and finds stay free.',
      action: 'See Furrow Pro',
    },
    lapsed: {
      title: 'Your Pro has ended',
      message: 'Nothing was deleted. It all comes back when you renew.',
      action: 'Renew Pro',
    },
  },
  name: 'Furrow Pro',
  states: { free: 'Free plan', active: 'Active', lapsed: 'Ended' },
  stores: { appStore: 'the App Store', playStore: 'Google Play' },
  headings: {
    free: {
      title: 'See what you missed',
      message: 'Tools for working a field properly.',
    },
    active: { title: 'You have Furrow Pro', message: 'Every tool is unlocked. Thank you.' },
    lapsed: {
      title: 'Pick up where you left off',
      message: 'Pro ended on {{date}}.\nNothing was deleted.',
    },
  },
  featuresTitle: 'What’s in Pro',
  features: {
    heatmap: { title: 'Coverage heatmap', hint: 'Every pass of your coil, and every gap' },
    grid: { title: 'Grid and measuring', hint: 'Work a field square by square' },
    offline: { title: 'Offline maps', hint: 'Up to five areas, kept on your phone' },
    overlays: { title: 'Old map overlays', hint: 'Lay the past over the live map' },
    compliance: { title: 'Reporting checks', hint: 'Treasure checks, and find records as PDFs' },
    export: { title: 'Export everything', hint: 'Spreadsheet, GPX trails and photos' },
  },
  alwaysFree:
    'Trails, finds, history, permissions and guidance are free. If Pro ends, nothing is deleted.',
  plans: {
    label: 'Plan',
    loading: 'Loading prices',
    saving: 'Save {{percent}}%',
    year: { name: 'Yearly', unit: 'a year' },
    month: { name: 'Monthly', unit: 'a month' },
  },
  subscribe: 'Subscribe',
  subscribeFor: 'Subscribe for {{price}} {{unit}}',
  renewalSummary: 'Renews automatically. Cancel anytime.',
  renewalTerms:
    'You pay through {{store}} when you confirm. Your plan renews automatically unless you cancel there at least 24 hours before it ends. After canceling, you keep Pro for the time you’ve paid for.',
  askAgain: 'Ask again',
  restore: 'Restore purchase',
  manage: 'Manage subscription',
  terms: 'Terms of use',
  privacy: 'Privacy',
  openFailed: 'Couldn’t open that. Check your signal and try again.',
  subscription: {
    renews: 'Renews on {{date}}',
    runs: 'Runs until {{date}}',
    paid: 'Paid until {{date}}',
    overdue: 'Was due to renew on {{date}}',
    billedBy: 'Billed through {{store}}',
  },
  notices: {
    pending: {
      title: 'Waiting for approval',
      message: 'Pro unlocks by itself once {{store}} takes the payment.',
    },
    cancelled: { title: 'Canceled', message: 'You haven’t been charged.' },
    purchaseFailed: {
      title: 'That didn’t go through',
      message: 'Check your payment method in {{store}}, then try again.',
    },
    restoreFailed: {
      title: 'Couldn’t restore right now',
      message: 'Check your signal and try again.',
    },
    inactive: {
      title: 'Nothing to restore',
      message: 'No active subscription turned up. Check which account is signed in to {{store}}.',
    },
    inUse: {
      title: 'Pro is on another account',
      message: 'Sign in to the Furrow account you subscribed with.',
    },
    unconfirmed: {
      title: 'Confirming your purchase',
      message: 'No need to pay again. Furrow keeps trying, and unlocks Pro as soon as it can.',
    },
    unavailable: {
      title: 'Couldn’t subscribe',
      message: 'You haven’t been charged. Check your signal, or try again later.',
    },
    pricesUnreachable: {
      title: 'Couldn’t load prices',
      message: 'They come from {{store}}. Check your signal and try again.',
    },
    statusUnreachable: {
      title: 'Couldn’t check your plan',
      message: 'Pro stays on. Furrow checks again when you have signal.',
    },
  },
} as const;
