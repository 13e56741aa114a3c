// Builders of SVG path data. Contours run counterclockwise, as the music font's do, so that
// overlapping contours of one path leave no hole.
import type { Box, Shape } from "@/domain/notation/shapes";

function roundLength(length: number): number {
  return Math.round(length * 1000) / 1000;
}

function formatPoint(x: number, y: number): string {
  return `${roundLength(x)} ${roundLength(y)}`;
}

export function traceRectangle({ left, top, right, bottom }: Box): string {
  return `M${formatPoint(left, top)}V${roundLength(bottom)}H${roundLength(right)}V${roundLength(top)}z`;
}

export function traceShape(shape: Shape): string {
  if (!shape.glyph) return traceRectangle(shape);
  return `M${formatPoint(shape.left, shape.top)}${shape.glyph.outline}`;
}

/** A rectangle whose left and right ends are semicircles. */
export function traceCapsule({ left, top, right, bottom }: Box): string {
  const radius = (bottom - top) / 2;
  const arc = `A${formatPoint(radius, radius)} 0 0 0 `;
  return (
    `M${formatPoint(left + radius, top)}${arc}${formatPoint(left + radius, bottom)}` +
    `H${roundLength(right - radius)}${arc}${formatPoint(right - radius, top)}z`
  );
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceCapsule({ left: x - radius, top: y - radius, right: x + radius, bottom: y + radius });
}

/** A triangle with a vertical base at `baseX` that points toward `tipX`. */
export function traceTriangle(baseX: number, tipX: number, y: number, height: number): string {
  const halfBase = (Math.sign(tipX - baseX) * height) / 2;
  return `M${formatPoint(baseX, y + halfBase)}L${formatPoint(tipX, y)}L${formatPoint(baseX, y - halfBase)}z`;
}
