import { Text } from "@/components/ui";
import type { ProfileUpdate } from "@/domain/account/types";
import { useAppSelector } from "@/store/hooks";
import { selectSyncState } from "@/store/syncSlice";

/** Renders only while the server's refusal of a change to `field` stands. */
export function ProfileFieldRefusal({ field }: { field: keyof ProfileUpdate }) {
  const isRefused = useAppSelector((state) =>
    selectSyncState(state).refusedProfileFields.includes(field),
  );
  if (!isRefused) return null;
  return (
    <Text variant="bodySmall" color="missed" role="alert">
      Your account couldn’t accept your last change. Try another value.
    </Text>
  );
}
