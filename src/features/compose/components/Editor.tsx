import { useMemo, useState } from "react";

import { convertToLesson, convertToPattern } from "@/domain/composition/conversion";
import { getBarsPerPage, type PageStepCount } from "@/domain/composition/grid";
import { useStackNavigation } from "@/routes";
import {
  saveDraft,
  selectDraft,
  selectDraftContent,
  selectHasUnsavedChanges,
  selectOpenComposition,
} from "@/store/editorSlice";
import { useAppSelector } from "@/store/hooks";

import { GridPage } from "../grid/GridPage";
import { useBarSelection } from "../hooks/useBarSelection";
import { useCellEditing } from "../hooks/useCellEditing";
import { useLimitedSave } from "../hooks/useLimitedSave";
import { useLoopPlayback } from "../hooks/useLoopPlayback";
import { BarSheet } from "./BarSheet";
import { BarToolbar } from "./BarToolbar";
import { EditorHeader } from "./EditorHeader";
import { EditorLayout, useIsCompact } from "./EditorLayout";
import { EditorNotice } from "./EditorNotice";
import { EditorStaff } from "./EditorStaff";
import { EmptyGridHint } from "./EmptyGridHint";
import { FormatSheet } from "./FormatSheet";
import { NewGrooveSheet } from "./NewGrooveSheet";
import { NothingToPractiseSheet } from "./NothingToPractiseSheet";
import { SaveSheet } from "./SaveSheet";
import { SettingChips } from "./SettingChips";
import { TempoSheet } from "./TempoSheet";
import { Transport } from "./Transport";
import { VoiceSheet } from "./VoiceSheet";

type SheetName = "tempo" | "format" | "bar" | "newGroove" | "save" | "nothingToPractise";

type EditorProps = {
  pageStepCount: PageStepCount;
  onPageStepCountChange: (pageStepCount: PageStepCount) => void;
};

export function Editor({ pageStepCount, onPageStepCountChange }: EditorProps) {
  const navigation = useStackNavigation();
  const isCompact = useIsCompact();
  const draft = useAppSelector(selectDraft);
  const content = useAppSelector(selectDraftContent);
  const isNew = useAppSelector((state) => selectOpenComposition(state) === undefined);
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setSheetName(null);

  const pattern = useMemo(() => convertToPattern(content), [content]);
  const playback = useLoopPlayback(pattern);
  const { selectedBar, pageBars, scrollRequest, selectBar, selectBarOnPage, showBar } =
    useBarSelection(content.bars, getBarsPerPage(content, pageStepCount));
  const editing = useCellEditing(selectBar);
  const save = useLimitedSave();
  const hasNotes = content.cells.length > 0;

  function requestSave() {
    if (isNew) setSheetName("save");
    else void save.run(saveDraft(content.name));
  }

  function startPractice() {
    if (draft && hasNotes)
      navigation.navigate("Player", { lesson: convertToLesson(draft.id, content) });
    else setSheetName("nothingToPractise");
  }

  function retryAudio() {
    void editing.startAudio();
    if (playback.hasAudioFailed) playback.startLoop();
  }

  return (
    <>
      <EditorLayout
        pageStepCount={pageStepCount}
        header={
          <EditorHeader isCompact={isCompact} onNewGroove={() => setSheetName("newGroove")} />
        }
        settings={
          <SettingChips
            content={content}
            pageStepCount={pageStepCount}
            onOpenTempo={() => setSheetName("tempo")}
            onOpenFormat={() => setSheetName("format")}
          />
        }
        staff={
          hasNotes ? (
            <EditorStaff
              pattern={pattern}
              currentBar={playback.playingBar ?? selectedBar}
              playheadTick={playback.playheadTick}
            />
          ) : (
            <EmptyGridHint isCompact={isCompact} onShowStarters={() => setSheetName("newGroove")} />
          )
        }
        toolbar={
          <BarToolbar
            barCount={content.bars}
            selectedBar={selectedBar}
            pageBars={pageBars}
            playingBar={playback.playingBar}
            onShowBar={showBar}
            onOpenBarActions={() => setSheetName("bar")}
          />
        }
        grid={
          <GridPage
            content={content}
            bars={pageBars}
            scrollRequest={scrollRequest}
            onScrolledToBar={selectBarOnPage}
            playheadTick={playback.playheadTick}
            actions={editing.actions}
          />
        }
        notice={
          <EditorNotice
            hasSaveFailed={save.hasFailed}
            hasAudioFailed={
              playback.hasAudioFailed || (editing.hasAudioFailed && !playback.isPlaying)
            }
            onRetryAudio={retryAudio}
          />
        }
        transport={
          <Transport
            isCompact={isCompact}
            isPlaying={playback.isPlaying}
            isSaved={!isNew && !hasUnsavedChanges}
            onTogglePlayback={playback.isPlaying ? playback.stopLoop : playback.startLoop}
            onSave={requestSave}
            onPractise={startPractice}
          />
        }
      />
      {sheetName === "tempo" && <TempoSheet onClose={closeSheet} />}
      {sheetName === "format" && (
        <FormatSheet
          pageStepCount={pageStepCount}
          onPageStepCountChange={onPageStepCountChange}
          onClose={closeSheet}
        />
      )}
      {sheetName === "bar" && (
        <BarSheet bar={selectedBar} onShowBar={showBar} onClose={closeSheet} />
      )}
      {sheetName === "newGroove" && <NewGrooveSheet onOpened={closeSheet} onClose={closeSheet} />}
      {sheetName === "save" && (
        <SaveSheet
          initialName={content.name}
          onSubmit={(name) => save.run(saveDraft(name))}
          onClose={closeSheet}
        />
      )}
      {sheetName === "nothingToPractise" && <NothingToPractiseSheet onClose={closeSheet} />}
      {editing.pickerPosition && (
        <VoiceSheet
          position={editing.pickerPosition}
          actions={editing.actions}
          onClose={editing.closeVoicePicker}
        />
      )}
    </>
  );
}
