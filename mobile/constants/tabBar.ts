export const TAB_BAR_HEIGHT = 62;

/** The distance from the screen's sides, and from its bottom edge on a phone without an inset. */
export const TAB_BAR_MARGIN = 12;

/** In display order. `routeName` is a file in the `(tabs)` group. */
export const TABS = [
  { routeName: 'index', labelKey: 'navigation.tabs.map', icon: 'map' },
  { routeName: 'history', labelKey: 'navigation.tabs.history', icon: 'time' },
  { routeName: 'progress', labelKey: 'navigation.tabs.progress', icon: 'ribbon' },
  { routeName: 'more', labelKey: 'navigation.tabs.more', icon: 'ellipsis-horizontal-circle' },
] as const;
