import path from 'node:path';

import { FIND_CATEGORIES } from '@furrow/core';
import {
  COLORS,
  GLYPH_PATHS,
  GLYPH_SIZE,
  SPRITE_METRICS,
  SPRITE_PIXEL_RATIO,
  type GlyphName,
} from '@furrow/theme';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets/map');
const FONT_PATH = require.resolve('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');
const BORDER_WIDTH = 2.5;
const BADGE_SIZE = 18;
const { markerHeight, digitWidth, flagBaseWidth, maxFlagDigitCount } = SPRITE_METRICS;

/** Sizes are in points. The origin of `svg` is the sprite's center. */
interface Sprite {
  name: string;
  width: number;
  height: number;
  svg: string;
}

function drawPill(
  width: number,
  height: number,
  color: string,
  borderWidth = BORDER_WIDTH,
): string {
  const [innerWidth, innerHeight] = [width - borderWidth, height - borderWidth];
  return `<rect x="${-innerWidth / 2}" y="${-innerHeight / 2}" width="${innerWidth}"
    height="${innerHeight}" rx="${innerHeight / 2}" fill="${color}"
    stroke="${COLORS.background}" stroke-width="${borderWidth}"/>`;
}

function drawGlyph(name: GlyphName, size: number, centerX = 0): string {
  return `<path d="${GLYPH_PATHS[name]}" fill="${COLORS.background}"
    transform="translate(${centerX - size / 2} ${-size / 2}) scale(${size / GLYPH_SIZE})"/>`;
}

function buildDisc(name: GlyphName): Sprite {
  const svg = drawPill(markerHeight, markerHeight, COLORS[name]) + drawGlyph(name, 17);
  return { name, width: markerHeight, height: markerHeight, svg };
}

function buildFlagPills(digitCount: number): Sprite[] {
  const [width, height] = [flagBaseWidth + digitCount * digitWidth, markerHeight];
  const glyphX = 18 - width / 2;
  const checkMark = `<path d="M${glyphX - 5} 0l3.5 4l6.5 -8" fill="none" stroke="${COLORS.background}"
    stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`;
  const openSvg = drawPill(width, height, COLORS.flag) + drawGlyph('flag', 15, glyphX);
  const dugSvg = drawPill(width, height, COLORS.neutral) + checkMark;
  return [
    { name: `flag-${digitCount}`, width, height, svg: openSvg },
    { name: `dug-flag-${digitCount}`, width, height, svg: dugSvg },
  ];
}

function buildCharacter(name: string, character: string): Sprite {
  const svg = `<text y="5.4" text-anchor="middle" font-family="DM Sans" font-weight="700"
    font-size="15.5" fill="${COLORS.background}">${character}</text>`;
  return { name, width: digitWidth + 2, height: 16, svg };
}

const SPRITES: Sprite[] = [
  ...[...FIND_CATEGORIES, 'flag' as const].map(buildDisc),
  ...Array.from({ length: maxFlagDigitCount }, (_, index) => buildFlagPills(index + 1)).flat(),
  ...[...'0123456789'].map((digit) => buildCharacter(`digit-${digit}`, digit)),
  buildCharacter('plus', '+'),
  {
    name: 'badge',
    width: BADGE_SIZE + 2,
    height: BADGE_SIZE,
    svg: drawPill(BADGE_SIZE + 2, BADGE_SIZE, COLORS.primary, 1),
  },
  {
    name: 'heading',
    width: 104,
    height: 104,
    svg: `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="52">
        <stop offset="0.2" stop-color="${COLORS.position}" stop-opacity="0.9"/>
        <stop offset="1" stop-color="${COLORS.position}" stop-opacity="0.25"/>
      </radialGradient>
      <path d="M0 0L-23.6 -46.3A52 52 0 0 1 23.6 -46.3Z" fill="url(#fade)"/>`,
  },
];

async function renderSprite({ name, width, height, svg }: Sprite): Promise<void> {
  const document = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${width * SPRITE_PIXEL_RATIO}" height="${height * SPRITE_PIXEL_RATIO}"
    viewBox="${-width / 2} ${-height / 2} ${width} ${height}">${svg}</svg>`;
  await sharp(Buffer.from(document))
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

async function renderSprites(): Promise<void> {
  // Rendering any text with `fontfile` registers the font for the SVG renderer.
  await sharp({ text: { text: '0', font: 'DM Sans Bold', fontfile: FONT_PATH } })
    .png()
    .toBuffer();
  await Promise.all(SPRITES.map(renderSprite));
}

void renderSprites();
