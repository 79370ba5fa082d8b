import { toCoordinates, type OverlayBounds } from '@furrow/core';
import sharp from 'sharp';

import { buildArray } from '../map/farmFeatures';
import {
  getCellCorners,
  getCellPoint,
  getGridVertex,
  toPosition,
  type FarmPoint,
  type GridCell,
} from '../map/farmGrid';
import { LANE_COLUMN, LANE_ROW } from '../map/farmLandmarks';
import { FARMYARD } from '../map/farmParcels';
import { SAMPLE_FIELDS } from '../map/sampleFields';

/** The sheet's edges, in meters along the farm's axes. */
const [WEST_M, SOUTH_M, EAST_M, NORTH_M] = [-150, -110, 250, 190];
const PIXELS_PER_METER = 4;
const PAPER_COLOR = '#EBDDB6';
const INK_COLOR = '#4A3620';
const WASH_COLORS = ['#C9B46E', '#9DAE72', '#D9A58A', '#E3CF94', '#B5BE8C'];
const WOOD: GridCell = { column: -1, row: 1 };
const [LONG_MEADOW] = SAMPLE_FIELDS;

/** The corners at which the sheet's hedges match those of the sample farm. */
export const SAMPLE_OLD_MAP_BOUNDS: OverlayBounds = [
  toCoordinates(toPosition([WEST_M, NORTH_M])),
  toCoordinates(toPosition([EAST_M, NORTH_M])),
  toCoordinates(toPosition([EAST_M, SOUTH_M])),
  toCoordinates(toPosition([WEST_M, SOUTH_M])),
];

function formatPoints(points: readonly FarmPoint[]): string {
  return points.map(([xM, yM]) => `${xM - WEST_M},${NORTH_M - yM}`).join(' ');
}

function drawAtPoint(point: FarmPoint, content: string): string {
  return `<g transform="translate(${formatPoints([point])})">${content}</g>`;
}

function drawText(text: string, fontSize: number, y = 0): string {
  return `<text y="${y}" font-size="${fontSize}" fill="${INK_COLOR}" stroke="none">${text}</text>`;
}

function drawField(cell: GridCell, index: number): string {
  const field = SAMPLE_FIELDS.find(({ column, row }) => column === cell.column && row === cell.row);
  const label = drawText(field?.name ?? '', 6.5) + drawText(String(101 + index), 5.5, 8);
  return `<polygon points="${formatPoints(getCellCorners(cell, 0))}"
      fill="${WASH_COLORS[index % WASH_COLORS.length]}" fill-opacity="0.4"/>
    ${drawAtPoint(getCellPoint(cell, 0.5, cell.row === 0 ? 0.8 : 0.3), label)}`;
}

function drawLanes(): string {
  const lanes = [
    buildArray(7, (index) => getGridVertex(index - 3, LANE_ROW)),
    buildArray(5, (index) => getGridVertex(LANE_COLUMN, index - 2)),
  ];
  const path = lanes.map((points) => `M${formatPoints(points)}`).join('');
  return `<path d="${path}" stroke-width="7"/><path d="${path}" stroke="#DDB877" stroke-width="5.6"/>`;
}

function drawWood(): string {
  const tree = '<path d="M0 5V1"/><circle cy="-1" r="3" fill="#7F965C" stroke-width="0.4"/>';
  return buildArray(18, (index) => {
    const rowIndex = Math.floor(index / 6);
    const eastFraction = 0.12 + (index % 6) * 0.14 + (rowIndex % 2) * 0.06;
    return drawAtPoint(getCellPoint(WOOD, eastFraction, 0.1 + rowIndex * 0.15), tree);
  }).join('');
}

/** The farm, and a cottage and a footpath of which today's fields show nothing. */
function drawSettlement(): string {
  const building = '<path d="M-9 -5h18v6h-11v7h-7Z" fill="#B5533C" stroke-width="0.5"/>';
  const footpath = [getGridVertex(0, 0), getCellPoint(LONG_MEADOW, 0.6, 0.4), getGridVertex(2, 1)];
  return `<polyline points="${formatPoints(footpath)}" stroke-dasharray="3 2"/>
    ${drawAtPoint(getCellPoint(LONG_MEADOW, 0.4, 0.5), building + drawText('Cottage', 5, -8))}
    ${drawAtPoint(getCellPoint(FARMYARD, 0.4, 0.75), building + drawText('Manor Farm', 6, 17))}`;
}

function drawFrame(): string {
  return `<rect width="400" height="300" stroke="${PAPER_COLOR}" stroke-width="16"/>
    <rect x="5" y="5" width="390" height="290" stroke-width="1.4"/>
    <rect x="8" y="8" width="384" height="284" stroke-width="0.5"/>
    <g transform="translate(70 262)">
      <rect x="-54" y="-20" width="108" height="42" fill="${PAPER_COLOR}"/>
      ${drawText('Plan of the Parish', 10, -3)}${drawText('A sample, in the manner of 1841', 5.5, 11)}
    </g>`;
}

/** Resolves to a JPEG of the sample farm in the manner of a tithe map. */
export function drawSampleOldMap(): Promise<Buffer> {
  const cells = buildArray(21, (index) => ({
    column: (index % 7) - 3,
    row: Math.floor(index / 7) - 1,
  }));
  const [widthM, heightM] = [EAST_M - WEST_M, NORTH_M - SOUTH_M];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${widthM} ${heightM}"
      width="${widthM * PIXELS_PER_METER}" height="${heightM * PIXELS_PER_METER}"
      fill="none" stroke="${INK_COLOR}" stroke-width="0.7" stroke-linejoin="round"
      font-family="serif" font-style="italic" text-anchor="middle">
    <rect width="100%" height="100%" fill="${PAPER_COLOR}"/>
    ${cells.map(drawField).join('')}${drawLanes()}${drawWood()}${drawSettlement()}${drawFrame()}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
