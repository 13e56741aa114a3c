import { useState } from "react";

import {
  Button,
  Column,
  EmptyState,
  Header,
  IconButton,
  Notice,
  Screen,
  Sheet,
} from "@/components/ui";
import { convertToLesson } from "@/domain/composition/conversion";
import { createDraft } from "@/domain/composition/draft";
import { getTitle } from "@/domain/composition/name";
import type { Composition } from "@/domain/composition/types";
import type { ScreenProps } from "@/routes";
import { selectUser } from "@/store/accountSlice";
import { duplicateComposition, keepLosingVersion } from "@/store/compositionEdits";
import { selectCompositions, selectLosingVersions } from "@/store/compositionsSlice";
import { selectDraftContent, selectHasUnsavedChanges } from "@/store/editorSlice";
import { useAppSelector } from "@/store/hooks";
import { selectSyncState } from "@/store/syncSlice";

import { GridIllustration } from "../components/GridIllustration";
import { NewGrooveSheet } from "../components/NewGrooveSheet";
import { NothingToPractiseSheet } from "../components/NothingToPractiseSheet";
import { SignInPrompt } from "../components/SignInPrompt";
import { useLimitedSave } from "../hooks/useLimitedSave";
import { useOpenDraft } from "../hooks/useOpenDraft";
import { WRITE_FAILURE_MESSAGE } from "../labels";
import { AllowanceCard } from "../library/AllowanceCard";
import { GrooveActionsSheet } from "../library/GrooveActionsSheet";
import { GrooveList } from "../library/GrooveList";

type OpenSheet =
  { name: "newGroove" | "nothingToPractise" } | { name: "actions"; groove: Composition };

export function MyGroovesScreen({ navigation }: ScreenProps<"MyGrooves">) {
  const user = useAppSelector(selectUser);
  const grooves = useAppSelector(selectCompositions);
  const losingVersions = useAppSelector(selectLosingVersions);
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const draftTitle = getTitle(useAppSelector(selectDraftContent));
  const isFirstSyncRunning = useAppSelector((state) => {
    const { isSyncing, lastOutcome } = selectSyncState(state);
    return isSyncing && lastOutcome === null;
  });
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const copy = useLimitedSave();

  function showEditor() {
    closeSheet();
    navigation.popTo("Tabs", { screen: "Compose" });
  }

  const { requestDraft, discardStep } = useOpenDraft(showEditor);

  function startPractice(groove: Composition) {
    if (groove.cells.length === 0) setSheet({ name: "nothingToPractise" });
    else navigation.navigate("Player", { lesson: convertToLesson(groove.id, groove) });
  }

  if (!user) {
    return (
      <Screen header={<Header title="My Grooves" onBack={navigation.goBack} />}>
        <SignInPrompt reason="grooves" />
      </Screen>
    );
  }

  const entries = [...losingVersions, ...grooves];
  const showNewGrooveSheet = () => setSheet({ name: "newGroove" });
  const summary = (
    <Column gap="md">
      {hasUnsavedChanges && (
        <Notice
          icon="create"
          message={`“${draftTitle}” has unsaved changes.`}
          action={{ label: "Carry on editing", onPress: showEditor }}
        />
      )}
      <AllowanceCard savedCount={grooves.length} />
    </Column>
  );

  return (
    <Screen
      isScrollable={entries.length === 0}
      header={
        <Header
          title="My Grooves"
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="add"
              label="New groove"
              variant="primary"
              onPress={showNewGrooveSheet}
            />
          }
        />
      }
      banner={
        copy.hasFailed && (
          <Notice tone="danger" title="The copy wasn’t saved" message={WRITE_FAILURE_MESSAGE} />
        )
      }
    >
      {entries.length === 0 ? (
        <>
          <EmptyState
            illustration={<GridIllustration />}
            title={isFirstSyncRunning ? "Looking for your grooves…" : "No grooves yet"}
            message="Build a pattern on the grid, hear it, then practise it for a score like any lesson."
          >
            <Button label="Write a groove" onPress={showNewGrooveSheet} />
          </EmptyState>
          {summary}
        </>
      ) : (
        <GrooveList
          entries={entries}
          header={summary}
          onOpen={(groove) => requestDraft(createDraft(groove))}
          onPractise={startPractice}
          onShowActions={(groove) => setSheet({ name: "actions", groove })}
          onKeepVersion={(version) => copy.run(keepLosingVersion(version))}
        />
      )}
      {sheet?.name === "actions" && (
        <GrooveActionsSheet
          groove={sheet.groove}
          onDuplicate={() => copy.run(duplicateComposition(sheet.groove))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "newGroove" && <NewGrooveSheet onOpened={showEditor} onClose={closeSheet} />}
      {sheet?.name === "nothingToPractise" && <NothingToPractiseSheet onClose={closeSheet} />}
      {discardStep && <Sheet {...discardStep} />}
    </Screen>
  );
}
