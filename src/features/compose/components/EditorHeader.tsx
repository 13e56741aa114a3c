import { Column, IconButton, Row, Text } from "@/components/ui";
import { getTitle } from "@/domain/composition/name";
import { useStackNavigation } from "@/routes";
import { selectLosingVersions } from "@/store/compositionsSlice";
import {
  selectDraftContent,
  selectHasUnsavedChanges,
  selectOpenComposition,
} from "@/store/editorSlice";
import { useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/store";
import type { ColorName } from "@/theme";

const STATUS_LINES = {
  blank: { text: "Write your own pattern", color: "muted" },
  unsaved: { text: "Draft, not saved yet", color: "brassText" },
  changed: { text: "Unsaved changes", color: "brassText" },
  conflict: { text: "Two versions: see My Grooves", color: "brassText" },
  synced: { text: "Saved to your account", color: "muted" },
  pending: { text: "Saved, waiting to sync", color: "muted" },
  refused: { text: "Only on this device", color: "missed" },
} satisfies Record<string, { text: string; color: ColorName }>;

function selectStatus(state: RootState): keyof typeof STATUS_LINES {
  const saved = selectOpenComposition(state);
  if (selectHasUnsavedChanges(state)) return saved ? "changed" : "unsaved";
  if (!saved) return "blank";
  return selectLosingVersions(state).some(({ id }) => id === saved.id)
    ? "conflict"
    : saved.syncState;
}

type EditorHeaderProps = { isCompact: boolean; onNewGroove: () => void };

export function EditorHeader({ isCompact, onNewGroove }: EditorHeaderProps) {
  const navigation = useStackNavigation();
  const title = useAppSelector((state) => getTitle(selectDraftContent(state)));
  const status = STATUS_LINES[useAppSelector(selectStatus)];
  return (
    <Row gap="sm">
      <Column flex={1}>
        <Text
          variant={isCompact ? "titleSmall" : "titleLarge"}
          weight="extrabold"
          role="heading"
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text
          variant={isCompact ? "caption" : "bodySmall"}
          color={status.color}
          aria-live="polite"
          numberOfLines={1}
        >
          {status.text}
        </Text>
      </Column>
      <IconButton icon="add" label="New groove" onPress={onNewGroove} />
      <IconButton
        icon="albums-outline"
        label="My Grooves"
        onPress={() => navigation.navigate("MyGrooves")}
      />
    </Row>
  );
}
