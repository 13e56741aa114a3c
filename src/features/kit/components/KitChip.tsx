import { Chip } from "@/components/ui";
import { useStackNavigation } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { selectHasChosenPads } from "@/store/kitSlice";

import { useConnectedSource } from "../hooks/useKitState";

/** Shows the input (a kit, the pads or none), and opens Kit Connect. */
export function KitChip() {
  const navigation = useStackNavigation();
  const source = useConnectedSource();
  const hasChosenPads = useAppSelector(selectHasChosenPads);
  const openKitConnect = () => navigation.navigate("KitConnect");

  if (source) {
    return (
      <Chip label={`Connected · ${source.name}`} dotColor="perfect" onPress={openKitConnect} />
    );
  }
  return hasChosenPads ? (
    <Chip label="Pads · Connect a kit" dotColor="early" onPress={openKitConnect} />
  ) : (
    <Chip label="No kit · Connect one" dotColor="muted" onPress={openKitConnect} />
  );
}
