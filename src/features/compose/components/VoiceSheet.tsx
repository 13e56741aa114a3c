import { NoteheadIcon } from "@/components/staff";
import { Button, Column, Icon, Sheet, Text, Touchable } from "@/components/ui";
import { clearCell, findCell } from "@/domain/composition/edits";
import type { GridPosition } from "@/domain/composition/grid";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { editDraft, selectDraftContent } from "@/store/editorSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

import type { CellActions } from "../hooks/useCellEditing";
import { describeStep } from "../labels";

const VOICE_DESCRIPTIONS: Partial<Record<DrumVoice, string>> = {
  snare: "The middle of the head",
  rimshot: "Head and rim together",
  crossStick: "Stick laid across the rim",
  ride: "Stick tip on the bow",
  rideBell: "The dome in the centre",
};

type VoiceSheetProps = { position: GridPosition; actions: CellActions; onClose: () => void };

/** Picks one of the voices of a row for the cell at `position`. */
export function VoiceSheet({ position, actions, onClose }: VoiceSheetProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectDraftContent);
  const currentVoice = findCell(content.cells, position)?.voice;
  const title = `${VOICE_LABELS[position.row[0]]}, ${describeStep(content, position.step)}`;

  function pickVoice(voice: DrumVoice) {
    actions.setVoice(position, voice);
    onClose();
  }

  function removeNote() {
    dispatch(editDraft((current) => clearCell(current, position)));
    onClose();
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label="Sound" gap="sm">
        {position.row.map((voice) => (
          <Touchable
            key={voice}
            role="radio"
            aria-label={VOICE_LABELS[voice]}
            aria-checked={voice === currentVoice}
            onPress={() => pickVoice(voice)}
            style={[styles.option, voice === currentVoice && styles.selected]}
          >
            <NoteheadIcon voice={voice} size={28} color={colors.primary} />
            <Column flex={1}>
              <Text variant="rowTitle">{VOICE_LABELS[voice]}</Text>
              <Text variant="bodySmall" color="muted">
                {VOICE_DESCRIPTIONS[voice]}
              </Text>
            </Column>
            {voice === currentVoice && <Icon name="checkmark-circle" size={24} color="primary" />}
          </Touchable>
        ))}
      </Column>
      {currentVoice && <Button label="Remove this note" variant="text" onPress={removeNote} />}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
