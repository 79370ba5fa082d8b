// Plain data without imports: Tailwind, the map layers, the watch and Node scripts read this file.

const CATEGORY_COLORS = {
  coin: '#FFC24B',
  relic: '#FF9466',
  jewelry: '#F78FE0',
  button: '#8AB2FF',
  token: '#C4ABFF',
  trash: '#5FDB8F',
  other: '#CFD1C4',
} as const;

/** Each key is also a Tailwind color: `bg-surface`, `text-secondary`, `border-hairline`. */
export const COLORS = {
  /** The screen, and text on any bright fill. */
  background: '#060705',
  surface: '#1B1B17',
  /** Sheets and dialogs. Darker than `surface`, so that rows and inputs stand out on them. */
  sheet: '#10110E',
  /** The primary button and the focus ring. */
  primary: '#F4F1E0',
  accent: '#FFC24B',
  flag: '#3BE6D6',
  success: '#5FDB8F',
  warning: '#F0A05A',
  error: '#F07070',
  info: '#8AB2FF',
  neutral: '#CFD1C4',
  /** The user's position on the map. */
  position: '#3D8BFF',
  /** Ground searched on earlier visits. Soil and grass never have this color. */
  searched: '#7CC4FF',
  white: '#FFFFFF',
  foreground: 'rgba(255, 255, 255, 0.94)',
  secondary: 'rgba(255, 255, 255, 0.7)',
  placeholder: 'rgba(255, 255, 255, 0.55)',
  selection: 'rgba(255, 255, 255, 0.14)',
  /** The border of a dark button on the map, which separates it from dark soil. */
  outline: 'rgba(255, 255, 255, 0.4)',
  hairline: 'rgba(255, 255, 255, 0.12)',
  divider: 'rgba(255, 255, 255, 0.08)',
  /** Nearly opaque, because glass has no blur and text scrolls behind it. */
  glass: 'rgba(16, 17, 14, 0.97)',
  ...CATEGORY_COLORS,
} as const;

export type ColorName = keyof typeof COLORS;

/** Saturated variants for glows, where the plain color would fade to gray. */
export const GLOW_COLORS = {
  accent: '#FFAE1F',
  flag: '#00E0C8',
  success: '#22D46E',
  warning: '#FF8A24',
  error: '#FF4545',
  info: '#5C90FF',
  neutral: '#B4B7A4',
  coin: '#FFAE1F',
  relic: '#FF6E30',
  jewelry: '#FF57D8',
  button: '#5C90FF',
  token: '#9E73FF',
  trash: '#22D46E',
  other: '#B4B7A4',
} as const satisfies Partial<Record<ColorName, string>>;

/** A bright content color. Every find category is one. */
export type Tone = keyof typeof GLOW_COLORS;

/** For cells with 1, 2, 3, and 4 or more passes. Each is far lighter than soil and grass. */
export const HEATMAP_COLORS = ['#FFD84D', '#FF9A2E', '#FF5C47', '#EE55E0'] as const;

export const MATERIAL_COLORS = {
  copper_alloy: '#C98544',
  silver: '#8F979E',
  gold: '#E0AE2E',
  lead: '#6F7688',
  iron: '#A3563A',
  aluminum: '#9DB4C0',
} as const;

/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  display: 'InterTight_700Bold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

/** Each key is also a Tailwind font size: `text-sm`. */
export const FONT_SIZES = {
  xs: { fontSize: 12, lineHeight: 16 },
  sm: { fontSize: 14, lineHeight: 20 },
  base: { fontSize: 16, lineHeight: 24 },
  lg: { fontSize: 18, lineHeight: 24 },
  xl: { fontSize: 20, lineHeight: 26 },
  '2xl': { fontSize: 24, lineHeight: 30 },
  '3xl': { fontSize: 30, lineHeight: 36 },
} as const;

/** In Tailwind these are the steps 1, 2, 3, 4, 6 and 8. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** Each key is also a Tailwind radius: `rounded-card`. Inputs use `row` and sheets use `card`. */
export const RADII = { row: 16, tile: 20, card: 28, dialog: 40 } as const;

export const ILLUSTRATION_COLORS = {
  soilLight: '#5A4529',
  soil: '#43331F',
  soilDark: '#2F2416',
  soilDeep: '#1E170E',
  leafLight: '#4C7A3A',
  leaf: '#355C2B',
  leafDark: '#22401E',
  goldLight: '#FFF1BD',
  goldDark: '#C98A24',
  goldDeep: '#8F5E14',
  fabric: '#2C3A2A',
  fabricLight: '#3B4D37',
  stone: '#2C2D27',
  stoneLight: '#55574C',
} as const;
