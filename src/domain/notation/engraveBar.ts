import type { Pattern } from "../lesson/types";
import { type Bar, splitIntoBars } from "./bars";
import { engraveCounting, engraveSticking } from "./captions";
import { engraveParts } from "./parts";
import type { Shape } from "./shapes";
import { getMinTickWidth } from "./spacing";

const SYMBOL_GAP = 0.25;
const WORD_GAP = 0.5;

export type CaptionOptions = { hasCounting?: boolean; hasSticking?: boolean };

/** The symbols of a bar, positioned relative to their ticks and independent of its width. */
export type EngravedBar = {
  bar: Bar;
  music: Shape[];
  sticking: Shape[];
  counting: Shape[];
  minTickWidth: number;
};

export function engraveBar(
  bar: Bar,
  { hasCounting, hasSticking }: CaptionOptions = {},
): EngravedBar {
  const music = engraveParts(bar);
  const sticking = hasSticking ? engraveSticking(bar) : [];
  const counting = hasCounting ? engraveCounting(bar) : [];
  const minTickWidth = Math.max(
    getMinTickWidth(music, SYMBOL_GAP),
    getMinTickWidth(sticking, WORD_GAP),
    getMinTickWidth(counting, WORD_GAP),
  );
  return { bar, music, sticking, counting, minTickWidth };
}

export function engravePattern(pattern: Pattern, captions: CaptionOptions): EngravedBar[] {
  return splitIntoBars(pattern).map((bar) => engraveBar(bar, captions));
}
