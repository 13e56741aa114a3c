import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui";
import { useActiveInput } from "@/features/kit";
import { useStackNavigation } from "@/routes";

/** Names the kit or the pads briefly enough to leave room for the title, and opens Kit Connect. */
export function InputChip() {
  const navigation = useStackNavigation();
  const { kind, name } = useActiveInput();
  return (
    <View style={styles.frame}>
      <Chip
        label={kind === "kit" ? name : "Pads"}
        accessibilityLabel={kind === "kit" ? `${name} connected` : "Pads. Connect a kit"}
        dotColor={kind === "kit" ? "perfect" : "early"}
        onPress={() => navigation.navigate("KitConnect")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { maxWidth: "32%" } });
