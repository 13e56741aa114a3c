import { useCallback, useState } from "react";

import { listPageBars } from "@/domain/composition/grid";

/** Each new object scrolls the grid to the start of `bar`. */
export type ScrollRequest = { bar: number };

/** The selected bar decides the grid's page, the bar on the staff and the bar to copy or clear. */
export function useBarSelection(barCount: number, barsPerPage: number) {
  const [selectedBar, selectBar] = useState(1);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>({ bar: 1 });

  function showBar(bar: number) {
    selectBar(bar);
    setScrollRequest({ bar });
  }

  // An edit or an undo can remove the selected bar.
  if (selectedBar > barCount) showBar(barCount);

  const selectBarOnPage = useCallback(
    (barIndex: number) =>
      selectBar((bar) => listPageBars(bar, barsPerPage, barCount)[barIndex] ?? bar),
    [barCount, barsPerPage],
  );

  return {
    selectedBar,
    pageBars: listPageBars(selectedBar, barsPerPage, barCount),
    scrollRequest,
    /** Leaves the grid where it is, under the user's finger. */
    selectBar,
    selectBarOnPage,
    /** Selects a bar and scrolls the grid to its start. */
    showBar,
  };
}
