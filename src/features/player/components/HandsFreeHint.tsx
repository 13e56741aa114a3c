import { Text } from "@/components/ui";

import type { Player } from "../hooks/usePlayer";

export function HandsFreeHint({ player }: { player: Player }) {
  if (!player.hasKit || !player.settings.isHandsFreeOn || player.isRunning) return null;
  return (
    <Text variant="bodySmall" color="muted" align="center">
      or hit the crash twice
    </Text>
  );
}
