/** Every drum voice. The order breaks ties in matching and coaching. */
export const DRUM_VOICES = [
  "kick",
  "snare",
  "rimshot",
  "crossStick",
  "hhClosed",
  "hhOpen",
  "hhPedal",
  "tom1",
  "tom2",
  "floorTom",
  "crash",
  "ride",
  "rideBell",
] as const;

export type DrumVoice = (typeof DRUM_VOICES)[number];

export const VOICE_LABELS: Record<DrumVoice, string> = {
  kick: "Kick",
  snare: "Snare",
  rimshot: "Rimshot",
  crossStick: "Cross-stick",
  hhClosed: "Hi-hat",
  hhOpen: "Open hi-hat",
  hhPedal: "Hi-hat pedal",
  tom1: "Tom 1",
  tom2: "Tom 2",
  floorTom: "Floor tom",
  crash: "Crash",
  ride: "Ride",
  rideBell: "Ride bell",
};

/** For each voice that a kit lacks, the voices whose hits its notes also accept. */
export type VoiceSubstitutes = Partial<Record<DrumVoice, DrumVoice[]>>;

export function isFootVoice(voice: DrumVoice): boolean {
  return voice === "kick" || voice === "hhPedal";
}

/** Returns the distinct voices of `items` in `DRUM_VOICES` order. */
export function listVoices(items: readonly { voice: DrumVoice }[]): DrumVoice[] {
  const voices = new Set(items.map((item) => item.voice));
  return DRUM_VOICES.filter((voice) => voices.has(voice));
}
