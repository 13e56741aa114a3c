import { createEmitter, type Unsubscribe } from "@/domain/events/emitter";
import type { HitEvent } from "@/domain/grading/types";
import { createKitDecoder, type KitNote } from "@/domain/midi/kitDecoder";
import { getKitId } from "@/domain/midi/mapping";
import { createPresetMapping } from "@/domain/midi/presets";
import type { KitProfile } from "@/domain/midi/types";

import type { MidiInputs, MidiPort, PortListener, ScanFailure } from "./midiInput";
import { createSourceDiscovery, type DiscoveryState, type KitSource } from "./sourceDiscovery";

export const RECONNECT_TIMEOUT_MS = 15_000;
export const RETRY_DELAY_MS = 5000;

export type LinkFailure = ScanFailure | "notFound" | "connectionFailed";

export type KitLink =
  | { status: "idle" }
  | { status: "searching" | "connecting" | "connected" | "lost"; source: KitSource }
  | { status: "failed"; source: KitSource; failure: LinkFailure };

export type KitConnectionState = DiscoveryState & { link: KitLink };

/** The app's connection to one kit. At most one port is open, so a hit arrives by one route only. */
export interface KitConnection {
  /** Returns the same object until the state changes. */
  getState(): KitConnectionState;
  subscribe(listener: () => void): Unsubscribe;
  /** Reports that hits start or stop coming from a kit. */
  subscribeToLinkChanges(listener: (change: "connected" | "disconnected") => void): Unsubscribe;
  subscribeToHits(listener: (hit: HitEvent) => void): Unsubscribe;
  /** Reports every note-on, stray notes included. */
  subscribeToNotes(listener: (note: KitNote) => void): Unsubscribe;
  /** Starts listing sources. The returned function stops that and closes the connection. */
  start(): () => void;
  startScan(): Promise<void>;
  stopScan(): void;
  /** Never rejects: the outcome is in the state's `link`. */
  connect(source: KitSource): Promise<void>;
  /** Looks for the kit that was lost, for at most `RECONNECT_TIMEOUT_MS`. */
  reconnect(): void;
  /** Closes the connection and stops connecting automatically. */
  disconnect(): void;
  /** Connects to `source` whenever it is listed and no kit is connected. */
  setAutoConnectSource(source: KitSource | null): void;
  /** A kit without a profile is decoded with its preset. */
  setProfiles(profiles: readonly KitProfile[]): void;
}

export function createKitConnection(inputs: MidiInputs): KitConnection {
  const stateChanges = createEmitter();
  const linkChanges = createEmitter<"connected" | "disconnected">();
  const notes = createEmitter<KitNote>();
  const discovery = createSourceDiscovery(inputs, update);

  let link: KitLink = { status: "idle" };
  let state: KitConnectionState = { ...discovery.getState(), link };
  let profiles: readonly KitProfile[] = [];
  let autoConnectSource: KitSource | null = null;
  let port: MidiPort | null = null;
  // Identifies the latest attempt, so that events of an earlier one are ignored.
  let attemptNumber = 0;
  let isRetryDelayed = false;
  let linkTimer: ReturnType<typeof setTimeout> | undefined;

  function setLink(nextLink: KitLink) {
    const wasConnected = link.status === "connected";
    link = nextLink;
    clearTimeout(linkTimer);
    isRetryDelayed = nextLink.status === "failed" && nextLink.failure === "connectionFailed";
    if (isRetryDelayed) linkTimer = setTimeout(allowRetry, RETRY_DELAY_MS);
    if (nextLink.status === "searching") {
      linkTimer = setTimeout(() => failLink(nextLink.source, "notFound"), RECONNECT_TIMEOUT_MS);
    }
    update();
    if (nextLink.status === "connected") linkChanges.emit("connected");
    else if (wasConnected) linkChanges.emit("disconnected");
  }

  function failLink(source: KitSource, failure: LinkFailure) {
    setLink({ status: "failed", source, failure });
  }

  function allowRetry() {
    isRetryDelayed = false;
    update();
  }

  function getAwaitedSource(): KitSource | null {
    if (link.status === "searching") return link.source;
    const isBusy = link.status === "connecting" || link.status === "connected";
    return isBusy || isRetryDelayed ? null : autoConnectSource;
  }

  function update() {
    const awaitedSource = getAwaitedSource();
    discovery.setBackgroundScan(awaitedSource?.input === "bluetooth");
    state = { ...discovery.getState(), link };
    stateChanges.emit();

    const listedSource = awaitedSource
      ? findSource(state.sources, awaitedSource)
      : findSystemTakeover(state);
    if (listedSource) {
      void connect(listedSource);
    } else if (link.status === "searching" && link.source.input === "bluetooth") {
      if (state.scanFailure) failLink(link.source, state.scanFailure);
    }
  }

  function closePort() {
    attemptNumber += 1;
    port?.close();
    port = null;
  }

  function createPortListener(source: KitSource, isCurrent: () => boolean): PortListener {
    const decoder = createKitDecoder(inputs[source.input].packetFormat);
    const kitId = getKitId(source);
    const presetMapping = createPresetMapping(source.name);
    return {
      onPacket(packet) {
        if (!isCurrent()) return;
        const mapping = profiles.find((profile) => profile.id === kitId) ?? presetMapping;
        for (const note of decoder.decodePacket(packet, mapping)) notes.emit(note);
      },
      onDisconnect() {
        if (!isCurrent()) return;
        closePort();
        setLink({ status: "lost", source });
      },
    };
  }

  async function connect(source: KitSource) {
    closePort();
    const ownAttemptNumber = attemptNumber;
    const isCurrent = () => ownAttemptNumber === attemptNumber;
    setLink({ status: "connecting", source });
    discovery.stopScan();

    const openedPort = await inputs[source.input]
      .openPort(source.id, createPortListener(source, isCurrent))
      .catch(() => null);
    if (!isCurrent()) {
      openedPort?.close();
    } else if (openedPort) {
      port = openedPort;
      setLink({ status: "connected", source });
    } else {
      failLink(source, "connectionFailed");
    }
  }

  function disconnect() {
    autoConnectSource = null;
    closePort();
    setLink({ status: "idle" });
  }

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    subscribeToLinkChanges: linkChanges.subscribe,
    subscribeToNotes: notes.subscribe,
    subscribeToHits: (listener) => notes.subscribe(({ hit }) => hit && listener(hit)),
    start() {
      const stopWatching = discovery.watchSystemSources();
      return () => {
        stopWatching();
        discovery.stopScan();
        disconnect();
      };
    },
    startScan: discovery.startScan,
    stopScan: discovery.stopScan,
    connect,
    reconnect() {
      if (link.status !== "lost" && link.status !== "failed") return;
      // Ends a background scan that may have failed, so that the search starts a new one.
      discovery.setBackgroundScan(false);
      setLink({ status: "searching", source: link.source });
    },
    disconnect,
    setAutoConnectSource(source) {
      autoConnectSource = source;
      update();
    },
    setProfiles(nextProfiles) {
      profiles = nextProfiles;
    },
  };
}

/**
 * A system source is matched by name, because its id changes. A Bluetooth one is matched by id,
 * because a neighbour's kit of the same model has the same name.
 */
function findSource(sources: KitSource[], expected: KitSource): KitSource | undefined {
  return sources.find((source) =>
    source.input === "system" ? getKitId(source) === getKitId(expected) : source.id === expected.id,
  );
}

/** After pairing, iOS can take over a Bluetooth kit's link, and list the kit as a system source. */
function findSystemTakeover({ link, sources }: KitConnectionState): KitSource | undefined {
  if (link.status !== "connected" || link.source.input === "system") return undefined;
  const source = findSource(sources, link.source);
  return source?.input === "system" ? source : undefined;
}
