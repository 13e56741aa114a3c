import type { ReactNode } from "react";

import { Button } from "./Button";
import { Column } from "./Layout";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type ConfirmationProps = {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** A question with two buttons, as one step of an open `Sheet`. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps) {
  return (
    <Column gap="lg">
      <Text variant="bodyLarge" color="muted">
        {message}
      </Text>
      {children}
      {error !== undefined && <Notice tone="danger" message={error} />}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </Column>
    </Column>
  );
}

export function ConfirmationSheet({
  isVisible,
  title,
  ...props
}: ConfirmationProps & { isVisible: boolean; title: string }) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={props.onCancel}>
      <Confirmation {...props} />
    </Sheet>
  );
}
