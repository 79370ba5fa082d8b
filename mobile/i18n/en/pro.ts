export const pro = {
  badge: 'Pro',
  locked: {
    free: {
      title: 'This comes with Furrow Pro',
      message: 'Your trails, finds and permissions stay free.',
      action: 'See Furrow Pro',
    },
    lapsed: {
      title: 'Your Pro has ended',
      message: 'Nothing was deleted. It all comes back when you renew.',
      action: 'Renew Pro',
    },
  },
} as const;
