import { useState } from "react";

import { Column, Icon, Text, Touchable } from "@/components/ui";
import type { User } from "@/domain/account/types";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import { DisplayNameSheet } from "./DisplayNameSheet";
import { ProfileFieldRefusal } from "./ProfileFieldRefusal";

export function ProfileItem({ user }: { user: User }) {
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const title = user.displayName || "Add your name";
  const [initial] = (user.displayName || user.email).toUpperCase();
  return (
    <>
      <Touchable
        feedback="highlight"
        aria-label={`${title}, ${user.email}`}
        accessibilityHint="Changes your display name"
        onPress={() => setIsEditing(true)}
        style={styles.item}
      >
        <Column align="center" justify="center" style={styles.avatar}>
          <Text variant="title" color="onPrimary">
            {initial}
          </Text>
        </Column>
        <Column flex={1}>
          <Text variant="titleSmall">{title}</Text>
          <Text variant="bodySmall" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
          <ProfileFieldRefusal field="displayName" />
        </Column>
        <Icon name="create-outline" color="muted" />
      </Touchable>
      {isEditing && (
        <DisplayNameSheet initialName={user.displayName} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
  avatar: {
    width: sizes.largeControl,
    height: sizes.largeControl,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
