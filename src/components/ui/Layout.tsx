import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing, type SpacingName, useTheme, useWindowLayout } from "@/theme";

type FlexProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  flex?: number;
};

export function Column({ gap, align, justify, flex, style, ...props }: FlexProps) {
  const flexStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[flexStyle, style]} {...props} />;
}

export function Row({
  align = "center",
  isWrapping,
  style,
  ...props
}: FlexProps & { isWrapping?: boolean }) {
  const flexWrap = isWrapping ? "wrap" : "nowrap";
  return <Column align={align} style={[{ flexDirection: "row", flexWrap }, style]} {...props} />;
}

type AdaptiveColumnsProps = {
  first: ReactNode;
  second: ReactNode;
  /** Keeps one column even where two would fit. */
  isStacked?: boolean;
};

/** Two stacks of cards: side by side where they fit, otherwise `second` follows `first`. */
export function AdaptiveColumns({ first, second, isStacked }: AdaptiveColumnsProps) {
  const { hasTwoColumns } = useWindowLayout();
  const gap = hasTwoColumns ? "lg" : "md";
  const isSideBySide = hasTwoColumns && !isStacked;
  const flex = isSideBySide ? 1 : undefined;
  return (
    <Column gap={gap} style={{ flexDirection: isSideBySide ? "row" : "column" }}>
      <Column gap={gap} flex={flex}>
        {first}
      </Column>
      <Column gap={gap} flex={flex}>
        {second}
      </Column>
    </Column>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
