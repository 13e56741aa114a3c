import { getBar } from "@/domain/notation/bars";
import { getMinBarWidth, layoutBar } from "@/domain/notation/layoutBar";
import { breakIntoLines } from "@/domain/notation/lines";
import { getBarNumber } from "@/domain/run/timeline";

import {
  type Arrangement,
  type ArrangementInput,
  getPlacement,
  isBarPlayed,
  type System,
} from "./arrangement";
import { getPhoneSlots } from "./phoneSlots";

/** Bar by bar. Each bar is drawn once, and moves from slot to slot at each barline. */
export function arrangeForPhone(input: ArrangementInput, isPreviewRequired: boolean): Arrangement {
  const { score, frame, order } = input;
  // As one long line, only bar 1 spends width on a clef.
  const line = breakIntoLines(score, score.bars.length).flat();
  const minBarWidth = Math.max(
    ...line.map(({ engravedBar, signs }) => getMinBarWidth(engravedBar, signs)),
  );
  const slots = getPhoneSlots({ ...input, minBarWidth }, isPreviewRequired);
  const { scale, previewHeight, current } = slots;
  const layouts = line.map(({ engravedBar, signs }) =>
    layoutBar(engravedBar, { width: slots.barWidth / scale, frame, signs }),
  );
  const getLayout = (barIndex: number) => getBar(layouts, getBarNumber(order.range, barIndex));

  const listKeyframes = (barIndex: number) => [
    { fromPosition: barIndex - 1, placement: slots.next },
    { fromPosition: barIndex, placement: current },
    { fromPosition: barIndex + 1, placement: slots.previous },
    { fromPosition: barIndex + 2, placement: null },
  ];

  function createSystem(barIndex: number, currentBarIndex: number): System {
    const keyframes = listKeyframes(barIndex);
    return {
      key: `bar-${barIndex}`,
      bars: [getLayout(barIndex)],
      keyframes,
      playheadIndex: barIndex,
      isInView: getPlacement(keyframes, currentBarIndex) !== null,
    };
  }

  return {
    scale,
    previewHeight,
    listSystems: (barIndex) =>
      [barIndex - 1, barIndex, barIndex + 1, barIndex + 2]
        .filter((index) => isBarPlayed(order, index))
        .map((index) => createSystem(index, barIndex)),
    listLabels: (barIndex) =>
      [
        isBarPlayed(order, barIndex - 1) ? slots.previousLabel : undefined,
        isBarPlayed(order, barIndex + 1) ? slots.nextLabel : undefined,
      ].filter((label) => label !== undefined),
    locateBar: (barIndex) => ({
      layout: getLayout(barIndex),
      x: current.x,
      keyframes: listKeyframes(barIndex),
    }),
  };
}
