import { createHash } from 'node:crypto';

import { COLORS, FONT_SIZES, GLOW_COLORS, RADII, SPACING } from '@furrow/theme';

export const PAGE_TONES = ['accent', 'success', 'warning', 'error', 'neutral'] as const;
export type PageTone = (typeof PAGE_TONES)[number];

export const FONTS = [
  { family: 'Inter Tight', name: 'inter-tight', weight: 700 },
  { family: 'DM Sans', name: 'dm-sans', weight: 400 },
  { family: 'DM Sans', name: 'dm-sans', weight: 700 },
].map(({ family, name, weight }) => ({
  family,
  weight,
  urlPath: `/assets/${name}-${weight}.woff2`,
  modulePath: `@fontsource/${name}/files/${name}-latin-${weight}-normal.woff2`,
}));

const SYSTEM_FONTS = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** Returns a value of the CSS `font` shorthand. */
export function formatFont(
  style: 'display' | 'regular' | 'bold',
  size: keyof typeof FONT_SIZES,
): string {
  const { fontSize, lineHeight } = FONT_SIZES[size];
  const weight = style === 'regular' ? 400 : 700;
  const family = style === 'display' ? 'Inter Tight' : 'DM Sans';
  return `${weight} ${fontSize}px/${lineHeight}px '${family}', ${SYSTEM_FONTS}`;
}

const fontRules = FONTS.map(
  ({ family, weight, urlPath }) => `
@font-face {
  font-family: '${family}';
  font-weight: ${weight};
  font-display: swap;
  src: url(${urlPath}) format('woff2');
}`,
);

const toneRules = PAGE_TONES.map(
  (tone) => `
.card.tone-${tone} {
  border-color: ${GLOW_COLORS[tone]}66;
  background-image: radial-gradient(90% 60% at 50% 100%, ${GLOW_COLORS[tone]}47, ${GLOW_COLORS[tone]}14 60%, ${GLOW_COLORS[tone]}00);
}
.tone-${tone} .notice-icon { background: ${COLORS[tone]}; }`,
);

export const STYLESHEET = `${fontRules.join('')}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 480px;
  margin: 0 auto;
  padding: ${SPACING.xxl}px ${SPACING.lg}px;
  background: ${COLORS.background};
  color: ${COLORS.foreground};
  font: ${formatFont('regular', 'base')};
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}
h1 { font: ${formatFont('display', '3xl')}; }
:focus-visible { outline: 2px solid ${COLORS.primary}; outline-offset: 3px; }
.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  margin-bottom: ${SPACING.xxl}px;
  font: ${formatFont('display', '2xl')};
}
.brand svg { margin-right: ${SPACING.sm}px; }
.card {
  padding: ${SPACING.xl}px;
  border: 1px solid ${COLORS.hairline};
  border-radius: ${RADII.card}px;
}
.button {
  display: block;
  width: 100%;
  padding: ${SPACING.lg}px ${SPACING.xl}px;
  border: 0;
  border-radius: 999px;
  background: ${COLORS.primary};
  color: ${COLORS.background};
  font: ${formatFont('bold', 'base')};
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.8; }
.notice { margin-top: 12vh; padding: ${SPACING.xxl}px ${SPACING.xl}px; text-align: center; }
.notice p { margin-top: ${SPACING.md}px; color: ${COLORS.secondary}; }
.notice .button { margin-top: ${SPACING.xxl}px; }
.notice-icon {
  display: block;
  width: 64px;
  height: 64px;
  margin: 0 auto ${SPACING.xl}px;
  padding: ${SPACING.lg}px;
  border-radius: 50%;
  overflow: visible;
  fill: none;
  stroke: ${COLORS.background};
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.footnote {
  margin: ${SPACING.xl}px ${SPACING.xl}px 0;
  color: ${COLORS.secondary};
  font: ${formatFont('regular', 'sm')};
  text-align: center;
}${toneRules.join('')}
`;

/** Changes with the content, so browsers can cache the stylesheet across deployments. */
export function getStylesheetPath(stylesheet: string): string {
  const contentHash = createHash('sha256').update(stylesheet).digest('hex').slice(0, 12);
  return `/assets/furrow-${contentHash}.css`;
}

export const STYLESHEET_PATH = getStylesheetPath(STYLESHEET);
