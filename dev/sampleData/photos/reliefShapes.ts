/**
 * SVG shapes of a height map. Every `height` is a percentage, drawn as a gray level, which the
 * metal filter converts to lit relief. The origin is the center of the photo.
 */

function formatGray(height: number): string {
  return `rgb(${height}%,${height}%,${height}%)`;
}

export function drawDisc(radius: number, height: number, x = 0, y = 0): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${formatGray(height)}"/>`;
}

export function drawRing(radius: number, width: number, height: number): string {
  return `<circle r="${radius}" fill="none" stroke="${formatGray(height)}" stroke-width="${width}"/>`;
}

export function fillPath(pathData: string, height: number): string {
  return `<path d="${pathData}" fill="${formatGray(height)}" fill-rule="evenodd"/>`;
}

export function strokePath(pathData: string, width: number, height: number): string {
  return `<path d="${pathData}" fill="none" stroke="${formatGray(height)}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function repeatAroundCenter(count: number, drawShape: (index: number) => string): string {
  return repeatShape(
    count,
    (index) => `<g transform="rotate(${(360 * index) / count})">${drawShape(index)}</g>`,
  );
}

/** Stacks ever smaller layers, so that the cross-section is a half ellipse. */
function drawRoundedLayers(drawLayer: (scale: number, height: number) => string): string {
  const layerCount = 48;
  return repeatShape(layerCount, (index) => {
    const angle = (index / layerCount) * (Math.PI / 2);
    return drawLayer(Math.cos(angle), 10 + 80 * Math.sin(angle));
  });
}

export function drawDome(radius: number, x = 0, y = 0): string {
  return drawRoundedLayers((scale, height) => drawDisc(radius * scale, height, x, y));
}

export function drawWire(pathData: string, width: number): string {
  return drawRoundedLayers((scale, height) => strokePath(pathData, width * scale, height));
}

export function drawText(text: string, y: number, fontSize: number, height: number): string {
  return `<text y="${y}" font-family="serif" font-weight="bold" font-size="${fontSize}"
    text-anchor="middle" fill="${formatGray(height)}">${text}</text>`;
}

/** Spaces `text` evenly around a circle, clockwise from the top. */
export function drawLegend(text: string, radius: number, fontSize: number, height: number): string {
  return repeatAroundCenter(text.length, (index) =>
    drawText(text.charAt(index), -radius, fontSize, height),
  );
}
