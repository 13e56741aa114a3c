import type { BarRange } from "./types";

/** Accepts the two bar numbers in either order. */
export function createBarRange(bar: number, otherBar: number): BarRange {
  return { firstBar: Math.min(bar, otherBar), lastBar: Math.max(bar, otherBar) };
}

export function listRangeBars({ firstBar, lastBar }: BarRange): number[] {
  return Array.from({ length: lastBar - firstBar + 1 }, (_, index) => firstBar + index);
}

export function isBarInRange(bar: number, range: BarRange): boolean {
  return bar >= range.firstBar && bar <= range.lastBar;
}

/** Returns "bar 3" or "bars 3–4". */
export function formatBarRange({ firstBar, lastBar }: BarRange): string {
  return firstBar === lastBar ? `bar ${firstBar}` : `bars ${firstBar}–${lastBar}`;
}
