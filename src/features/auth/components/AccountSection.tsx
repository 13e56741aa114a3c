import { StyleSheet } from "react-native";

import { Button, Column, ListItem, ListSection } from "@/components/ui";
import { useStackNavigation } from "@/routes";
import { selectIsSessionExpired, selectUser } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { spacing } from "@/theme";

import { DeleteAccountItem } from "./DeleteAccountItem";
import { DownloadDataItem } from "./DownloadDataItem";
import { ProfileItem } from "./ProfileItem";
import { SignOutItem } from "./SignOutItem";
import { SyncStatusItem } from "./SyncStatusItem";

export function AccountSection() {
  const navigation = useStackNavigation();
  const user = useAppSelector(selectUser);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  if (!user) {
    return (
      <ListSection title="Account">
        <Column>
          <ListItem
            icon="person-outline"
            title="Playing as a guest"
            subtitle="Your progress is only on this device. Sign in to back it up and to compose."
          />
          <Button
            label="Sign in"
            size="medium"
            onPress={() => navigation.navigate("SignIn")}
            style={styles.signInButton}
          />
        </Column>
      </ListSection>
    );
  }
  if (isSessionExpired) {
    return (
      <ListSection title="Account">
        <ProfileItem user={user} />
        <ListItem
          icon="key-outline"
          tone="warning"
          title="Sign in again"
          subtitle="Sync is paused. Your practice is safe on this device."
          onPress={() => navigation.navigate("SignIn", { reason: "expired" })}
        />
        <SignOutItem email={user.email} />
      </ListSection>
    );
  }
  return (
    <ListSection title="Account">
      <ProfileItem user={user} />
      <SyncStatusItem />
      <DownloadDataItem />
      <SignOutItem email={user.email} />
      <DeleteAccountItem email={user.email} />
    </ListSection>
  );
}

const styles = StyleSheet.create({ signInButton: { margin: spacing.lg, marginTop: 0 } });
