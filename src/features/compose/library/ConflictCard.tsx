import { useState } from "react";

import {
  Button,
  Card,
  ConfirmationSheet,
  IconBadge,
  Row,
  Text,
  useAsyncAction,
} from "@/components/ui";
import type { LosingVersion } from "@/database/losingVersions";
import { discardLosingVersion } from "@/store/compositionEdits";
import { selectCompositions } from "@/store/compositionsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { createStylesHook } from "@/theme";

import { GroovePreview } from "../components/GroovePreview";
import { WRITE_FAILURE_MESSAGE } from "../labels";
import { GrooveHeading } from "./GrooveHeading";

/** Offers a version that lost a conflict as a copy. */
export function ConflictCard({ version, onKeep }: { version: LosingVersion; onKeep: () => void }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isDeleted = !useAppSelector(selectCompositions).some(({ id }) => id === version.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(() => dispatch(discardLosingVersion(version)));
  const title = `Another version of “${version.name}”`;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconBadge icon="documents-outline" tone="warning" />
        <GrooveHeading title={title} content={version} />
      </Row>
      <Text variant="bodySmall">
        {isDeleted
          ? "This groove was edited on one device and deleted on another. Here is the edit."
          : "This groove was changed on two devices. The newer change was kept, and here is the other."}
      </Text>
      <GroovePreview content={version} />
      <Row gap="sm" isWrapping>
        <Button
          label="Discard"
          variant="secondary"
          size="medium"
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <Button label="Keep as a copy" size="medium" onPress={onKeep} style={styles.button} />
      </Row>
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Discard this version?"
        message="You won’t be able to get it back."
        confirmLabel="Discard version"
        isDestructive
        isLoading={discard.isPending}
        error={discard.hasFailed ? WRITE_FAILURE_MESSAGE : undefined}
        onConfirm={discard.run}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexGrow: 1, justifyContent: "space-between", borderColor: colors.brass },
  button: { flexGrow: 1 },
}));
