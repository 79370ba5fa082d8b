/** Pixels right of and below the map's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** Top left, top right, bottom right, bottom left. */
export type Quad<T = Point> = [T, T, T, T];

/** The corners come first, in the order of a `Quad`. */
export const HANDLES = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
  'move',
  'rotate',
] as const;
export type Handle = (typeof HANDLES)[number];

export function mapQuad<T, U>(quad: Quad<T>, mapCorner: (corner: T, index: number) => U): Quad<U> {
  return [
    mapCorner(quad[0], 0),
    mapCorner(quad[1], 1),
    mapCorner(quad[2], 2),
    mapCorner(quad[3], 3),
  ];
}

function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getHandlePoints([topLeft, topRight, bottomRight, bottomLeft]: Quad): Record<
  Handle,
  Point
> {
  const rotate = getMidpoint(topLeft, topRight);
  const move = getMidpoint(rotate, getMidpoint(bottomLeft, bottomRight));
  return { topLeft, topRight, bottomRight, bottomLeft, move, rotate };
}

/** Rotates and scales `quad` about its center, so that its `rotate` handle moves by `offset`. */
function rotateQuad(quad: Quad, offset: Point): Quad {
  const { move: center, rotate: handlePoint } = getHandlePoints(quad);
  const start = subtractPoints(handlePoint, center);
  const end = addPoints(start, offset);
  const angleRad = Math.atan2(end.y, end.x) - Math.atan2(start.y, start.x);
  const scale = Math.hypot(end.x, end.y) / Math.hypot(start.x, start.y);
  const [cos, sin] = [scale * Math.cos(angleRad), scale * Math.sin(angleRad)];
  return mapQuad(quad, (corner) => {
    const { x, y } = subtractPoints(corner, center);
    return addPoints(center, { x: x * cos - y * sin, y: x * sin + y * cos });
  });
}

export function moveHandle(quad: Quad, handle: Handle, offset: Point): Quad {
  if (handle === 'rotate') return rotateQuad(quad, offset);
  return mapQuad(quad, (corner, index) =>
    handle === 'move' || handle === HANDLES[index] ? addPoints(corner, offset) : corner,
  );
}
