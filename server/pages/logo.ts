import { html, type Html } from '@furrow/core';
import { COLORS, LOGO } from '@furrow/theme';

export function renderLogo(sizePx: number): Html {
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${sizePx}"
    height="${sizePx}"
    viewBox="0 0 ${LOGO.size} ${LOGO.size}"
    aria-hidden="true"
  >
    <path
      d="${LOGO.furrowPath}"
      fill="none"
      stroke="${COLORS.primary}"
      stroke-width="${LOGO.furrowWidth}"
      stroke-linecap="round"
    />
    <path d="${LOGO.coinPath}" fill="${COLORS.accent}" />
  </svg>`;
}
