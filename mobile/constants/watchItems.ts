export const WATCH_ITEM_STYLES = {
  flag: { glyph: 'flag', tone: 'flag' },
  find: { glyph: 'other', tone: 'accent' },
  trash: { glyph: 'trash', tone: 'trash' },
} as const;

export const WATCH_LINK_STYLES = {
  checking: { icon: 'ellipsis-horizontal', tone: 'neutral' },
  notPaired: { icon: 'bluetooth', tone: 'neutral' },
  appNotInstalled: { icon: 'download-outline', tone: 'info' },
  linked: { icon: 'checkmark', tone: 'flag' },
  outOfRange: { icon: 'cloud-offline-outline', tone: 'warning' },
  unreachable: { icon: 'apps-outline', tone: 'neutral' },
} as const;
