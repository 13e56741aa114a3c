import { View } from "react-native";

import { StaffPreview } from "@/components/staff";
import { Row, Sheet, Text } from "@/components/ui";
import type { CatalogLesson } from "@/content/types";
import { createStylesHook, radii, spacing, useWindowLayout } from "@/theme";

import { useLessonPlayback } from "../hooks/useLessonPlayback";
import { formatCoursePosition } from "../lessonLabels";
import { LessonActions } from "./LessonActions";
import { LessonIntroduction } from "./LessonIntroduction";

type SheetContentProps = { lesson: CatalogLesson; onClose: () => void };

export function LessonIntroductionSheet({
  isVisible,
  ...props
}: SheetContentProps & { isVisible: boolean }) {
  // Unmounting stops the playback.
  return isVisible ? <VisibleSheet {...props} /> : null;
}

function VisibleSheet({ lesson, onClose }: SheetContentProps) {
  const styles = useStyles();
  const { isLandscapePhone } = useWindowLayout();
  const playback = useLessonPlayback(lesson);
  const bar = playback.activeBar ?? lesson.previewBar;
  return (
    <Sheet
      isVisible
      title={lesson.title}
      onClose={onClose}
      footer={
        <LessonActions playback={playback} mainAction={{ label: "Got it", onPress: onClose }} />
      }
    >
      <View style={styles.example}>
        <Row justify="space-between" gap="sm">
          <Text variant="overline" color="muted" style={styles.position}>
            {formatCoursePosition(lesson)}
          </Text>
          <Text variant="caption" color="muted">
            Bar {bar}
          </Text>
        </Row>
        <StaffPreview
          pattern={lesson}
          bar={bar}
          height={isLandscapePhone ? 92 : 132}
          hasClef
          hasCounting
          hasSticking
        />
      </View>
      <LessonIntroduction lesson={lesson} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  example: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  position: { flexShrink: 1 },
}));
