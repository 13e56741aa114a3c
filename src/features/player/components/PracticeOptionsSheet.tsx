import { Column, Row, SegmentedControl, Sheet, Slider, SwitchItem, Text } from "@/components/ui";
import { type DrumVoice, listVoices, VOICE_LABELS } from "@/domain/lesson/voices";
import type { MetronomeSubdivision, Settings } from "@/domain/settings/settings";

import type { Player } from "../hooks/usePlayer";
import { SettingsFailureNotice } from "./PlayerNotices";

type SubdivisionOption = { value: MetronomeSubdivision; label: string };

const SIMPLE_SUBDIVISIONS: SubdivisionOption[] = [
  { value: "beat", label: "Beats" },
  { value: "eighth", label: "8ths" },
  { value: "triplet", label: "Triplets" },
  { value: "sixteenth", label: "16ths" },
];

/** The click of 6/8 always has its eighth notes, so only sixteenths sound different. */
const COMPOUND_SUBDIVISIONS: SubdivisionOption[] = [
  { value: "beat", label: "8ths" },
  { value: "sixteenth", label: "16ths" },
];

export function PracticeOptionsSheet({ player }: { player: Player }) {
  const { settings, changeSettings } = player;
  const subdivisions =
    player.lesson.timeSig === "6/8" ? COMPOUND_SUBDIVISIONS : SIMPLE_SUBDIVISIONS;
  const subdivision = subdivisions.find(({ value }) => value === settings.metronomeSubdivision);

  function getSwitchProps(key: Extract<keyof Settings, `is${string}`>) {
    return {
      isFlush: true,
      isOn: settings[key],
      onChange: (isOn: boolean) => changeSettings({ [key]: isOn }),
    };
  }

  return (
    <Sheet
      isVisible={player.visibleSheet === "options"}
      title="Practice options"
      onClose={player.closeSheet}
      footer={player.hasSettingsChangeFailed && <SettingsFailureNotice player={player} />}
    >
      <PractisedVoices player={player} />
      <Column gap="sm">
        <SectionTitle title="Click" />
        <SegmentedControl
          label="Click subdivision"
          options={subdivisions}
          value={subdivision?.value ?? "beat"}
          onChange={(metronomeSubdivision) => changeSettings({ metronomeSubdivision })}
        />
        <SwitchItem
          title="Gap click"
          subtitle="The click drops out every other bar"
          {...getSwitchProps("isGapClickOn")}
        />
        <VolumeSlider
          label="Click volume"
          volume={settings.clickVolume}
          onChange={(clickVolume) => changeSettings({ clickVolume })}
        />
        <VolumeSlider
          label="Guide drums volume"
          volume={settings.guideVolume}
          onChange={(guideVolume) => changeSettings({ guideVolume })}
        />
      </Column>
      <Column>
        <SectionTitle title="Staff" />
        <SwitchItem
          title="Counting"
          subtitle="1 e & a under the notes"
          {...getSwitchProps("isCountingShown")}
        />
        <SwitchItem
          title="Sticking"
          subtitle="R and L, where the lesson has them"
          {...getSwitchProps("isStickingShown")}
        />
      </Column>
      <Column>
        <SectionTitle title="Playing" />
        <SwitchItem
          title="Left-handed pads"
          subtitle="Mirrors the on-screen pads"
          {...getSwitchProps("isLeftHanded")}
        />
        <SwitchItem
          title="Hands-free"
          subtitle="Hit your kit’s crash twice to start, resume or retry"
          {...getSwitchProps("isHandsFreeOn")}
        />
      </Column>
    </Sheet>
  );
}

function SectionTitle({ title }: { title: string }) {
  return (
    <Text variant="overline" color="muted" role="heading">
      {title}
    </Text>
  );
}

function PractisedVoices({ player }: { player: Player }) {
  const voices = listVoices(player.lesson.notes);
  const practisedVoices = player.options.practisedVoices ?? voices;
  if (voices.length < 2) return null;

  function setVoicePractised(changedVoice: DrumVoice, isPractised: boolean) {
    const next = voices.filter((voice) =>
      voice === changedVoice ? isPractised : practisedVoices.includes(voice),
    );
    if (next.length === 0) return;
    player.changeOptions({ practisedVoices: next.length === voices.length ? undefined : next });
  }

  function describeVoice(voice: DrumVoice): string {
    if (!practisedVoices.includes(voice)) return "The app plays it";
    return practisedVoices.length === 1
      ? "You play it. One drum always stays yours."
      : "You play it";
  }

  return (
    <Column>
      <SectionTitle title="Drums to practise" />
      {voices.map((voice) => (
        <SwitchItem
          key={voice}
          isFlush
          title={VOICE_LABELS[voice]}
          subtitle={describeVoice(voice)}
          isOn={practisedVoices.includes(voice)}
          onChange={(isOn) => setVoicePractised(voice, isOn)}
        />
      ))}
    </Column>
  );
}

type VolumeSliderProps = { label: string; volume: number; onChange: (volume: number) => void };

function VolumeSlider({ label, volume, onChange }: VolumeSliderProps) {
  const volumePct = Math.round(volume * 100);
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="rowTitle">{label}</Text>
        <Text color="muted">{volumePct}%</Text>
      </Row>
      <Slider
        label={label}
        value={volumePct}
        valueText={`${volumePct}%`}
        min={10}
        max={100}
        step={10}
        onCommit={(value) => onChange(value / 100)}
      />
    </Column>
  );
}
