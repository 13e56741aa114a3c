import type { DrumVoice } from "@/domain/lesson/voices";
import { HI_HAT_CONTROLLER } from "@/domain/midi/kitDecoder";
import { getKitId } from "@/domain/midi/mapping";
import { DEFAULT_NOTES } from "@/domain/midi/presets";
import { CONTROL_CHANGE, NOTE_ON } from "@/domain/midi/streamParser";
import type { KitIdentity } from "@/domain/midi/types";
import type { Clock } from "@/domain/run/ports";
import { createKitConnection } from "@/services/midi/kitConnection";
import type { ScanFailure } from "@/services/midi/midiInput";
import type { KitSource } from "@/services/midi/sourceDiscovery";

import { encodeBlePacket } from "./blePacket";
import { createFakeMidiInput } from "./fakeMidiInput";
import type { Stroke } from "./performance";
import { createScriptedDrummer } from "./scriptedDrummer";

const DEFAULT_KIT: KitIdentity = { name: "TD-17", transport: "usb" };
/** General MIDI's channel 10. */
const DRUM_CHANNEL_INDEX = 9;
const DEFAULT_VELOCITY = 100;

type StrokeOutput = (stroke: Stroke) => void;

export type ScriptedKit = ReturnType<typeof createScriptedKit>;

/**
 * A kit that sends real MIDI bytes to the app's own `KitConnection`. An entry point hands in
 * `connection`, `createRun` and the result of `observeAudio` as services.
 */
export function createScriptedKit(clock: Clock) {
  const inputs = {
    system: createFakeMidiInput("byteStream"),
    bluetooth: createFakeMidiInput("bleMidi"),
  };
  const connection = createKitConnection(inputs);
  let strokeOutput: StrokeOutput | null = null;
  const drummer = createScriptedDrummer(clock, (stroke) => {
    if (strokeOutput) strokeOutput(stroke);
    else sendNote(DEFAULT_NOTES[stroke.voice], stroke.velocity, stroke.timeMs);
  });

  function sendMessage(bytes: number[], timestampMs = clock.getTimeMs()) {
    inputs.system.sendPacket({ bytes, timestampMs });
    inputs.bluetooth.sendPacket({ bytes: encodeBlePacket(bytes, timestampMs), timestampMs });
  }

  function sendNote(note: number, velocity = DEFAULT_VELOCITY, timestampMs = clock.getTimeMs()) {
    sendMessage([NOTE_ON | DRUM_CHANNEL_INDEX, note, velocity], timestampMs);
    sendMessage([NOTE_ON | DRUM_CHANNEL_INDEX, note, 0], timestampMs);
  }

  /** Makes a kit available. The app connects by itself only if that was its last kit. */
  function plugIn(identity: Partial<KitIdentity> = {}): KitSource {
    const kit = { ...DEFAULT_KIT, ...identity };
    const source = { ...kit, id: getKitId(kit) };
    const input = kit.transport === "usb" ? "system" : "bluetooth";
    const others = inputs[input].getState().sources.filter(({ id }) => id !== source.id);
    inputs[input].setState({ sources: [...others, source] });
    return { ...source, input };
  }

  return {
    inputs,
    connection,
    createRun: drummer.createRun,
    observeAudio: drummer.observeAudio,
    setPerformance: drummer.setPerformance,
    setClickResponse: drummer.setClickResponse,
    /** Sends the strokes of a performance to `output`, such as the pads, instead of over MIDI. */
    setStrokeOutput(output: StrokeOutput | null) {
      strokeOutput = output;
    },
    plugIn,
    /** Plugs a kit in and connects to it, as if the user had picked it in Kit Connect. */
    connect: (identity?: Partial<KitIdentity>) => connection.connect(plugIn(identity)),
    /** Removes every kit. */
    unplug() {
      drummer.playDueStrokes();
      inputs.system.setState({ sources: [] });
      inputs.bluetooth.setState({ sources: [] });
    },
    setConnectionFailing(isConnectionFailing: boolean) {
      inputs.system.setState({ isConnectionFailing });
      inputs.bluetooth.setState({ isConnectionFailing });
    },
    setScanFailure: (failure: ScanFailure | null) => inputs.bluetooth.setState({ failure }),
    sendNote,
    hitDrum: (voice: DrumVoice) => sendNote(DEFAULT_NOTES[voice]),
    movePedal: (value: number) =>
      sendMessage([CONTROL_CHANGE | DRUM_CHANNEL_INDEX, HI_HAT_CONTROLLER, value]),
  };
}
