import { StyleSheet } from "react-native";

import { Card, Column, Text } from "@/components/ui";
import { createPresetMapping } from "@/domain/midi/presets";
import type { KitIdentity } from "@/domain/midi/types";
import { spacing } from "@/theme";

import { useKitMapping } from "../hooks/useKitMapping";
import { BrandList } from "./BrandList";
import { KitSummary } from "./KitSummary";
import { SetupColumns, SetupFrame } from "./SetupFrame";

/** Creates the profile of a kit whose name selects no preset. */
export function BrandStep({ kit }: { kit: KitIdentity }) {
  const { saveMapping } = useKitMapping(kit);
  return (
    <SetupFrame stepIndex={1}>
      <SetupColumns
        first={
          <>
            <Card>
              <KitSummary kit={kit} />
            </Card>
            <Column gap="xs" style={styles.question}>
              <Text variant="titleLarge" role="heading">
                Who makes your kit?
              </Text>
              <Text color="muted">
                Each brand numbers its pads differently. You’ll check every drum next.
              </Text>
            </Column>
          </>
        }
        second={
          <BrandList onPick={(presetId) => saveMapping(createPresetMapping(kit.name, presetId))} />
        }
      />
    </SetupFrame>
  );
}

const styles = StyleSheet.create({ question: { padding: spacing.xs } });
