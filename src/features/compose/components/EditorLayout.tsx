import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card, Column, Row, Screen } from "@/components/ui";
import { spacing, useWindowLayout } from "@/theme";

/** In a lower window, the controls shrink to leave their height to the grid. */
const MIN_REGULAR_HEIGHT = 700;

/** From this width, a tablet has two rows of controls instead of four. */
const MIN_WIDE_WIDTH = 960;

const STAFF_HEIGHTS = { compact: 80, phone: 100, tablet: 128 };

export function useIsCompact(): boolean {
  return useWindowLayout().height < MIN_REGULAR_HEIGHT;
}

type EditorParts = Record<
  "header" | "notice" | "settings" | "staff" | "toolbar" | "grid" | "transport",
  ReactNode
>;

/** Arranges the parts of the editor for the window. The grid takes all the remaining space. */
export function EditorLayout(parts: EditorParts) {
  const { isTablet, isLandscape } = useWindowLayout();
  const PhoneLayout = isLandscape ? LandscapeLayout : PortraitLayout;
  return (
    <Screen isScrollable={false}>
      {isTablet ? <TabletLayout {...parts} /> : <PhoneLayout {...parts} />}
    </Screen>
  );
}

function PortraitLayout({
  header,
  notice,
  settings,
  staff,
  toolbar,
  grid,
  transport,
}: EditorParts) {
  const staffHeight = useIsCompact() ? STAFF_HEIGHTS.compact : STAFF_HEIGHTS.phone;
  return (
    <Column flex={1} gap="xxs" style={styles.phone}>
      {header}
      {settings}
      <Card isFlush style={{ height: staffHeight }}>
        {staff}
      </Card>
      {toolbar}
      <Column flex={1} gap="sm">
        {grid}
        {notice}
        {transport}
      </Column>
    </Column>
  );
}

function LandscapeLayout({
  header,
  notice,
  settings,
  staff,
  toolbar,
  grid,
  transport,
}: EditorParts) {
  return (
    <Row flex={1} gap="md" align="stretch" style={styles.phone}>
      <Column flex={3} gap="xxs">
        {header}
        {settings}
        <Card isFlush style={styles.filling}>
          {staff}
        </Card>
        {toolbar}
        {transport}
      </Column>
      <Column flex={4} gap="sm">
        {grid}
        {notice}
      </Column>
    </Row>
  );
}

function TabletLayout({ header, notice, settings, staff, toolbar, grid, transport }: EditorParts) {
  const isWide = useWindowLayout().width >= MIN_WIDE_WIDTH;
  const staffHeight = useIsCompact() ? STAFF_HEIGHTS.compact : STAFF_HEIGHTS.tablet;
  return (
    <Column flex={1} gap="sm" style={styles.tablet}>
      <Row gap="xl">
        <Column flex={1}>{header}</Column>
        {isWide && <Column style={styles.inlineTransport}>{transport}</Column>}
      </Row>
      {!isWide && settings}
      <Card isFlush style={{ height: staffHeight }}>
        {staff}
      </Card>
      <Row gap="lg">
        <Column flex={1}>{toolbar}</Column>
        {isWide && settings}
      </Row>
      {grid}
      {notice}
      {!isWide && transport}
    </Column>
  );
}

const styles = StyleSheet.create({
  phone: { paddingBottom: spacing.sm },
  tablet: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  filling: { flex: 1 },
  inlineTransport: { width: 380 },
});
