import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ListItem, Notice, useAsyncAction } from "@/components/ui";
import { shareAccountData } from "@/store/accountManagement";
import { useAppDispatch } from "@/store/hooks";
import { spacing, useTheme } from "@/theme";

import { describeFailure } from "../failureText";

export function DownloadDataItem() {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const download = useAsyncAction(() => dispatch(shareAccountData()));
  return (
    <>
      <ListItem
        icon="download-outline"
        title="Download my data"
        subtitle={download.isPending ? "Preparing your file…" : "Your whole account in one file"}
        trailing={
          download.isPending ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined
        }
        onPress={download.run}
      />
      {download.hasFailed && (
        <View style={styles.failure}>
          <Notice tone="danger" message={describeFailure(download.error)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
