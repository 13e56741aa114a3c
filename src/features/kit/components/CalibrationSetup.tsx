import { Icon, type IconName, ListItem, ListSection } from "@/components/ui";
import type { AudioRouteKind } from "@/services/audioRoute/audioRoute";

import type { ActiveInput } from "../hooks/useActiveInput";

const ROUTES: Record<AudioRouteKind, { label: string; icon: IconName }> = {
  speaker: { label: "Built-in speaker", icon: "volume-high-outline" },
  wired: { label: "Headphone socket", icon: "headset-outline" },
  usb: { label: "USB audio", icon: "hardware-chip-outline" },
  bluetooth: { label: "Bluetooth audio", icon: "bluetooth" },
  other: { label: "External audio", icon: "radio-outline" },
};

type CalibrationSetupProps = {
  input: ActiveInput;
  isTestClickOn: boolean;
  onToggleTestClick?: () => void;
};

/** What is being calibrated, a test click, and for a kit the ways to hear the click there. */
export function CalibrationSetup({
  input,
  isTestClickOn,
  onToggleTestClick,
}: CalibrationSetupProps) {
  const { route, calibrationMs } = input;
  const { label, icon } = ROUTES[route.kind];
  // Android gives built-in outputs the phone's model name.
  const isBuiltIn = route.kind === "speaker" || route.kind === "wired";
  return (
    <>
      <ListSection>
        <ListItem
          icon={icon}
          title={`${input.name} · ${isBuiltIn ? label : route.name || label}`}
          subtitle={
            calibrationMs === null ? "Not calibrated yet" : `Calibrated: ${calibrationMs} ms`
          }
        />
        {onToggleTestClick && (
          <ListItem
            icon="musical-note-outline"
            title={isTestClickOn ? "Stop the test click" : "Play a test click"}
            subtitle="Check that you can hear it clearly"
            trailing={
              <Icon
                name={isTestClickOn ? "stop-circle" : "play-circle"}
                size={32}
                color="primary"
              />
            }
            onPress={onToggleTestClick}
          />
        )}
      </ListSection>
      {input.kind === "kit" && (
        <ListSection title="Hearing the click at your kit">
          <ListItem
            icon={ROUTES.wired.icon}
            title="Aux input"
            subtitle="Run an audio cable from this device to the module’s Aux In or Mix In, and keep your headphones in the module."
          />
          <ListItem
            icon={ROUTES.usb.icon}
            title="USB audio"
            subtitle="Many modules play this device’s sound through the same USB cable. Turn up the module’s USB or song volume."
          />
          <ListItem
            icon={ROUTES.bluetooth.icon}
            title="Bluetooth audio"
            subtitle="Pair the module as a speaker in system settings. This is separate from Bluetooth MIDI, and adds a delay that calibration removes."
          />
        </ListSection>
      )}
    </>
  );
}
