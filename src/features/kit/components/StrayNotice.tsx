import { useEffect, useState } from "react";

import { Icon, Sheet, Text, Touchable } from "@/components/ui";
import { DRUM_VOICES, type DrumVoice } from "@/domain/lesson/voices";
import { sumBy } from "@/domain/math/sum";
import { assignNote, getKitId } from "@/domain/midi/mapping";
import type { KitIdentity } from "@/domain/midi/types";
import { formatCount } from "@/domain/text/formatCount";
import { useServices } from "@/services/ServicesContext";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import { useKitMapping } from "../hooks/useKitMapping";
import { useConnectedSource } from "../hooks/useKitState";
import { SaveFailureNotice } from "./SaveFailureNotice";
import { VoicePicker } from "./VoicePicker";

type StrayNoticeProps = {
  /** Called when the assignment sheet opens. */
  onOpen?: () => void;
  /** Shortens the notice to fit between the buttons of a header. */
  isCompact?: boolean;
};

/** Counts unmapped notes while it is mounted, and assigns the latest one. Empty without any. */
export function StrayNotice(props: StrayNoticeProps) {
  const source = useConnectedSource();
  return source && <KitStrayNotice key={getKitId(source)} source={source} {...props} />;
}

type StrayCount = { note: number; hitCount: number };

/** Counts one more hit of `note`, and moves it to the front. */
function countStray(strays: StrayCount[], note: number): StrayCount[] {
  const hitCount = (strays.find((stray) => stray.note === note)?.hitCount ?? 0) + 1;
  return [{ note, hitCount }, ...strays.filter((stray) => stray.note !== note)];
}

function KitStrayNotice({ source, onOpen, isCompact }: StrayNoticeProps & { source: KitIdentity }) {
  const styles = useStyles();
  const { kit } = useServices();
  const { mapping, saveMapping } = useKitMapping(source);
  const [strays, setStrays] = useState<StrayCount[]>([]);
  const [sheetNote, setSheetNote] = useState<number | null>(null);

  useEffect(
    () =>
      kit.subscribeToNotes(({ note, hit }) => {
        if (!hit) setStrays((current) => countStray(current, note));
      }),
    [kit],
  );

  const unassigned = strays.filter(({ note }) => mapping.noteMap[note] === undefined);
  const hitCount = sumBy(unassigned, (stray) => stray.hitCount);
  const [latest] = unassigned;

  function openSheet(note: number) {
    onOpen?.();
    setSheetNote(note);
  }

  function assignVoice(note: number, voice: DrumVoice) {
    saveMapping(assignNote(mapping, note, voice));
    setSheetNote(null);
  }

  return (
    <>
      <SaveFailureNotice />
      {latest && (
        <Touchable
          onPress={() => openSheet(latest.note)}
          style={[styles.notice, isCompact && styles.compact]}
        >
          {!isCompact && <Icon name="help-circle" color="brassText" />}
          <Text variant="bodySmall" style={styles.message}>
            {formatCount(hitCount, "stray hit")}
            {!isCompact && " from an unknown pad"}
          </Text>
          <Text variant="label" color="brassText">
            Assign
          </Text>
        </Touchable>
      )}
      {sheetNote !== null && (
        <Sheet isVisible title="Which drum was that?" onClose={() => setSheetNote(null)}>
          <Text color="muted">
            {source.name} sent note {sheetNote}. Pick its drum and it counts from the next hit.
          </Text>
          <VoicePicker voices={DRUM_VOICES} onPick={(voice) => assignVoice(sheetNote, voice)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.brassTint,
  },
  compact: { minHeight: sizes.header + spacing.xxs, marginTop: 0, paddingVertical: 0 },
  message: { flexGrow: 1, flexShrink: 1 },
}));
