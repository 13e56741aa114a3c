import { useRef, useState } from "react";

import {
  Button,
  Column,
  Icon,
  IconButton,
  Row,
  Sheet,
  Slider,
  Text,
  TextField,
  Touchable,
} from "@/components/ui";
import {
  addTap,
  clampBpm,
  getTappedBpm,
  MAX_BPM,
  MIN_BPM,
  parseBpm,
} from "@/domain/composition/tempoInput";
import { useServices } from "@/services/ServicesContext";
import { editDraft, selectDraftContent } from "@/store/editorSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { createStylesHook, radii, spacing } from "@/theme";

/** The slider, its buttons and tap tempo apply at once. Typed text applies when the sheet closes. */
export function TempoSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { bpm, timeSig } = useAppSelector(selectDraftContent);
  const [text, setText] = useState(String(bpm));
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const tapTimesMsRef = useRef<number[]>([]);
  const typed = parseBpm(text);
  const shownBpm = typed.bpm ?? bpm;

  function changeText(value: string) {
    setText(value);
    setIsErrorVisible(false);
  }

  function applyBpm(value: number) {
    changeText(String(value));
    dispatch(editDraft((content) => ({ ...content, bpm: value })));
  }

  function recordTap() {
    tapTimesMsRef.current = addTap(tapTimesMsRef.current, clock.getTimeMs());
    const tappedBpm = getTappedBpm(tapTimesMsRef.current);
    if (tappedBpm !== undefined) applyBpm(tappedBpm);
  }

  function closeSheet() {
    applyBpm(shownBpm);
    onClose();
  }

  function submitText() {
    if (typed.error) setIsErrorVisible(true);
    else closeSheet();
  }

  return (
    <Sheet
      isVisible
      title="Tempo"
      onClose={closeSheet}
      footer={<Button label="Done" onPress={submitText} />}
    >
      <TextField
        label="Beats per minute"
        hint={
          timeSig === "6/8"
            ? "In 6/8 a beat is a dotted quarter note: two to a bar."
            : `From ${MIN_BPM} to ${MAX_BPM}.`
        }
        error={isErrorVisible ? typed.error : undefined}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Row gap="sm">
        <IconButton icon="remove" label="Slower" onPress={() => applyBpm(clampBpm(shownBpm - 1))} />
        <Column flex={1}>
          <Slider
            label="Tempo"
            value={shownBpm}
            valueText={`${shownBpm} BPM`}
            min={MIN_BPM}
            max={MAX_BPM}
            step={1}
            onChange={applyBpm}
          />
        </Column>
        <IconButton icon="add" label="Faster" onPress={() => applyBpm(clampBpm(shownBpm + 1))} />
      </Row>
      <Touchable aria-label="Tap tempo" onPress={recordTap} style={styles.tapPad}>
        <Icon name="hand-left-outline" size={24} color="brassText" />
        <Text variant="button">Tap tempo</Text>
        <Text variant="bodySmall" color="muted">
          Tap here on every beat
        </Text>
      </Touchable>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  tapPad: {
    alignItems: "center",
    gap: spacing.xxs,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.brassBorder,
    backgroundColor: colors.brassTint,
  },
}));
