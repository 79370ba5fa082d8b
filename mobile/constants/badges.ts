export const METAL_COLORS = {
  bronze: { light: '#F3C9A2', base: '#D0905C', dark: '#8F5932' },
  silver: { light: '#F5F7F9', base: '#C4CAD2', dark: '#858C96' },
  gold: { light: '#FFF1BD', base: '#E8C055', dark: '#AE8526' },
} as const;

/** Keyed by achievement code. */
export const BADGES = {
  firstFurrow: { theme: 'consistency', icon: 'footsteps-outline' },
  fourWeeks: { theme: 'consistency', icon: 'calendar-outline' },
  wideSweep: { theme: 'consistency', icon: 'map-outline' },
  hundredHours: { theme: 'consistency', icon: 'hourglass-outline' },
  litterPicker: { theme: 'cleanup', icon: 'trash-outline' },
  heavyPouch: { theme: 'cleanup', icon: 'bag-outline' },
  cleanGround: { theme: 'cleanup', icon: 'sparkles-outline' },
  fieldKeeper: { theme: 'cleanup', icon: 'leaf-outline' },
  goodNeighbor: { theme: 'stewardship', icon: 'document-text-outline' },
  openBook: { theme: 'stewardship', icon: 'book-outline' },
  recorder: { theme: 'stewardship', icon: 'camera-outline' },
  archivist: { theme: 'stewardship', icon: 'library-outline' },
} as const;
