import Constants from "expo-constants";

import { ListItem, ListSection, Text } from "@/components/ui";
import { useStackNavigation } from "@/routes";

export function AboutSection() {
  const navigation = useStackNavigation();
  return (
    <ListSection title="About">
      <ListItem
        icon="document-text-outline"
        title="Terms of use"
        onPress={() => navigation.navigate("Terms")}
      />
      <ListItem
        icon="shield-checkmark-outline"
        title="Privacy policy"
        onPress={() => navigation.navigate("Privacy")}
      />
      <ListItem
        icon="ribbon-outline"
        title="Licences"
        onPress={() => navigation.navigate("Licences")}
      />
      <ListItem
        icon="information-circle-outline"
        title="Version"
        trailing={<Text color="muted">{Constants.expoConfig?.version}</Text>}
      />
    </ListSection>
  );
}
