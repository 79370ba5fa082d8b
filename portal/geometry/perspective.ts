import { subtractPoints, type Point, type Quad } from './quad';

function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** The arguments of the CSS `matrix3d()` that maps a `width` × `height` rectangle onto `quad`. */
export function getPerspectiveMatrix(quad: Quad, width: number, height: number): number[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const rightEdge = subtractPoints(topRight, bottomRight);
  const bottomEdge = subtractPoints(bottomLeft, bottomRight);
  // Zero for a parallelogram, which needs no perspective.
  const skew = subtractPoints(subtractPoints(topLeft, topRight), bottomEdge);
  const determinant = getCrossProduct(rightEdge, bottomEdge);

  function buildAxisColumn({ x, y }: Point, perspective: number, length: number): number[] {
    const weight = 1 + perspective;
    return [x * weight - topLeft.x, y * weight - topLeft.y, 0, perspective].map(
      (value) => value / length,
    );
  }

  return [
    buildAxisColumn(topRight, getCrossProduct(skew, bottomEdge) / determinant, width),
    buildAxisColumn(bottomLeft, getCrossProduct(rightEdge, skew) / determinant, height),
    [0, 0, 1, 0],
    [topLeft.x, topLeft.y, 0, 1],
  ].flat();
}
