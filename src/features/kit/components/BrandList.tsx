import { ListItem, ListSection } from "@/components/ui";
import { PRESET_IDS } from "@/domain/midi/presets";
import type { PresetId } from "@/domain/midi/types";

const BRANDS: Record<PresetId, { title: string; subtitle: string }> = {
  roland: { title: "Roland or EFNOTE", subtitle: "V-Drums TD and VAD kits" },
  alesis: { title: "Alesis", subtitle: "Nitro, Surge, Crimson and others" },
  yamaha: { title: "Yamaha", subtitle: "DTX kits" },
  generalMidi: { title: "Another brand", subtitle: "Starts from the General MIDI layout" },
};

export function BrandList({ onPick }: { onPick: (presetId: PresetId) => void }) {
  return (
    <ListSection>
      {PRESET_IDS.map((presetId) => (
        <ListItem key={presetId} {...BRANDS[presetId]} onPress={() => onPick(presetId)} />
      ))}
    </ListSection>
  );
}
