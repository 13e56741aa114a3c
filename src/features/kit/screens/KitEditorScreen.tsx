import { useState } from "react";

import {
  AdaptiveColumns,
  Card,
  EmptyState,
  Header,
  ListItem,
  ListSection,
  Screen,
  Sheet,
  Text,
} from "@/components/ui";
import { DRUM_VOICES, type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { isHiHatStroke, isVoicePlayable, listNotes } from "@/domain/midi/mapping";
import { createPresetMapping, PRESETS } from "@/domain/midi/presets";
import type { KitMapping, KitProfile, PresetId } from "@/domain/midi/types";
import { type ScreenProps, useStackNavigation } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { selectKitProfile } from "@/store/kitSlice";

import { BrandList } from "../components/BrandList";
import { KitDrawing } from "../components/KitDrawing";
import { KitSummary } from "../components/KitSummary";
import { SaveFailureNotice } from "../components/SaveFailureNotice";
import { VoiceEditorSheet } from "../components/VoiceEditorSheet";
import { useKitMapping } from "../hooks/useKitMapping";
import { useIsConnected } from "../hooks/useKitState";
import { describeSubstitutes } from "../kitText";

export function KitEditorScreen({ navigation, route }: ScreenProps<"KitEditor">) {
  const profile = useAppSelector((state) => selectKitProfile(state, route.params.kitId));
  return (
    <Screen header={<Header title="Edit kit" onBack={navigation.goBack} />}>
      {profile ? (
        <ProfileEditor profile={profile} />
      ) : (
        <EmptyState
          icon="albums-outline"
          title="This kit was forgotten"
          message="Connect it again to set it up."
        />
      )}
    </Screen>
  );
}

function ProfileEditor({ profile }: { profile: KitProfile }) {
  const navigation = useStackNavigation();
  const { saveMapping } = useKitMapping(profile);
  const isConnected = useIsConnected(profile.id);
  const [editedVoice, setEditedVoice] = useState<DrumVoice | null>(null);
  const [isBrandSheetOpen, setIsBrandSheetOpen] = useState(false);

  function changeBrand(presetId: PresetId) {
    if (presetId !== profile.presetId) saveMapping(createPresetMapping(profile.name, presetId));
    setIsBrandSheetOpen(false);
  }

  const overview = (
    <>
      <SaveFailureNotice />
      <Card>
        <KitSummary kit={profile} />
        <KitDrawing onSelectPiece={({ voices }) => setEditedVoice(voices[0])} />
      </Card>
      <ListSection>
        {isConnected && (
          <ListItem
            icon="checkmark-done"
            title="Check drums"
            subtitle="Set each one by hitting it"
            onPress={() => navigation.push("KitConnect", { step: "drums" })}
          />
        )}
        <ListItem
          icon="pricetag-outline"
          title="Layout"
          subtitle={PRESETS[profile.presetId].label}
          onPress={() => setIsBrandSheetOpen(true)}
        />
      </ListSection>
    </>
  );
  const voiceList = (
    <ListSection>
      {DRUM_VOICES.map((voice) => (
        <ListItem
          key={voice}
          title={VOICE_LABELS[voice]}
          subtitle={describeVoice(profile, voice)}
          tone={isVoicePlayable(profile, voice) ? "info" : "danger"}
          onPress={() => setEditedVoice(voice)}
        />
      ))}
    </ListSection>
  );

  return (
    <>
      <AdaptiveColumns first={overview} second={voiceList} />
      {editedVoice && (
        <VoiceEditorSheet
          voice={editedVoice}
          mapping={profile}
          onChange={saveMapping}
          onClose={() => setEditedVoice(null)}
        />
      )}
      <Sheet
        isVisible={isBrandSheetOpen}
        title="Change the layout"
        onClose={() => setIsBrandSheetOpen(false)}
      >
        <Text color="muted">A new layout replaces the pads and substitutes that you have set.</Text>
        <BrandList onPick={changeBrand} />
      </Sheet>
    </>
  );
}

function describeVoice(mapping: KitMapping, voice: DrumVoice): string {
  if (!isVoicePlayable(mapping, voice)) return "No pad plays this yet";
  const notes = listNotes(mapping, voice);
  const pedalText = mapping.hiHatPedalRange && isHiHatStroke(voice) ? ", by pedal position" : "";
  return (
    describeSubstitutes(mapping, voice) ??
    `${notes.length === 1 ? "Note" : "Notes"} ${notes.join(", ")}${pedalText}`
  );
}
