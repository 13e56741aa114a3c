import { type ReactNode, useState } from "react";

import {
  Button,
  Column,
  Confirmation,
  IconButton,
  Row,
  SegmentedControl,
  Sheet,
  Text,
} from "@/components/ui";
import { changeFormat } from "@/domain/composition/edits";
import {
  getBarsPerPage,
  type GridFormat,
  isResolutionAvailable,
  MAX_BAR_COUNT,
  PAGE_STEP_COUNTS,
  type PageStepCount,
} from "@/domain/composition/grid";
import { RESOLUTIONS } from "@/domain/composition/types";
import { TIME_SIGNATURES } from "@/domain/lesson/meter";
import { formatCount } from "@/domain/text/formatCount";
import { editDraft, selectDraftContent } from "@/store/editorSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { RESOLUTION_LABELS } from "../labels";

type FormatSheetProps = {
  pageStepCount: PageStepCount;
  onPageStepCountChange: (pageStepCount: PageStepCount) => void;
  onClose: () => void;
};

function describeRemoval({ bars, timeSig }: Partial<GridFormat>): string {
  if (bars !== undefined) return `Bar ${bars + 1} isn’t empty, and its notes go with it.`;
  return `Not every note has a place ${timeSig ? `in ${timeSig}` : "on that grid"}. The others stay where they are.`;
}

export function FormatSheet({ pageStepCount, onPageStepCountChange, onClose }: FormatSheetProps) {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectDraftContent);
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<Partial<GridFormat> | null>(null);
  const { timeSig, resolution, bars } = content;

  function countRemovedNotes(changes: Partial<GridFormat>): number {
    return content.cells.length - changeFormat(content, changes).cells.length;
  }

  function applyChanges(changes: Partial<GridFormat>) {
    dispatch(editDraft((current) => changeFormat(current, changes)));
    setUnconfirmedChanges(null);
  }

  function requestChanges(changes: Partial<GridFormat>) {
    if (countRemovedNotes(changes) > 0) setUnconfirmedChanges(changes);
    else applyChanges(changes);
  }

  if (unconfirmedChanges) {
    const removal = `Remove ${formatCount(countRemovedNotes(unconfirmedChanges), "note")}`;
    const cancelChanges = () => setUnconfirmedChanges(null);
    return (
      <Sheet isVisible title={`${removal}?`} onClose={cancelChanges}>
        <Confirmation
          message={describeRemoval(unconfirmedChanges)}
          confirmLabel={removal}
          isDestructive
          onConfirm={() => applyChanges(unconfirmedChanges)}
          onCancel={cancelChanges}
        />
      </Sheet>
    );
  }

  const hasTriplets = isResolutionAvailable({ timeSig, resolution: "triplet" });
  const barsPerPage = getBarsPerPage(content, pageStepCount);
  return (
    <Sheet
      isVisible
      title="Grid"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Setting title="Time signature">
        <SegmentedControl
          label="Time signature"
          options={TIME_SIGNATURES.map((value) => ({ value, label: value }))}
          value={timeSig}
          onChange={(value) => requestChanges({ timeSig: value })}
        />
      </Setting>
      <Setting
        title="Note value"
        hint={
          hasTriplets ? undefined : "6/8 has no triplets: each beat already divides into three."
        }
      >
        <SegmentedControl
          label="Note value"
          options={RESOLUTIONS.map((value) => ({
            value,
            label: RESOLUTION_LABELS[value],
            isDisabled: !isResolutionAvailable({ timeSig, resolution: value }),
          }))}
          value={resolution}
          onChange={(value) => requestChanges({ resolution: value })}
        />
      </Setting>
      <Setting title="Length">
        <Row justify="space-between">
          <IconButton
            icon="remove"
            label="One bar fewer"
            isDisabled={bars === 1}
            onPress={() => requestChanges({ bars: bars - 1 })}
          />
          <Text variant="titleSmall" aria-live="polite">
            {formatCount(bars, "bar")}
          </Text>
          <IconButton
            icon="add"
            label="One bar more"
            isDisabled={bars === MAX_BAR_COUNT}
            onPress={() => requestChanges({ bars: bars + 1 })}
          />
        </Row>
      </Setting>
      <Setting
        title="Page size"
        hint={`A page of this grid holds ${formatCount(barsPerPage, "bar")}.`}
      >
        <SegmentedControl
          label="Page size"
          options={PAGE_STEP_COUNTS.map((value) => ({ value, label: `${value} steps` }))}
          value={pageStepCount}
          onChange={onPageStepCountChange}
        />
      </Setting>
    </Sheet>
  );
}

function Setting({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="overline" color="muted">
        {title}
      </Text>
      {children}
      {hint !== undefined && (
        <Text variant="bodySmall" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
