import { METERS } from "../lesson/meter";
import type { Bar } from "./bars";
import { type BarSigns, engraveBarline, engraveOpening, engraveStaffLines } from "./barSigns";
import { DOWNBEAT_INDENT } from "./dimensions";
import type { EngravedBar } from "./engraveBar";
import type { Frame } from "./frame";
import { getBounds, moveShape, type Shape } from "./shapes";

/** The smallest gap between a symbol and a barline. */
const BARLINE_CLEARANCE = 0.7;

/** The geometry of one bar. x is 0 at its left edge. */
export type BarLayout = {
  bar: Bar;
  frame: Frame;
  width: number;
  /** The x of tick 0. */
  downbeatX: number;
  tickWidth: number;
  shapes: Shape[];
};

type BarLayoutOptions = {
  /** At least `getMinBarWidth`. */
  width: number;
  frame: Frame;
  signs: BarSigns;
  /**
   * True when another bar follows on the line. The bar's time then runs on to that bar's downbeat
   * as far as its last symbol allows, so that a cursor keeps its speed across the barline.
   */
  isContinued?: boolean;
};

export function getTickX(layout: Pick<BarLayout, "downbeatX" | "tickWidth">, tick: number): number {
  return layout.downbeatX + tick * layout.tickWidth;
}

/** Returns the smallest width at which no two symbols of the bar collide. */
export function getMinBarWidth(
  { bar, music, sticking, counting, minTickWidth }: EngravedBar,
  signs: BarSigns,
): number {
  let musicWidth = METERS[bar.timeSig].ticksPerBar * minTickWidth;
  const closingWidth = getClosingWidth(signs);
  for (const shape of music.concat(sticking, counting)) {
    musicWidth = Math.max(musicWidth, shape.endTick * minTickWidth + shape.right + closingWidth);
  }
  return engraveOpening(bar, signs).width + getDownbeatIndent(music) + musicWidth;
}

export function layoutBar(
  { bar, music, sticking, counting }: EngravedBar,
  { width, frame, signs, isContinued }: BarLayoutOptions,
): BarLayout {
  const opening = engraveOpening(bar, signs);
  const downbeatX = opening.width + getDownbeatIndent(music);

  const endX = isContinued ? width + DOWNBEAT_INDENT : width;
  let tickWidth = (endX - downbeatX) / METERS[bar.timeSig].ticksPerBar;
  const maxRight = width - getClosingWidth(signs) - downbeatX;
  for (const { right, endTick } of music.concat(sticking, counting)) {
    if (endTick > 0) tickWidth = Math.min(tickWidth, (maxRight - right) / endTick);
  }

  const axis = { downbeatX, tickWidth };
  const placeRow = (row: Shape[], baselineY: number) =>
    row.map((shape) =>
      moveShape(shape, getTickX(axis, shape.tick), getTickX(axis, shape.endTick), baselineY),
    );
  const shapes = engraveStaffLines(width).concat(
    opening.shapes,
    placeRow(music, 0),
    placeRow(sticking, frame.stickingBaselineY),
    placeRow(counting, frame.countingBaselineY),
    engraveBarline(signs.endBarline).map((shape) => moveShape(shape, width, width)),
  );
  return { bar, frame, width, downbeatX, tickWidth, shapes };
}

function getDownbeatIndent(music: Shape[]): number {
  const downbeat = getBounds(music.filter(({ tick }) => tick === 0));
  return Math.max(DOWNBEAT_INDENT, BARLINE_CLEARANCE - downbeat.left);
}

function getClosingWidth(signs: BarSigns): number {
  return BARLINE_CLEARANCE - getBounds(engraveBarline(signs.endBarline)).left;
}
