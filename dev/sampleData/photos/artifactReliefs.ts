import {
  drawDisc,
  drawDome,
  drawRing,
  drawWire,
  fillPath,
  repeatAroundCenter,
  repeatShape,
  strokePath,
} from './reliefShapes';

export const BUCKLE = [
  drawWire(
    'M0-96C-70-176-206-130-206 0S-70 176 0 96C70 176 206 130 206 0S70-176 0-96M0-138V138',
    42,
  ),
  drawDome(30, -212, 0),
  drawDome(30, 212, 0),
  strokePath('M-14 8L186-22', 28, 30),
  drawWire('M-14 8L186-22', 24),
].join('');

function drawDimpleRow(rowIndex: number): string {
  const halfWidth = 88 + rowIndex * 4;
  return repeatShape(9, (index) => {
    const angle = (index - 4.25 + (rowIndex % 2) / 2) * 0.3;
    const y = -128 + rowIndex * 22 + 12 * Math.cos(angle);
    return `<circle cx="${halfWidth * Math.sin(angle)}" cy="${y}" r="7" opacity="0.35"/>`;
  });
}

export const THIMBLE = [
  repeatShape(40, (index) => {
    const angle = (index / 40) * (Math.PI / 2);
    const outline = 'M-140 160L-104-110C-94-214 94-214 104-110L140 160Q0 204-140 160Z';
    return `<g transform="scale(${Math.cos(angle)} 1)">${fillPath(outline, 10 + 75 * Math.sin(angle))}</g>`;
  }),
  repeatShape(10, drawDimpleRow),
  strokePath('M-130 112Q0 150 130 112', 5, 45),
  drawWire('M-138 158Q0 200 138 158', 26),
].join('');

export const CROTAL_BELL = [
  drawWire('M-36-110V-196H36V-110', 28),
  drawDome(160, 0, 30),
  repeatShape(7, (index) => strokePath(`M${(index - 3) * 12} 104L${(index - 3) * 38} 58`, 5, 66)),
  drawWire('M-162 18Q0 52 162 18', 22),
  strokePath('M0 124V182', 16, 2),
  drawDisc(19, 2, 0, 126),
  drawDisc(18, 2, 44, -56),
].join('');

export const MUSKET_BALL =
  drawDome(140) + strokePath('M-22-128Q34 0-14 130', 4, 80) + drawDisc(22, 78, 6, -52);

export const FINGER_RING = [
  drawWire('M0-112A146 138 0 1 0 1-112Z', 36),
  drawWire('M-84-88Q0-134 84-88', 52),
  `<g transform="translate(0 -122) scale(1 0.78)">`,
  drawDisc(76, 92),
  drawRing(60, 6, 70),
  repeatAroundCenter(8, () => strokePath('M0-12V-42', 8, 68)),
  '</g>',
].join('');

export const BROOCH = [
  drawRing(150, 68, 48),
  drawRing(180, 8, 66),
  drawRing(120, 8, 66),
  repeatAroundCenter(24, () => strokePath('M-10-164L8-150L-10-136', 5, 32)),
  repeatAroundCenter(6, () => drawDome(27, 0, 150) + drawDisc(9, 50, 0, 150)),
  drawWire('M-176 0L168 8M-150-20V20', 22),
].join('');

export const BUTTON = [
  drawDisc(180, 52),
  drawRing(172, 12, 66),
  repeatAroundCenter(40, () => strokePath('M0-140l7-14', 5, 36)),
  drawRing(124, 5, 36),
  repeatAroundCenter(8, () => fillPath('M0-20L24-58L0-112L-24-58Z', 72)),
  drawDome(26),
].join('');

export const SPINDLE_WHORL = [
  drawWire('M0-108A108 108 0 1 0 1-108Z', 130),
  repeatAroundCenter(8, () => strokePath('M0-66V-150', 12, 100) + drawDisc(10, 100, 48, -116)),
].join('');

export const RING_PULL = [
  fillPath('M-30-10C-40 60-78 120-62 176C-44 226 44 226 62 176C78 120 40 60 30-10Z', 36),
  strokePath('M0 70C-50 150-34 186 0 186S50 150 0 70', 7, 52),
  fillPath('M-70-60L-34 40H34L70-60Q0-10-70-60Z', 58),
  drawWire('M0-204A88 84 0 1 0 1-204Z', 30),
  drawDome(17, 0, 14),
].join('');
