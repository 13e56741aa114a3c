import { type ComponentRef, memo, type Ref, useMemo } from "react";
import { View } from "react-native";

import { Column, Row, useMeasuredSize } from "@/components/ui";
import type { Pattern } from "@/domain/lesson/types";
import type { CaptionOptions } from "@/domain/notation/engraveBar";
import { layoutSheet } from "@/domain/notation/layoutSheet";
import { createStylesHook, radii } from "@/theme";

import { BarDrawing } from "./BarDrawing";

type StaffSheetProps = CaptionOptions & {
  pattern: Pattern;
  /** The number of the bar to highlight. */
  activeBar?: number | null;
  activeBarRef?: Ref<ComponentRef<typeof View>>;
};

const SheetBar = memo(BarDrawing);

/** A whole pattern in lines across the width of its parent. */
export function StaffSheet({
  pattern,
  activeBar,
  activeBarRef,
  hasCounting,
  hasSticking,
}: StaffSheetProps) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredSize();
  const sheet = useMemo(
    () => (width > 0 ? layoutSheet(pattern, width, { hasCounting, hasSticking }) : null),
    [pattern, width, hasCounting, hasSticking],
  );
  return (
    <Column gap="md" onLayout={onLayout} style={styles.sheet}>
      {sheet?.lines.map((line, lineIndex) => (
        <Row key={lineIndex}>
          {line.map((layout) => (
            <View
              key={layout.bar.number}
              ref={layout.bar.number === activeBar ? activeBarRef : undefined}
              testID={layout.bar.number === activeBar ? "active-bar" : undefined}
              style={layout.bar.number === activeBar && styles.activeBar}
            >
              <SheetBar layout={layout} scale={sheet.scale} />
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: { alignSelf: "stretch" },
  activeBar: { backgroundColor: colors.brassTint, borderRadius: radii.sm },
}));
