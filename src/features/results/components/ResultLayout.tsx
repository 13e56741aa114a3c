import type { ReactNode } from "react";

import { AdaptiveColumns, Column, Deferred, Row } from "@/components/ui";
import { useWindowLayout } from "@/theme";

type ResultLayoutProps = Record<"score" | "celebration" | "tip" | "details" | "review", ReactNode>;

/**
 * A tablet in landscape has the review in its own column. Other wide windows put the tip beside the
 * score, where it needs no scrolling, and give the charts the full width. `score` and `review` stay
 * mounted across these layouts, so a rotation neither replays the stars nor stops the playback.
 */
export function ResultLayout({ score, celebration, tip, details, review }: ResultLayoutProps) {
  const { isTablet, isLandscape, hasTwoColumns } = useWindowLayout();
  const hasReviewColumn = isTablet && isLandscape && Boolean(review);
  const isTipBesideScore = isTablet ? !isLandscape && Boolean(review) : hasTwoColumns;
  const gap = hasTwoColumns ? "lg" : "md";
  const flex = isTipBesideScore ? 1 : undefined;
  return (
    <AdaptiveColumns
      isStacked={!hasReviewColumn}
      first={
        <>
          <Column gap={gap} style={{ flexDirection: isTipBesideScore ? "row" : "column" }}>
            <Column gap={gap} flex={flex}>
              {score}
              {!isTipBesideScore && celebration}
            </Column>
            <Row align="stretch" flex={flex}>
              {tip}
            </Row>
          </Column>
          {isTipBesideScore && celebration}
          {details}
        </>
      }
      second={review && <Deferred>{review}</Deferred>}
    />
  );
}
