import { StyleSheet } from "react-native";

import { Chip, Column, IconBadge, Row, Text } from "@/components/ui";
import { getKitId } from "@/domain/midi/mapping";
import type { KitIdentity } from "@/domain/midi/types";

import { useKitMapping } from "../hooks/useKitMapping";
import { useIsConnected } from "../hooks/useKitState";
import { describeKit, TRANSPORTS } from "../kitText";

/** A kit's name, transport, layout and connection status. */
export function KitSummary({ kit }: { kit: KitIdentity }) {
  const { mapping, hasProfile } = useKitMapping(kit);
  const isConnected = useIsConnected(getKitId(kit));
  return (
    <Row gap="sm" isWrapping>
      <Row gap="md" style={styles.identity}>
        <IconBadge icon={TRANSPORTS[kit.transport].icon} />
        <Column flex={1}>
          <Text variant="rowTitle" numberOfLines={2}>
            {kit.name}
          </Text>
          <Text variant="caption" color="muted">
            {describeKit(kit.transport, hasProfile ? mapping.presetId : null)}
          </Text>
        </Column>
      </Row>
      {isConnected && <Chip label="Connected" dotColor="perfect" />}
    </Row>
  );
}

// No `flexShrink`: Yoga would then ignore `flexBasis`, and never wrap the chip.
const styles = StyleSheet.create({ identity: { flexGrow: 1, flexBasis: 180 } });
