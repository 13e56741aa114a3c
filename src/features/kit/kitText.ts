import type { IconName } from "@/components/ui";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { PRESETS } from "@/domain/midi/presets";
import type { KitMapping, MidiTransport, PresetId } from "@/domain/midi/types";
import type { LinkFailure } from "@/services/midi/kitConnection";

export const TRANSPORTS: Record<MidiTransport, { label: string; icon: IconName }> = {
  usb: { label: "USB", icon: "hardware-chip-outline" },
  bluetooth: { label: "Bluetooth", icon: "bluetooth" },
};

export const FAILURE_TEXT: Record<LinkFailure, { title: string; message: string }> = {
  permissionDenied: {
    title: "Bluetooth access is off",
    message:
      "Stickwise needs your permission to find a wireless kit nearby, and uses it for nothing else. Allow it in system settings, or connect with a USB cable.",
  },
  bluetoothOff: {
    title: "Bluetooth is off",
    message: "Switch Bluetooth on to reach a wireless kit, or connect with a USB cable.",
  },
  locationOff: {
    title: "Location is off",
    message:
      "This version of Android finds Bluetooth kits only while Location is on. Stickwise never reads your location.",
  },
  unsupported: {
    title: "No Bluetooth MIDI on this device",
    message: "Connect your kit with a USB cable instead.",
  },
  scanFailed: {
    title: "The scan didn’t start",
    message: "Wait a few seconds and try again. If it keeps failing, switch Bluetooth off and on.",
  },
  notFound: {
    title: "Still can’t find your kit",
    message: "Check that it’s switched on, and plugged in or in range.",
  },
  connectionFailed: {
    title: "Couldn’t connect",
    message: "Close other apps that use the kit, switch it off and on, then try again.",
  },
};

/** Returns a line such as "USB · Roland layout". */
export function describeKit(transport: MidiTransport, presetId: PresetId | null): string {
  const { label } = TRANSPORTS[transport];
  return presetId ? `${label} · ${PRESETS[presetId].label} layout` : label;
}

/** Returns a line such as "Played on Snare or Rimshot", or null without a substitute. */
export function describeSubstitutes({ substitutes }: KitMapping, voice: DrumVoice): string | null {
  const labels = substitutes[voice]?.map((substitute) => VOICE_LABELS[substitute]);
  return labels ? `Played on ${labels.join(" or ")}` : null;
}
