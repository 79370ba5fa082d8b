import path from 'node:path';

import { COLORS, GLOW_COLORS, LOGO } from '@furrow/theme';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets');

interface IconOptions {
  fileName: string;
  sizePx: number;
  /** The logo's width as a fraction of the image's. */
  logoScale: number;
  isOpaque?: boolean;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon to a circle of 61% of its width, and a splash icon to 67%.
const ICONS: IconOptions[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.68, isOpaque: true },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.48 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, logoScale: 0.48, isMonochrome: true },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 1, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 0.6 },
];

const BACKGROUND_SVG = `
  <radialGradient id="glow" cx="0.62" cy="1" r="0.9">
    <stop offset="0" stop-color="${GLOW_COLORS.accent}" stop-opacity="0.55"/>
    <stop offset="0.5" stop-color="${GLOW_COLORS.accent}" stop-opacity="0.18"/>
    <stop offset="1" stop-color="${GLOW_COLORS.accent}" stop-opacity="0"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="${COLORS.background}"/>
  <rect width="100%" height="100%" fill="url(#glow)"/>`;

function buildIconSvg({ sizePx, logoScale, isOpaque, isMonochrome }: IconOptions): string {
  const offsetPx = (sizePx * (1 - logoScale)) / 2;
  const scale = (sizePx * logoScale) / LOGO.size;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    ${isOpaque ? BACKGROUND_SVG : ''}
    <g transform="translate(${offsetPx} ${offsetPx}) scale(${scale})">
      <path d="${LOGO.furrowPath}" fill="none" stroke-width="${LOGO.furrowWidth}"
        stroke="${isMonochrome ? COLORS.white : COLORS.primary}" stroke-linecap="round"/>
      <path d="${LOGO.coinPath}" fill="${isMonochrome ? COLORS.white : COLORS.accent}"/>
    </g>
  </svg>`;
}

async function renderIcon(icon: IconOptions): Promise<void> {
  const image = sharp(Buffer.from(buildIconSvg(icon)));
  // The App Store rejects an icon that has an alpha channel.
  if (icon.isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
}

void Promise.all(ICONS.map(renderIcon));
