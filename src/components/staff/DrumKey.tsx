import { Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { DRUM_VOICES, type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { getVoiceY } from "@/domain/notation/voiceNotation";
import { createStylesHook, radii, spacing } from "@/theme";

import { SymbolDrawing } from "./SymbolDrawing";

const DESCRIPTIONS: Record<DrumVoice, string> = {
  crash: "X on its own line above the staff",
  hhClosed: "X just above the staff",
  hhOpen: "Hi-hat X with a circle over it",
  ride: "X on the top line",
  rideBell: "Diamond on the top line",
  tom1: "Top space",
  tom2: "Second line from the top",
  snare: "Second space from the top",
  rimshot: "Snare note with a slash",
  crossStick: "X in the snare’s space",
  floorTom: "Second space from the bottom",
  kick: "Bottom space, stem down",
  hhPedal: "X below the staff, stem down",
};

const VOICES_FROM_TOP = [...DRUM_VOICES].sort(
  (first, second) => getVoiceY(first) - getVoiceY(second),
);

type DrumKeyProps = {
  /** The voices of the open lesson, which are listed first. */
  voices?: DrumVoice[];
  onPlayVoice: (voice: DrumVoice) => void;
};

/** Shows where each voice is written, from the top of the staff down. */
export function DrumKey({ voices = [], onPlayVoice }: DrumKeyProps) {
  const sections = [
    { title: "In this lesson", voices: VOICES_FROM_TOP.filter((voice) => voices.includes(voice)) },
    {
      title: "The rest of the kit",
      voices: VOICES_FROM_TOP.filter((voice) => !voices.includes(voice)),
    },
  ].filter((section) => section.voices.length > 0);
  return (
    <Column gap="lg">
      {sections.map((section) => (
        <Column key={section.title} gap="sm">
          {sections.length > 1 && (
            <Text variant="overline" color="muted" role="heading">
              {section.title}
            </Text>
          )}
          {section.voices.map((voice) => (
            <DrumKeyItem key={voice} voice={voice} onPress={() => onPlayVoice(voice)} />
          ))}
        </Column>
      ))}
    </Column>
  );
}

function DrumKeyItem({ voice, onPress }: { voice: DrumVoice; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Play ${VOICE_LABELS[voice]}. ${DESCRIPTIONS[voice]}`}
      onPress={onPress}
      style={styles.item}
    >
      <Row gap="lg">
        <SymbolDrawing symbol={voice} size={64} />
        <Column flex={1}>
          <Text variant="rowTitle">{VOICE_LABELS[voice]}</Text>
          <Text variant="bodySmall" color="muted">
            {DESCRIPTIONS[voice]}
          </Text>
        </Column>
        <Icon name="volume-medium" color="primary" />
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: {
    backgroundColor: colors.inset,
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
