import { View } from "react-native";

import { Button } from "@/components/ui";
import type { KitLink } from "@/services/midi/kitConnection";
import { useWindowLayout } from "@/theme";

import { KitDrawing } from "./KitDrawing";
import { PromptCard } from "./PromptCard";

const PHONE_DRAWING_WIDTH = 190;

const PROMPTS = {
  found: { title: "Pick your kit", message: "Tap it in the list to connect." },
  scanning: { title: "Looking for your kit…", message: "Keep it switched on and close by." },
  notFound: {
    title: "No kit found —\nuse on-screen pads",
    message: "Or plug your kit in and it appears here. For a Bluetooth kit, tap Scan.",
  },
};

type ConnectionPromptProps = {
  link: KitLink;
  hasSources: boolean;
  isScanning: boolean;
  onUsePads: () => void;
};

export function ConnectionPrompt({
  link,
  hasSources,
  isScanning,
  onUsePads,
}: ConnectionPromptProps) {
  const { isTablet, hasTwoColumns } = useWindowLayout();
  const illustration = (
    <View style={{ width: isTablet ? "85%" : PHONE_DRAWING_WIDTH }}>
      <KitDrawing />
    </View>
  );

  if (link.status === "connected") {
    return (
      <PromptCard
        illustration={illustration}
        title={`${link.source.name} is connected`}
        message="Hit a drum and it lights up here."
      />
    );
  }
  // On an upright phone the card would push the list of kits out of view.
  if (hasSources)
    return hasTwoColumns && <PromptCard illustration={illustration} {...PROMPTS.found} />;
  return (
    <PromptCard illustration={illustration} {...(isScanning ? PROMPTS.scanning : PROMPTS.notFound)}>
      <Button
        label="Use on-screen pads"
        variant="secondary"
        icon="grid-outline"
        onPress={onUsePads}
      />
    </PromptCard>
  );
}
