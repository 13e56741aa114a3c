import { StyleSheet } from "react-native";

import { Button, Row } from "@/components/ui";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";

type VoicePickerProps = { voices: readonly DrumVoice[]; onPick: (voice: DrumVoice) => void };

export function VoicePicker({ voices, onPick }: VoicePickerProps) {
  return (
    <Row gap="sm" isWrapping>
      {voices.map((voice) => (
        <Button
          key={voice}
          label={VOICE_LABELS[voice]}
          variant="secondary"
          size="medium"
          onPress={() => onPick(voice)}
          style={styles.option}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: "30%" } });
