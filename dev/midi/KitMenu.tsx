import { FAKE_ROUTES, type FakeAudioRoute } from "../audioRoute/fakeAudioRoute";
import { MenuSection } from "../menu/MenuSection";
import type { ScriptedKit } from "./scriptedKit";

type KitMenuProps = { kit: ScriptedKit; audioRoute: FakeAudioRoute };

function listActionGroups({ kit, audioRoute }: KitMenuProps) {
  return {
    "Scripted kit": {
      "Plug in and connect": () => kit.connect(),
      "Plug in": () => kit.plugIn(),
      "Unknown brand": () => kit.plugIn({ name: "USB MIDI Interface" }),
      "Bluetooth kit": () => kit.plugIn({ name: "Alesis Nitro Max", transport: "bluetooth" }),
      Unplug: kit.unplug,
    },
    "Kit failures": {
      "Bluetooth off": () => kit.setScanFailure("bluetoothOff"),
      "Permission denied": () => kit.setScanFailure("permissionDenied"),
      "Connection fails": () => kit.setConnectionFailing(true),
      "No failure": () => {
        kit.setScanFailure(null);
        kit.setConnectionFailing(false);
      },
    },
    "Play each lesson": {
      Exactly: () => kit.setPerformance({}),
      Early: () => kit.setPerformance({ offsetMs: -55 }),
      Late: () => kit.setPerformance({ offsetMs: 55 }),
      "With misses": () => kit.setPerformance({ omittedRatio: 0.2 }),
      Unevenly: () =>
        kit.setPerformance({ jitterMs: 22, offsetMsByVoice: { kick: -30 }, omittedRatio: 0.04 }),
      "Not at all": () => kit.setPerformance(null),
    },
    "Single notes": {
      Kick: () => kit.hitDrum("kick"),
      Snare: () => kit.hitDrum("snare"),
      "Hi-hat": () => kit.hitDrum("hhClosed"),
      Crash: () => kit.hitDrum("crash"),
      "Stray note": () => kit.sendNote(60),
    },
    Calibration: {
      "Follow the click": () => kit.setClickResponse({ offsetMs: 40, jitterMs: 10 }),
      "Ignore the click": () => kit.setClickResponse(null),
      Speaker: () => audioRoute.setRoute(FAKE_ROUTES.speaker),
      "Bluetooth headphones": () => audioRoute.setRoute(FAKE_ROUTES.bluetooth),
    },
  };
}

export function KitMenu(props: KitMenuProps) {
  return Object.entries(listActionGroups(props)).map(([title, group]) => (
    <MenuSection
      key={title}
      title={title}
      actions={Object.entries<() => void>(group).map(([label, onPress]) => ({ label, onPress }))}
    />
  ));
}
