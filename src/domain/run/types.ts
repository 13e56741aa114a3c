import type { Unsubscribe } from "../events/emitter";
import type { BarGrades, Grade, HitEvent, Profile } from "../grading/types";
import type { Pattern } from "../lesson/types";
import type { DrumVoice, VoiceSubstitutes } from "../lesson/voices";
import type { DeviceSettings } from "../settings/settings";
import type { TimelineAnchor } from "./anchor";
import type { Drill } from "./drill";
import type { Latency } from "./latency";
import type { Observable } from "./observable";
import type { AudioOutput, Clock } from "./ports";
import type { RepetitionScore, RunResult } from "./result";

/** The options whose change restarts a run. Speed Builder without `loop` loops every bar. */
export type RunOptions = Drill & { profile: Profile; tempoPct: number };

/** The options that can change without a restart. */
export type SoundOptions = Pick<
  DeviceSettings,
  | "countInBars"
  | "isMetronomeOn"
  | "metronomeSound"
  | "metronomeSubdivision"
  | "isGapClickOn"
  | "clickVolume"
  | "isGuideOn"
  | "guideVolume"
>;

export type RunInput = { latency: Latency; substitutes: VoiceSubstitutes };

type RunStatus = "ready" | "countIn" | "playing" | "paused" | "finished";

/** A run pauses itself when `idle`, after two repetitions without a hit, and in a `flood` of hits. */
export type PauseReason =
  "user" | "disconnection" | "interruption" | "routeChange" | "background" | "idle" | "flood";

/** Changes a few times a bar at most, and never because of a hit. */
export type RunPosition = {
  status: RunStatus;
  pauseReason: PauseReason | null;
  /** The number of the bar being heard, or of the bar at which the run starts or resumes. */
  bar: number;
  /** The count-in beat being heard, from 1 in each count-in bar; otherwise null. */
  countInBeat: number | null;
  /** Differs from `RunOptions.tempoPct` once Speed Builder has changed it. */
  tempoPct: number;
  /** Speed Builder's count toward `REQUIRED_GOOD_REPETITIONS`. */
  goodRepetitionCount: number;
  /** The final scores of up to 8 latest repetitions, oldest first. */
  recentRepetitions: readonly RepetitionScore[];
  /** The latest accuracy of each bar at index `bar - 1`; null if it is unplayed or has no note. */
  barAccuracies: readonly (number | null)[];
};

export type LastGrade = { grade: Grade; voice: DrumVoice; offsetMs: number | null };

/** Changes with every grade. */
export type RunReadouts = {
  /** Accuracy over the notes graded so far; null before the first. */
  accuracy: number | null;
  /** Count of notes hit since the last missed note. */
  streakCount: number;
  /** A new object for each graded hit or miss. */
  lastGrade: LastGrade | null;
};

/** `result` is null when no note was reached. Results of one attempt share their `id`. */
export type RunEvent =
  /** `result` holds the completed bars, to be stored as a checkpoint. */
  | { type: "paused"; result: RunResult | null }
  /** A restart, a change of options or `reset` ended the attempt. It is saved but not shown. */
  | { type: "abandoned"; result: RunResult | null }
  /** The last bar ended, or `stop` was called. */
  | { type: "finished"; result: RunResult | null };

export type RunConfig = {
  pattern: Pattern;
  options: RunOptions;
  sound: SoundOptions;
  input: RunInput;
  clock: Clock;
  audio: AudioOutput;
  /** Creates the id of each attempt, which becomes its practice session's id. */
  createId: () => string;
};

/** A command that does not apply to the current status does nothing. */
export type Run = {
  position: Observable<RunPosition>;
  readouts: Observable<RunReadouts>;
  /** Null unless the status is `countIn` or `playing`. It does not change when a loop wraps. */
  anchor: Observable<TimelineAnchor | null>;
  /** Returns the same observable on every call with that bar number. */
  getBarGrades: (bar: number) => Observable<BarGrades>;
  /**
   * Returns the grades of one pass over one bar. `playheadIndex` counts played bars as the playhead
   * does: from the first bar of the repetition in which the run last started, resumed or paused.
   */
  getPassGrades: (playheadIndex: number) => Observable<BarGrades>;
  subscribeToEvents: (listener: (event: RunEvent) => void) => Unsubscribe;

  /** Begins a new attempt in any status, so it is also Restart. */
  start: () => void;
  pause: (reason: PauseReason) => void;
  resume: () => void;
  stop: () => void;
  /** Returns to `ready`, in which the run holds no timer and no scheduled sound. */
  reset: () => void;
  addHit: (hit: HitEvent) => void;
  /** Counts one unmapped note-on. */
  addStray: () => void;

  /** Equal options do nothing. Otherwise a running attempt restarts, and any other is reset. */
  setOptions: (options: RunOptions) => void;
  setSound: (sound: SoundOptions) => void;
  setInput: (input: RunInput) => void;
};
