import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';

import { PDF_PAGE } from '../../adapters/pdf/pdfPrinter';

const TEXT_COLOR = COLORS.background;
const LABEL_COLOR = ILLUSTRATION_COLORS.stoneLight;
const ACCENT_COLOR = ILLUSTRATION_COLORS.goldDeep;
const BORDER = `1px solid ${COLORS.neutral}`;

/**
 * It uses system fonts, which cover every script, and no backgrounds, which a web view may not
 * print. WebKit splits flex and grid items across pages, so tiles are inline blocks. The `html` tag
 * escapes it, so it must contain no quote, ampersand or angle bracket.
 */
export const PDF_STYLESHEET = `
@page { margin: ${PDF_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; }
body {
  background: white;
  color: ${TEXT_COLOR};
  font: 14px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
header { padding-bottom: 14px; border-bottom: 3px solid ${COLORS.accent}; }
header svg { float: right; width: 40px; height: 40px; margin-left: 12px; }
h1 { margin: 2px 0; font-size: 30px; line-height: 1.2; }
h2 { margin: 24px 0 8px; font-size: 18px; line-height: 1.3; break-after: avoid; }
footer { margin-top: 24px; color: ${LABEL_COLOR}; font-size: 12px; break-before: avoid; }
.overline { color: ${ACCENT_COLOR}; font-size: 12px; font-weight: 700; text-transform: uppercase; }
.caption, dt { color: ${LABEL_COLOR}; }
.lead { margin-bottom: 10px; }
.box { margin-top: 18px; padding: 12px 16px; border: 1.5px solid; border-radius: 12px; break-inside: avoid; }
.unsigned { border: 1.5px dashed ${LABEL_COLOR}; }
.signature { font: italic 26px/1.4 Georgia, serif; }
.facts div { display: flex; padding: 5px 0; border-top: ${BORDER}; break-inside: avoid; }
.facts dt { flex: none; width: 34%; padding-right: 10px; }
.facts dd { font-weight: 600; }
.stats { display: flex; flex-wrap: wrap; margin-top: 10px; }
.stats div { width: 25%; margin-top: 8px; }
.stats b { display: block; font-size: 24px; line-height: 1.2; }
.gallery { margin: 0 -5px; font-size: 0; }
figure { display: inline-block; width: 25%; padding: 0 5px 12px; font-size: 12px; vertical-align: top; break-inside: avoid; }
img { display: block; width: 100%; margin-bottom: 4px; border-radius: 8px; aspect-ratio: 1; object-fit: cover; }
article img, .scans img { width: auto; max-width: 100%; max-height: 300px; aspect-ratio: auto; }
article { break-inside: avoid; }
header + article { break-inside: auto; }
article figure { width: 50%; }
article h3 { margin-top: 10px; font-size: 14px; break-after: avoid; }
.scans figure { width: 100%; }
.scans img { max-height: 820px; }
.plan { display: block; width: 100%; max-width: 300px; margin: 0 auto 10px; color: ${ACCENT_COLOR}; font-size: 12px; font-weight: 700; }
.plan-hatch { stroke: ${COLORS.accent}; }
.plan-outline { fill: none; stroke: currentColor; stroke-width: 2; stroke-linejoin: round; }
.plan-vertex circle, .plan-legend { fill: currentColor; }
.plan-vertex text { fill: white; text-anchor: middle; }
.plan-legend path { fill: none; stroke: currentColor; stroke-width: 1.5; }
@media screen {
  body { padding: 20px; }
  h1 { font-size: 24px; }
  .stats div, figure { width: 50%; }
}`;
