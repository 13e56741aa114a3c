import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Column, Row, Sheet, Text, useVoiceOverAnnouncement } from "@/components/ui";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import {
  CHECK_ORDER,
  type DrumCheckState,
  getNextVoice,
  selectVoice,
} from "@/domain/midi/drumCheck";
import { addSubstitute, isVoicePlayable } from "@/domain/midi/mapping";
import { PRESETS } from "@/domain/midi/presets";
import type { KitIdentity } from "@/domain/midi/types";
import { spacing, useWindowLayout } from "@/theme";

import { DRUM_PROMPTS } from "../drumPrompts";
import { useDrumCheck } from "../hooks/useDrumCheck";
import type { KitPiece } from "../kitPieces";
import { KitDrawing } from "./KitDrawing";
import { KitSummary } from "./KitSummary";
import { LinkNotice } from "./LinkNotice";
import { SaveFailureNotice } from "./SaveFailureNotice";
import { SetupFrame } from "./SetupFrame";
import { StrokeFeedback } from "./StrokeFeedback";
import { SubstitutePicker } from "./SubstitutePicker";

/** In a shorter window the kit's summary would push the drawing out of view. */
const MIN_HEIGHT_FOR_SUMMARY = 700;

export function DrumCheckStep({ kit, onDone }: { kit: KitIdentity; onDone: () => void }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { height, isLandscape, isTablet } = useWindowLayout();
  const [state, setState] = useDrumCheck(kit);
  const [missingVoice, setMissingVoice] = useState<DrumVoice | null>(null);
  const { check, mapping } = state;
  const nextVoice = getNextVoice(state);

  function advanceCheck() {
    if (nextVoice) setState({ mapping, check: selectVoice(check, nextVoice) });
    else onDone();
  }

  function pickSubstitute(voice: DrumVoice, substitute: DrumVoice) {
    const next = {
      check: selectVoice(check, voice),
      mapping: addSubstitute(mapping, voice, substitute),
    };
    setState({ ...next, check: selectVoice(next.check, getNextVoice(next) ?? voice) });
    setMissingVoice(null);
  }

  /** Each further tap on a piece selects its next voice, such as the snare's rimshot. */
  function selectPiece({ voices }: KitPiece) {
    const voice = voices[voices.indexOf(check.voice) + 1] ?? voices[0];
    setState({ mapping, check: selectVoice(check, voice) });
  }

  const drawing = (
    <KitDrawing
      highlightedVoice={check.voice}
      checkedVoices={check.checkedVoices}
      onSelectPiece={selectPiece}
    />
  );
  const prompt = <DrumPrompt voice={check.voice} />;
  const feedback = <StrokeFeedback state={state} onChange={setState} />;

  return (
    <SetupFrame
      stepIndex={1}
      actions={[
        {
          label: "I don’t have it",
          variant: "secondary",
          onPress: () => setMissingVoice(check.voice),
        },
        {
          label: nextVoice ? "Next drum" : "Finish",
          isDisabled: !isVoicePlayable(mapping, check.voice),
          onPress: advanceCheck,
        },
      ]}
    >
      {height >= MIN_HEIGHT_FOR_SUMMARY && (
        <Card style={styles.summary}>
          <KitSummary kit={kit} />
        </Card>
      )}
      <LinkNotice />
      <SaveFailureNotice />
      <Card style={isTablet && styles.tabletCard}>
        {isLandscape ? (
          <Row gap="lg">
            <View style={styles.wideDrawing}>{drawing}</View>
            <Column flex={1} gap="lg">
              {prompt}
              {feedback}
            </Column>
          </Row>
        ) : (
          <>
            {prompt}
            {drawing}
            {feedback}
          </>
        )}
      </Card>
      <Row justify="center" isWrapping style={styles.hints}>
        <Text variant="bodySmall" color="muted" align="center" style={styles.hint}>
          {getHint(state)}
        </Text>
        <Button label="Skip ahead" variant="text" trailingIcon="arrow-forward" onPress={onDone} />
      </Row>
      {missingVoice && (
        <Sheet isVisible title="What will you play instead?" onClose={() => setMissingVoice(null)}>
          <Text color="muted">
            Where a lesson writes {VOICE_LABELS[missingVoice]}, the drum you pick here counts.
          </Text>
          <SubstitutePicker
            voice={missingVoice}
            mapping={mapping}
            onPick={(substitute) => pickSubstitute(missingVoice, substitute)}
          />
        </Sheet>
      )}
    </SetupFrame>
  );
}

function getHint(state: DrumCheckState): string {
  const { check, mapping } = state;
  const nextVoice = getNextVoice(state);
  if (nextVoice && check.checkedVoices.includes(check.voice)) {
    return `${DRUM_PROMPTS[nextVoice].title} to move on, or tap any drum in the picture to redo it.`;
  }
  if (check.checkedVoices.length === 0 && mapping.presetId !== "generalMidi") {
    return `Stickwise knows the ${PRESETS[mapping.presetId].label} layout, so this check is optional.`;
  }
  return "Tap any drum in the picture to redo it.";
}

function DrumPrompt({ voice }: { voice: DrumVoice }) {
  const { isTablet } = useWindowLayout();
  const { title, hint } = DRUM_PROMPTS[voice];
  useVoiceOverAnnouncement(`${title}. ${hint}`);
  return (
    <Column gap="xxs" aria-live="polite">
      <Text variant="overline" color="muted" align="center">
        Drum {CHECK_ORDER.indexOf(voice) + 1} of {CHECK_ORDER.length}
      </Text>
      <Text
        variant={isTablet ? "displayLarge" : "titleLarge"}
        weight="extrabold"
        role="heading"
        align="center"
      >
        {title}
      </Text>
      <Text variant={isTablet ? "bodyLarge" : "bodySmall"} color="muted" align="center">
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
  tabletCard: { padding: spacing.xxl, gap: spacing.xl },
  hints: { columnGap: spacing.lg, paddingHorizontal: spacing.lg },
  hint: { flexShrink: 1 },
  wideDrawing: { flex: 1.1 },
});
