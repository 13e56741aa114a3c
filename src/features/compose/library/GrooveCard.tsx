import { StyleSheet } from "react-native";

import {
  Button,
  Card,
  Icon,
  IconButton,
  type IconName,
  Notice,
  Row,
  Stars,
  Text,
} from "@/components/ui";
import type { SavedComposition } from "@/database/compositions";
import { describeRefusal } from "@/domain/account/refusal";
import { getCompositionLessonId } from "@/domain/composition/conversion";
import { formatAccuracy } from "@/domain/grading/labels";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import type { ColorName } from "@/theme";

import { GroovePreview } from "../components/GroovePreview";
import { GrooveHeading } from "./GrooveHeading";

type SyncBadge = { label: string; icon: IconName; color: ColorName };

const SYNC_BADGES: Record<SavedComposition["syncState"], SyncBadge> = {
  synced: { label: "Synced", icon: "cloud-done-outline", color: "perfect" },
  pending: { label: "Pending", icon: "cloud-upload-outline", color: "brassText" },
  refused: { label: "Not synced", icon: "cloud-offline-outline", color: "missed" },
};

type GrooveCardProps = {
  groove: SavedComposition;
  onOpen: () => void;
  onPractise: () => void;
  onShowActions: () => void;
};

export function GrooveCard({ groove, onOpen, onPractise, onShowActions }: GrooveCardProps) {
  const { name } = groove;
  const badge = SYNC_BADGES[groove.syncState];
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap="sm" align="flex-start" style={styles.heading}>
        <GrooveHeading title={name} content={groove} />
        <IconButton icon="ellipsis-horizontal" label={`More for ${name}`} onPress={onShowActions} />
      </Row>
      {groove.syncState === "refused" && (
        <Notice tone="danger" message={describeRefusal(groove.refusal)} />
      )}
      <GroovePreview content={groove} />
      <Row justify="space-between" gap="sm" isWrapping>
        <BestScore compositionId={groove.id} />
        <Row gap="xs">
          <Icon name={badge.icon} size={15} color={badge.color} />
          <Text variant="caption" weight="semibold" color={badge.color}>
            {badge.label}
          </Text>
        </Row>
      </Row>
      <Row gap="sm">
        <Button
          label="Open"
          accessibilityLabel={`Open ${name}`}
          variant="secondary"
          size="medium"
          onPress={onOpen}
          style={styles.button}
        />
        <Button
          label="Practise"
          accessibilityLabel={`Practise ${name}`}
          size="medium"
          onPress={onPractise}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

function BestScore({ compositionId }: { compositionId: string }) {
  const progress = useAppSelector(selectProgressByLesson)[getCompositionLessonId(compositionId)];
  // Slowed and partial runs count as attempts, and leave the best accuracy at 0.
  const bestAccuracy = progress?.bestAccuracy ?? 0;
  return (
    <Row gap="sm">
      <Stars count={progress?.bestStars ?? 0} />
      {bestAccuracy > 0 ? (
        <Text variant="label">Best {formatAccuracy(bestAccuracy)}</Text>
      ) : (
        <Text variant="bodySmall" color="muted">
          No score yet
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two cards in a row have equal heights, with their previews and buttons aligned.
  card: { flexGrow: 1 },
  heading: { flexGrow: 1 },
  button: { flex: 1 },
});
