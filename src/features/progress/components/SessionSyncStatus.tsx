import { Icon, Notice, Row, Text } from "@/components/ui";
import type { StoredSession } from "@/database/history";
import { describeRefusal } from "@/domain/account/refusal";
import { selectUser } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";

/** Renders nothing for a guest, whose sessions do not sync. */
export function SessionSyncStatus({ isQueued, refusal }: Omit<StoredSession, "session">) {
  const user = useAppSelector(selectUser);
  if (!user) return null;
  if (refusal)
    return <Notice tone="danger" title="Not synced" message={describeRefusal(refusal)} />;
  const color = isQueued ? "brassText" : "perfect";
  return (
    <Row gap="xs">
      <Icon
        name={isQueued ? "cloud-upload-outline" : "cloud-done-outline"}
        size={15}
        color={color}
      />
      <Text variant="caption" weight="semibold" color={color}>
        {isQueued ? "Pending" : "Synced"}
      </Text>
    </Row>
  );
}
