import { Column, Text } from "@/components/ui";
import { DRUM_VOICES, type DrumVoice } from "@/domain/lesson/voices";
import { listNotes } from "@/domain/midi/mapping";
import type { KitMapping } from "@/domain/midi/types";

import { DRUM_PROMPTS } from "../drumPrompts";
import { VoicePicker } from "./VoicePicker";

type SubstitutePickerProps = {
  /** The voice that the kit lacks. */
  voice: DrumVoice;
  mapping: KitMapping;
  onPick: (substitute: DrumVoice) => void;
};

/** Offers only the voices that the kit has, the usual choices first. */
export function SubstitutePicker({ voice, mapping, onPick }: SubstitutePickerProps) {
  const isOnKit = (other: DrumVoice) =>
    other !== voice && !mapping.substitutes[other] && listNotes(mapping, other).length > 0;
  const usualVoices = DRUM_PROMPTS[voice].usualSubstitutes.filter(isOnKit);
  const otherVoices = DRUM_VOICES.filter((other) => isOnKit(other) && !usualVoices.includes(other));
  const groups = [
    { title: "Suggested", voices: usualVoices },
    { title: "Other drums", voices: otherVoices },
  ];
  return groups
    .filter(({ voices }) => voices.length > 0)
    .map(({ title, voices }) => (
      <Column key={title} gap="sm">
        <Text variant="overline" color="muted">
          {title}
        </Text>
        <VoicePicker voices={voices} onPick={onPick} />
      </Column>
    ));
}
