import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { AudioFailureNotice } from "@/components/audio/AudioFailureNotice";
import { Button, Row } from "@/components/ui";
import { sizes } from "@/theme";

import type { LessonPlayback } from "../hooks/useLessonPlayback";

type LessonActionsProps = {
  playback: LessonPlayback;
  mainAction: ComponentProps<typeof Button>;
};

/** A footer with Listen beside the main action. */
export function LessonActions({ playback, mainAction }: LessonActionsProps) {
  const { isPlaying, hasAudioFailed, togglePlayback } = playback;
  return (
    <>
      {hasAudioFailed && <AudioFailureNotice onRetry={togglePlayback} />}
      <Row gap="sm" align="stretch" style={styles.row}>
        <Button
          variant="secondary"
          icon={isPlaying ? "stop" : "headset-outline"}
          label={isPlaying ? "Stop" : "Listen"}
          accessibilityLabel={isPlaying ? "Stop listening" : "Listen to the lesson"}
          onPress={togglePlayback}
          style={styles.listen}
        />
        <Button {...mainAction} style={styles.main} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { width: "100%", maxWidth: sizes.readingWidth, alignSelf: "center" },
  listen: { minWidth: 116 },
  main: { flex: 1 },
});
