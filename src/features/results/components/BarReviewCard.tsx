import { View } from "react-native";

import { AudioFailureNotice } from "@/components/audio/AudioFailureNotice";
import { StaffBar } from "@/components/staff";
import { Button, Card, Column, IconButton, Row, Text, useMeasuredSize } from "@/components/ui";
import { formatAccuracy } from "@/domain/grading/labels";
import { countGrades, getAccuracy } from "@/domain/grading/score";
import type { Lesson } from "@/domain/lesson/types";
import type { PlayedBar, RunResult } from "@/domain/run/result";
import { useWindowLayout } from "@/theme";

import { useTakePlayback } from "../hooks/useTakePlayback";

const PHONE_STAFF_HEIGHT = 176;
const TABLET_STAFF_HEIGHT = 210;

function formatBarScore(playedBar: PlayedBar): string {
  const counts = countGrades([playedBar]);
  const accuracy = getAccuracy(counts);
  const faults = (["early", "late", "missed", "extra"] as const)
    .filter((grade) => counts[grade] > 0)
    .map((grade) => `${counts[grade]} ${grade}`);
  if (accuracy === null) return ["Nothing to play", ...faults].join(" · ");
  return `${formatAccuracy(accuracy)} · ${faults.join(", ") || "all perfect"}`;
}

type BarReviewCardProps = {
  lesson: Lesson;
  result: RunResult;
  /** An index into `result.playedBars`. */
  selectedIndex: number;
  onSelect: (index: number) => void;
};

export function BarReviewCard({ lesson, result, selectedIndex, onSelect }: BarReviewCardProps) {
  const { playedBars } = result;
  const { isTablet } = useWindowLayout();
  const { width, onLayout } = useMeasuredSize();
  const { isPlaying, hasAudioFailed, playTake, stopTake } = useTakePlayback(
    lesson,
    playedBars,
    onSelect,
  );
  const playedBar = playedBars[selectedIndex];
  if (!playedBar) return null;
  const { bar, repetitionNumber, tempoPct, notes, extras } = playedBar;

  function playFromRepetitionStart() {
    void playTake(playedBars.findIndex((other) => other.repetitionNumber === repetitionNumber));
  }

  function selectBar(index: number) {
    stopTake();
    onSelect(index);
  }

  return (
    <Card title="Bar by bar">
      <View onLayout={onLayout}>
        <StaffBar
          pattern={lesson}
          bar={bar}
          grades={{ notes, extras }}
          tempoPct={tempoPct}
          width={width}
          height={isTablet ? TABLET_STAFF_HEIGHT : PHONE_STAFF_HEIGHT}
          hasCounting
          hasTimingStrip
        />
      </View>
      <Row gap="sm">
        <IconButton
          icon="chevron-back"
          label="Previous bar"
          isDisabled={selectedIndex === 0}
          onPress={() => selectBar(selectedIndex - 1)}
        />
        <Column flex={1} aria-live={isPlaying ? "off" : "polite"}>
          <Text variant="label" align="center">
            {result.options.loop
              ? `Bar ${bar}, repetition ${repetitionNumber}`
              : `Bar ${bar} of ${lesson.bars}`}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {formatBarScore(playedBar)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label="Next bar"
          isDisabled={selectedIndex === playedBars.length - 1}
          onPress={() => selectBar(selectedIndex + 1)}
        />
      </Row>
      {hasAudioFailed && <AudioFailureNotice onRetry={playFromRepetitionStart} />}
      <Button
        variant="secondary"
        size="medium"
        icon={isPlaying ? "stop" : "headset"}
        label={isPlaying ? "Stop my take" : "Hear my take"}
        onPress={isPlaying ? stopTake : playFromRepetitionStart}
      />
    </Card>
  );
}
