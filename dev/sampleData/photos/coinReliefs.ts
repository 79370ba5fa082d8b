import {
  drawDisc,
  drawLegend,
  drawRing,
  drawText,
  fillPath,
  repeatAroundCenter,
  repeatShape,
  strokePath,
} from './reliefShapes';

const HAND_STRUCK_FLAN = fillPath(
  'M-8-203C95-208 192-130 199-22C206 70 160 150 88 184C10 216-96 198-156 128C-226 44-212-84-140-150C-104-184-60-200-8-203Z',
  42,
);
const MILLED_FLAN = drawDisc(205, 42) + drawRing(198, 12, 62);

const BUST = [
  fillPath(
    'M-64-84C-36-122 30-120 52-78L60-46L57-36L78-2L60 6L64 18L57 24L61 32C62 56 44 60 20 56L22 84L52 116C10 132-50 124-84 104L-50 52C-84 20-92-44-64-84Z',
    62,
  ),
  fillPath(
    'M-64-84C-36-122 30-120 52-78C10-76-6-50-12-20C-30-10-34 26-52 46C-84 20-92-44-64-84Z',
    72,
  ),
  repeatShape(6, (index) =>
    strokePath(`M${22 - index * 17} ${-96 + index * 18}l-20-8m20 8l2 18`, 7, 86),
  ),
  strokePath('M28-40l16 2M46 23h12', 6, 48),
  strokePath('M-8-18c-16-6-18 22-2 28', 6, 80),
  strokePath('M-76 14l-30 26M-72 22l-16 40', 7, 62),
].join('');

function drawBeadedCircle(radius: number, beadCount: number): string {
  return repeatAroundCenter(beadCount, () => drawDisc(5.5, 68, 0, radius));
}

export const LONG_CROSS = [
  HAND_STRUCK_FLAN,
  drawBeadedCircle(116, 52),
  drawBeadedCircle(184, 84),
  drawLegend(' CIV ITA SLO NDO', 129, 58, 70),
  repeatAroundCenter(4, () => fillPath('M-11 0V-150L-22-188H22L11-150V0Z', 74)),
  repeatAroundCenter(
    4,
    () => drawDisc(14, 76, 37, 37) + drawDisc(14, 76, 70, 42) + drawDisc(14, 76, 42, 70),
  ),
].join('');

export const CROWNED_HEAD = [
  HAND_STRUCK_FLAN,
  drawBeadedCircle(122, 54),
  drawBeadedCircle(186, 84),
  drawLegend('+EDWRANGLDNSHYB', 134, 54, 70),
  fillPath('M-46-34H46C52 24 30 66 0 70C-30 66-52 24-46-34Z', 60),
  fillPath('M-62-38L-76-88L-48-66L-34-80L-18-62L0-106L18-62L34-80L48-66L76-88L62-38Z', 76),
  strokePath(
    'M-58-24c-26 16 4 36-22 54c-8 16 16 22 22 8M58-24c26 16-4 36 22 54c8 16-16 22-22 8',
    9,
    72,
  ),
  strokePath('M0-12V22M-15 42H15M-62 92Q0 116 62 92', 9, 78),
  drawDisc(8, 80, -22, -8),
  drawDisc(8, 80, 22, -8),
].join('');

export const ROMAN_BUST =
  HAND_STRUCK_FLAN +
  BUST +
  drawLegend('TINVS AVG     CONSTAN', 140, 46, 64) +
  drawBeadedCircle(188, 76);

export const GEORGIAN_BUST =
  MILLED_FLAN + BUST + drawLegend(' III·REX       GEORGIVS', 146, 44, 58);

export const SIXPENCE = [
  MILLED_FLAN,
  drawBeadedCircle(184, 90),
  repeatAroundCenter(22, () =>
    fillPath('M-16-146q14-30 40-24q-10 24-40 24q30-2 38 22q-28 4-38-22Z', 68),
  ),
  drawText('SIX', -30, 62, 72),
  drawText('PENCE', 28, 52, 72),
  drawText('1887', 82, 38, 68),
].join('');

export const PETAL_TOKEN = [
  HAND_STRUCK_FLAN,
  drawRing(176, 16, 62),
  repeatAroundCenter(6, () => strokePath('M0-14Q52-84 0-156Q-52-84 0-14Z', 15, 72)),
  repeatAroundCenter(6, () => drawDisc(13, 72, 128, 0)),
  drawDisc(24, 84),
].join('');
