import { Button, Chip, Column, Notice, Row, Text } from "@/components/ui";
import { VOICE_LABELS } from "@/domain/lesson/voices";
import { type DrumCheckState, moveHeardNote, selectVoice } from "@/domain/midi/drumCheck";
import { unassignNote } from "@/domain/midi/mapping";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import { describeSubstitutes } from "../kitText";

type StrokeFeedbackProps = { state: DrumCheckState; onChange: (state: DrumCheckState) => void };

const OUTCOME_LABELS = {
  matched: "matches",
  added: "added",
  moved: "moved here",
  pedalLearned: "pedal learnt",
};

/** Says what the latest stroke did, and lets the user resolve a conflict or undo an addition. */
export function StrokeFeedback({ state, onChange }: StrokeFeedbackProps) {
  const styles = useStyles();
  const { check, mapping } = state;
  const { heard, voice } = check;

  if (heard?.outcome === "pedalUnknown") {
    return (
      <Notice message="Your hi-hat sends the same note open and closed. Play this stroke once more so that Stickwise can learn its pedal." />
    );
  }
  if (heard?.outcome === "conflict") {
    const currentLabel = VOICE_LABELS[heard.currentVoice];
    return (
      <Column role="alert" gap="sm" style={styles.conflict}>
        <Text variant="label" align="center">
          Note {heard.note} is already {currentLabel}
        </Text>
        <Row style={styles.choices}>
          <Button
            label={`Keep as ${currentLabel}`}
            variant="text"
            onPress={() => onChange({ mapping, check: { ...check, heard: null } })}
            style={styles.choice}
          />
          <Button
            label={`Use for ${VOICE_LABELS[voice]}`}
            size="medium"
            onPress={() => onChange(moveHeardNote(state))}
            style={styles.choice}
          />
        </Row>
      </Column>
    );
  }

  return (
    <Row role="status" aria-live="polite" justify="center" isWrapping style={styles.status}>
      {heard ? (
        <Chip
          label={`Heard note ${heard.note} · ${OUTCOME_LABELS[heard.outcome]}`}
          dotColor="perfect"
        />
      ) : (
        <Chip label={describeSubstitutes(mapping, voice) ?? "Listening…"} dotColor="brass" />
      )}
      {heard?.outcome === "added" && (
        <Button
          label="Undo"
          variant="text"
          onPress={() =>
            onChange({
              mapping: unassignNote(mapping, heard.note),
              check: selectVoice(check, voice),
            })
          }
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  status: { minHeight: sizes.touchTarget, columnGap: spacing.md },
  conflict: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.brassTint },
  choices: { flexWrap: "wrap-reverse", columnGap: spacing.md },
  choice: { flexGrow: 1 },
}));
