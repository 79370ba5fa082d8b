import { COLORS, RADII, SPACING } from '@furrow/theme';

import { formatFont, getStylesheetPath, PAGE_TONES } from '../../pages/stylesheet';

const toneRules = PAGE_TONES.map(
  (tone) => `
.tone-${tone} .chip { background: ${COLORS[tone]}; }
.tone-${tone} .plan { color: ${COLORS[tone]}; }`,
);

const DOCUMENT_RULES = `
body { padding-top: ${SPACING.xl}px; }
h2 { font: ${formatFont('display', 'xl')}; }
strong { color: ${COLORS.foreground}; }
.brand { justify-content: flex-start; font: ${formatFont('display', 'xl')}; }
.card { margin-bottom: ${SPACING.md}px; padding: 20px; background-color: ${COLORS.sheet}; }
.intro { margin-bottom: ${SPACING.xl}px; }
.chip {
  display: inline-block;
  margin-bottom: ${SPACING.md}px;
  padding: ${SPACING.xs}px ${SPACING.md}px;
  border-radius: 999px;
  color: ${COLORS.background};
  font: ${formatFont('bold', 'xs')};
  text-transform: uppercase;
}
.summary { margin-top: ${SPACING.sm}px; color: ${COLORS.secondary}; font: ${formatFont('regular', 'lg')}; line-height: 1.45; }
.callout {
  margin-top: ${SPACING.lg}px;
  padding: ${SPACING.lg}px 20px;
  border-radius: ${RADII.tile}px;
  background: ${COLORS.surface};
  color: ${COLORS.secondary};
}
.callout strong { display: block; }
.hint { margin-top: ${SPACING.md}px; color: ${COLORS.secondary}; font: ${formatFont('regular', 'sm')}; }
.facts { margin-top: ${SPACING.md}px; }
.facts div { display: flex; justify-content: space-between; padding: ${SPACING.md}px 0; border-top: 1px solid ${COLORS.hairline}; }
.facts dt { flex: none; margin-right: ${SPACING.sm}px; color: ${COLORS.secondary}; }
.facts dd { font-weight: 700; text-align: right; }
.facts .conditions { display: block; padding-bottom: 0; }
.conditions dd { font-weight: 400; text-align: start; }
.conditions p { margin-top: ${SPACING.sm}px; }
.signature { padding: ${SPACING.xl}px 0 ${SPACING.sm}px; border-bottom: 1px solid ${COLORS.placeholder}; font: italic 28px/36px Georgia, serif; }`;

const PLAN_RULES = `
.site { background-color: transparent; }
.site details { border-top: 1px solid ${COLORS.hairline}; }
.site summary { padding: ${SPACING.md}px 0; cursor: pointer; }
.site details .facts { margin: 0 0 ${SPACING.md}px; font: ${formatFont('regular', 'sm')}; }
.site details div { padding: ${SPACING.xs}px 0; border: 0; }
.site h3 { margin-top: ${SPACING.lg}px; font: ${formatFont('display', 'lg')}; }
.map-links { display: flex; justify-content: space-between; margin-top: ${SPACING.md}px; }
.map-links a {
  width: 48.5%;
  padding: ${SPACING.sm}px ${SPACING.xs}px;
  border-radius: ${RADII.row}px;
  background: ${COLORS.selection};
  color: ${COLORS.secondary};
  font: ${formatFont('regular', 'xs')};
  text-align: center;
  text-decoration: none;
}
.map-links a:active { opacity: 0.8; }
.map-links b { display: block; color: ${COLORS.foreground}; font: ${formatFont('bold', 'base')}; }
.plan { display: block; width: 100%; margin-top: ${SPACING.lg}px; font: ${formatFont('bold', 'xs')}; }
.plan-hatch { stroke: currentColor; stroke-opacity: 0.3; }
.plan-outline { fill: currentColor; fill-opacity: 0.12; stroke: currentColor; stroke-width: 2.5; stroke-linejoin: round; }
.plan-vertex circle { fill: currentColor; }
.plan-vertex text { fill: ${COLORS.background}; text-anchor: middle; }
.plan-legend { color: ${COLORS.secondary}; fill: currentColor; }
.plan-legend path { fill: none; stroke: currentColor; stroke-width: 1.5; }`;

const FORM_RULES = `
fieldset, legend { min-width: 0; padding: 0; border: 0; }
legend { margin-bottom: ${SPACING.xs}px; }
.option { position: relative; display: block; margin-top: ${SPACING.sm}px; cursor: pointer; }
.option:active { opacity: 0.8; }
.option input { position: absolute; top: 15px; left: ${SPACING.lg}px; width: 22px; height: 22px; }
.option span {
  display: block;
  padding: ${SPACING.md}px ${SPACING.md}px ${SPACING.md}px 48px;
  border: 2px solid transparent;
  border-radius: ${RADII.row}px;
  background: ${COLORS.surface};
  color: ${COLORS.secondary};
  font: ${formatFont('regular', 'sm')};
}
.option strong { display: block; font: ${formatFont('bold', 'base')}; }
.option-granted { accent-color: ${COLORS.success}; }
.option-granted :checked + span { border-color: ${COLORS.success}; }
.option-declined { accent-color: ${COLORS.error}; }
.option-declined :checked + span { border-color: ${COLORS.error}; }
.field-label { display: block; margin: 20px 0 ${SPACING.sm}px; font-weight: 700; }
.field {
  width: 100%;
  padding: 15px ${SPACING.lg}px;
  border: 1px solid ${COLORS.placeholder};
  border-radius: ${RADII.row}px;
  background: ${COLORS.surface};
  color: inherit;
  font: ${formatFont('regular', 'lg')};
}
.field[aria-invalid='true'] { border-color: ${COLORS.error}; }
.field-error { margin-top: ${SPACING.sm}px; color: ${COLORS.error}; font: ${formatFont('bold', 'sm')}; }
.field-error:empty { display: none; }
form .button { margin-top: 20px; }
form .hint { text-align: center; }`;

const MEDIA_RULES = `
@media (max-width: 359px) {
  .card { padding: 20px ${SPACING.lg}px; }
}
@media print, (min-width: 800px) {
  body { max-width: 920px; }
  h1 { font-size: 44px; line-height: 50px; }
  .columns { display: flex; justify-content: space-between; }
  .columns > div { width: 49.3%; }
}
@media print {
  :root { color-scheme: light; }
  * { border-color: gray !important; background: none !important; color: black !important; }
  .screen-only { display: none; }
  .card + .card { page-break-inside: avoid; }
  .brand path[stroke] { stroke: black; }
  .chip { border: 1px solid; }
  .plan-outline { fill: none; }
  .plan-vertex text { fill: white; }
}`;

/** Uses no grid, flex gap or custom property, which the browsers of old phones lack. */
export const PERMISSION_STYLESHEET = [
  DOCUMENT_RULES,
  PLAN_RULES,
  FORM_RULES,
  ...toneRules,
  MEDIA_RULES,
].join('');

export const PERMISSION_STYLESHEET_PATH = getStylesheetPath(PERMISSION_STYLESHEET);
