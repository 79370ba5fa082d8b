export const categories = {
  singular: {
    coin: 'Coin',
    relic: 'Relic',
    jewelry: 'Jewelry',
    button: 'Button',
    token: 'Token',
    trash: 'Trash',
    other: 'Other',
  },
  plural: {
    coin: 'Coins',
    relic: 'Relics',
    jewelry: 'Jewelry',
    button: 'Buttons',
    token: 'Tokens',
    trash: 'Trash',
    other: 'Other',
  },
} as const;
