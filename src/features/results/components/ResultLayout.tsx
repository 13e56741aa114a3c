import type { ReactNode } from "react";

import { AdaptiveColumns, Column, Row } from "@/components/ui";
import { useWindowLayout } from "@/theme";

type ResultLayoutProps = Record<"score" | "celebration" | "tip" | "details" | "review", ReactNode>;

/**
 * A tablet in landscape has the review in its own column. Other wide windows put the tip beside the
 * score, where it needs no scrolling, and give the charts the full width. `review` stays mounted
 * across these layouts, so a rotation keeps the selected bar and its playback.
 */
export function ResultLayout({ score, celebration, tip, details, review }: ResultLayoutProps) {
  const { isTablet, isLandscape, hasTwoColumns } = useWindowLayout();
  const hasReviewColumn = isTablet && isLandscape && Boolean(review);
  const summary =
    hasTwoColumns && !hasReviewColumn ? (
      <>
        <Row align="stretch" gap="lg">
          <Column flex={1} gap="lg">
            {score}
          </Column>
          <Row flex={1} align="stretch">
            {tip}
          </Row>
        </Row>
        {celebration}
      </>
    ) : (
      <>
        {score}
        {celebration}
        {tip}
      </>
    );
  return (
    <AdaptiveColumns
      isStacked={!hasReviewColumn}
      first={
        <>
          {summary}
          {details}
        </>
      }
      second={review}
    />
  );
}
