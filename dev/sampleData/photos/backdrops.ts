import { repeatShape } from './reliefShapes';

export type Backdrop = 'soil' | 'mat';

export const FULL_FRAME = 'x="-340" y="-340" width="680" height="680"';

function drawTexture(color: string, frequency: number, depth: number, seed: number): string {
  return `<filter id="texture" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="${seed}"/>
    <feDiffuseLighting surfaceScale="${depth}" lighting-color="${color}">
      <feDistantLight azimuth="232" elevation="48"/>
    </feDiffuseLighting>
  </filter>
  <rect ${FULL_FRAME} filter="url(#texture)"/>`;
}

/** Scatters grit and stubble on a golden-angle spiral, which looks random and never clumps. */
function drawDebris(seed: number): string {
  return repeatShape(34, (index) => {
    const size = 0.35 + ((index * 7 + seed) % 10) / 10;
    const isStubble = index % 8 === 0;
    const outline = isStubble ? 'M-60-30L58 22l-5 7L-62-24Z' : 'M-11-4L-3-10L9-7L12 3L2 9L-8 6Z';
    return `<g transform="rotate(${index * 137.5 + seed * 31}) translate(${250 + index * 8}) scale(${size})">
      <path d="${outline}" stroke="#1A1109" stroke-width="7" stroke-linejoin="round" opacity="0.4"/>
      <path d="${outline}" fill="${isStubble ? '#A88F58' : '#8D7C63'}" opacity="0.8"/>
    </g>`;
  });
}

function drawScaleBar(pixelsPerCm: number): string {
  const lengthCm = Math.max(1, Math.floor(400 / pixelsPerCm));
  const width = lengthCm * pixelsPerCm;
  const drawDivision = (index: number): string =>
    `<rect x="${index * pixelsPerCm + 2}" y="2" width="${pixelsPerCm / 2 - 2}" height="12" fill="#151515"/>`;
  return `<g transform="translate(${-width / 2} 236)" fill="#ECE9DF">
    <rect width="${width}" height="16"/>${repeatShape(lengthCm, drawDivision)}
    <text x="${width + 12}" y="16" font-family="sans-serif" font-size="21">${lengthCm} cm</text>
  </g>`;
}

export function drawBackdrop(backdrop: Backdrop, pixelsPerCm: number, seed: number): string {
  return backdrop === 'soil'
    ? drawTexture('#6E5740', 0.022, 13, seed) + drawDebris(seed)
    : drawTexture('#454B4C', 0.4, 0.9, seed) + drawScaleBar(pixelsPerCm);
}
