import { useState } from "react";

/** Each new object scrolls the grid to the start of `bar`. */
export type ScrollRequest = { bar: number };

/** The selected bar decides the grid's page, the bar on the staff and the bar to copy or clear. */
export function useBarSelection(barCount: number) {
  const [selectedBar, selectBar] = useState(1);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>({ bar: 1 });

  function showBar(bar: number) {
    selectBar(bar);
    setScrollRequest({ bar });
  }

  return {
    // An edit or an undo can remove the selected bar.
    selectedBar: Math.min(selectedBar, barCount),
    scrollRequest,
    /** Leaves the grid where it is, under the user's finger. */
    selectBar,
    /** Selects a bar and scrolls the grid to its start. */
    showBar,
  };
}
