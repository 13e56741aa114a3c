import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, ConfirmationSheet, EmptyState, Header, Row, Screen } from "@/components/ui";
import { createPresetMapping, PRESETS } from "@/domain/midi/presets";
import type { KitProfile } from "@/domain/midi/types";
import { type ScreenProps, useStackNavigation } from "@/routes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { forgetKit, saveKitMapping, selectKitProfiles } from "@/store/kitSlice";

import { KitDrawing } from "../components/KitDrawing";
import { KitSummary } from "../components/KitSummary";
import { SaveFailureNotice } from "../components/SaveFailureNotice";

export function SavedKitsScreen({ navigation }: ScreenProps<"SavedKits">) {
  const profiles = useAppSelector(selectKitProfiles);
  const openKitConnect = () => navigation.navigate("KitConnect", undefined, { pop: true });
  return (
    <Screen width="reading" header={<Header title="Saved kits" onBack={navigation.goBack} />}>
      <SaveFailureNotice />
      {profiles.map((profile) => (
        <SavedKitCard key={profile.id} profile={profile} />
      ))}
      {profiles.length > 0 ? (
        <Button label="Connect another kit" variant="text" icon="add" onPress={openKitConnect} />
      ) : (
        <EmptyState
          title="No saved kits yet"
          message="Connect a kit once and Stickwise remembers its drums and its calibration."
          illustration={
            <View style={styles.drawing}>
              <KitDrawing />
            </View>
          }
        >
          <Button label="Connect a kit" onPress={openKitConnect} />
        </EmptyState>
      )}
    </Screen>
  );
}

function SavedKitCard({ profile }: { profile: KitProfile }) {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const [pendingAction, setPendingAction] = useState<"reset" | "forget" | null>(null);
  const closeSheet = () => setPendingAction(null);
  const actions = [
    { label: "Edit", onPress: () => navigation.navigate("KitEditor", { kitId: profile.id }) },
    { label: "Reset", onPress: () => setPendingAction("reset") },
    { label: "Forget", onPress: () => setPendingAction("forget") },
  ];

  function resetMapping() {
    void dispatch(saveKitMapping(profile, createPresetMapping(profile.name, profile.presetId)));
    closeSheet();
  }

  return (
    <Card>
      <KitSummary kit={profile} />
      <Row gap="sm" isWrapping>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="secondary"
            size="medium"
            accessibilityLabel={`${action.label} ${profile.name}`}
            style={styles.action}
            {...action}
          />
        ))}
      </Row>
      <ConfirmationSheet
        isVisible={pendingAction === "reset"}
        title={`Reset ${profile.name}?`}
        message={`Every pad and substitute goes back to the standard ${PRESETS[profile.presetId].label} layout. Its calibration is kept.`}
        confirmLabel="Reset kit"
        onConfirm={resetMapping}
        onCancel={closeSheet}
      />
      <ConfirmationSheet
        isVisible={pendingAction === "forget"}
        title={`Forget ${profile.name}?`}
        message="Its pads and calibration are removed, and it stops connecting by itself. Your progress is kept."
        confirmLabel="Forget kit"
        isDestructive
        onConfirm={() => void dispatch(forgetKit(profile.id))}
        onCancel={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { width: 220, alignSelf: "center" },
  action: { flexGrow: 1 },
});
