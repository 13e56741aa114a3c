import { StyleSheet } from "react-native";

import { Column, Row, Text } from "@/components/ui";
import { formatAccuracy, formatOffset, GRADE_LABELS } from "@/domain/grading/labels";
import { VOICE_LABELS } from "@/domain/lesson/voices";
import { getPlayedBpm } from "@/domain/run/tempo";
import type { LastGrade, Run } from "@/domain/run/types";
import type { ColorName } from "@/theme";

import { useDeferredSnapshot } from "../hooks/useDeferredSnapshot";
import { useSnapshot } from "../hooks/useSnapshot";

const NO_VALUE = "–";
const MIN_SHOWN_STREAK_COUNT = 2;

function useReadouts({ readouts }: Run) {
  const { accuracy, ...others } = useDeferredSnapshot(readouts);
  return { ...others, accuracyText: accuracy === null ? null : formatAccuracy(accuracy) };
}

/** The top row of the score card on a phone in portrait. */
export function CardReadouts({ run }: { run: Run }) {
  const { accuracyText, streakCount, lastGrade } = useReadouts(run);
  return (
    <Row gap="xs">
      <Text variant="titleLarge" style={styles.accuracy}>
        {accuracyText ?? "Get ready"}
      </Text>
      <Text variant="bodySmall" color="muted" numberOfLines={1} style={styles.streak}>
        {streakCount >= MIN_SHOWN_STREAK_COUNT && `${streakCount} in a row`}
      </Text>
      <GradeText lastGrade={lastGrade} />
    </Row>
  );
}

/** The header's readouts on a phone in landscape and on a narrow tablet. */
export function CompactReadouts({ run }: { run: Run }) {
  const { accuracyText, lastGrade } = useReadouts(run);
  return (
    <Row gap="sm">
      <GradeText lastGrade={lastGrade} />
      <Text variant="titleLarge" align="right" style={styles.accuracy}>
        {accuracyText}
      </Text>
    </Row>
  );
}

export function PausedReadout({ run }: { run: Run }) {
  const { accuracyText } = useReadouts(run);
  return (
    <Text variant="overline" color="muted">
      Paused{accuracyText && ` · ${accuracyText}`}
    </Text>
  );
}

export function TabletReadouts({ run, writtenBpm }: { run: Run; writtenBpm: number }) {
  const { accuracyText, streakCount, lastGrade } = useReadouts(run);
  const tempoPct = useSnapshot(run.position, "tempoPct");
  return (
    <Row>
      <Figure value={accuracyText ?? NO_VALUE} caption="Accuracy" />
      <Figure value={streakCount} caption="In a row" />
      <Figure value={Math.round(getPlayedBpm(writtenBpm, tempoPct))} caption="BPM" />
      {lastGrade ? (
        <Figure
          value={GRADE_LABELS[lastGrade.grade]}
          caption={
            lastGrade.offsetMs === null
              ? VOICE_LABELS[lastGrade.voice]
              : formatOffset(lastGrade.offsetMs)
          }
          color={lastGrade.grade}
        />
      ) : (
        <Figure value={NO_VALUE} caption="Last hit" />
      )}
    </Row>
  );
}

function GradeText({ lastGrade }: { lastGrade: LastGrade | null }) {
  if (!lastGrade) return null;
  const { grade, offsetMs } = lastGrade;
  const isOffsetShown = offsetMs !== null && grade !== "perfect";
  return (
    <Text variant="titleSmall" color={grade}>
      {isOffsetShown
        ? `${GRADE_LABELS[grade]} ${Math.round(Math.abs(offsetMs))} ms`
        : GRADE_LABELS[grade]}
    </Text>
  );
}

function Figure({
  value,
  caption,
  color,
}: {
  value: string | number;
  caption: string;
  color?: ColorName;
}) {
  return (
    <Column accessible align="center" style={styles.figure}>
      <Text variant="titleLarge" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Column>
  );
}

// Poppins has no tabular digits, so minimum widths keep the neighbours of a live figure still.
const styles = StyleSheet.create({
  accuracy: { minWidth: 64 },
  streak: { flex: 1 },
  figure: { minWidth: 96 },
});
