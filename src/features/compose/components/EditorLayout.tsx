import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card, Column, Row, Screen } from "@/components/ui";
import type { PageStepCount } from "@/domain/composition/grid";
import { spacing, useWindowLayout } from "@/theme";

import { MIN_WIDE_TABLET_WIDTH } from "../grid/GridPage";

/** In a lower window, the controls shrink to leave their height to the grid. */
const MIN_REGULAR_HEIGHT = 700;

/** From this height, a tablet has room for a second line of the staff. */
const MIN_TALL_HEIGHT = 1100;

const STAFF_HEIGHTS = { compact: 80, phone: 100, tablet: 128, twoLines: 272 };

export function useIsCompact(): boolean {
  return useWindowLayout().height < MIN_REGULAR_HEIGHT;
}

type EditorLayoutProps = Record<
  "header" | "notice" | "settings" | "staff" | "toolbar" | "grid" | "transport",
  ReactNode
> & { pageStepCount: PageStepCount };

/** Arranges the parts of the editor for the window. The grid takes all the remaining space. */
export function EditorLayout(props: EditorLayoutProps) {
  const { isTablet, isLandscape } = useWindowLayout();
  const PhoneLayout = isLandscape ? LandscapeLayout : PortraitLayout;
  return (
    <Screen isScrollable={false}>
      {isTablet ? <TabletLayout {...props} /> : <PhoneLayout {...props} />}
    </Screen>
  );
}

function PortraitLayout(props: EditorLayoutProps) {
  const staffHeight = useIsCompact() ? STAFF_HEIGHTS.compact : STAFF_HEIGHTS.phone;
  return (
    <Column flex={1} gap="xxs" style={styles.phone}>
      {props.header}
      {props.settings}
      <Card isFlush style={{ height: staffHeight }}>
        {props.staff}
      </Card>
      {props.toolbar}
      <Column flex={1} gap="sm">
        {props.grid}
        {props.notice}
        {props.transport}
      </Column>
    </Column>
  );
}

function LandscapeLayout(props: EditorLayoutProps) {
  return (
    <Row flex={1} gap="md" align="stretch" style={styles.phone}>
      <Column flex={3} gap="xxs">
        {props.header}
        {props.settings}
        <Card isFlush style={styles.filling}>
          {props.staff}
        </Card>
        {props.toolbar}
        {props.transport}
      </Column>
      <Column flex={4} gap="sm">
        {props.grid}
        {props.notice}
      </Column>
    </Row>
  );
}

/** The staff gives up height when the grid needs a second line of cells. */
function getTabletStaffHeight(windowHeight: number, isGridWrapped: boolean): number {
  const { compact, tablet, twoLines } = STAFF_HEIGHTS;
  if (windowHeight >= MIN_TALL_HEIGHT) return isGridWrapped ? tablet : twoLines;
  return isGridWrapped || windowHeight < MIN_REGULAR_HEIGHT ? compact : tablet;
}

function TabletLayout(props: EditorLayoutProps) {
  const { width, height } = useWindowLayout();
  const isWide = width >= MIN_WIDE_TABLET_WIDTH;
  const staffHeight = getTabletStaffHeight(height, !isWide && props.pageStepCount === 32);
  return (
    <Column flex={1} gap="sm" style={styles.tablet}>
      <Row gap="xl">
        <Column flex={1}>{props.header}</Column>
        {isWide && <Column style={styles.inlineTransport}>{props.transport}</Column>}
      </Row>
      {!isWide && props.settings}
      <Card isFlush style={{ height: staffHeight }}>
        {props.staff}
      </Card>
      <Row gap="lg">
        <Column flex={1}>{props.toolbar}</Column>
        {isWide && props.settings}
      </Row>
      {props.grid}
      {props.notice}
      {!isWide && props.transport}
    </Column>
  );
}

const styles = StyleSheet.create({
  phone: { paddingBottom: spacing.sm },
  tablet: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  filling: { flex: 1 },
  inlineTransport: { width: 380 },
});
