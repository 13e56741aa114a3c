import { StyleSheet } from "react-native";

import { Button, IconButton, Row } from "@/components/ui";
import { sizes, spacing } from "@/theme";

type TransportProps = {
  isCompact: boolean;
  isPlaying: boolean;
  /** True when the draft equals its saved composition. */
  isSaved: boolean;
  onTogglePlayback: () => void;
  onSave: () => void;
  onPractise: () => void;
};

export function Transport({
  isCompact,
  isPlaying,
  isSaved,
  onTogglePlayback,
  onSave,
  onPractise,
}: TransportProps) {
  const size = isCompact ? "medium" : "large";
  return (
    <Row gap="sm">
      <IconButton
        icon={isPlaying ? "stop" : "play"}
        label={isPlaying ? "Stop" : "Play"}
        variant="brass"
        size={isCompact ? sizes.touchTarget : sizes.largeControl}
        onPress={onTogglePlayback}
      />
      <Button
        label={isSaved ? "Saved" : "Save"}
        icon={isSaved ? "checkmark" : undefined}
        variant="secondary"
        size={size}
        onPress={onSave}
        style={styles.button}
      />
      <Button label="Practise" size={size} onPress={onPractise} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: spacing.sm } });
