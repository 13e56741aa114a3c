import type { TimeSignature } from "@/domain/lesson/meter";
import { parseSteps } from "@/domain/lesson/stepNotation";
import type { Lesson, Pattern } from "@/domain/lesson/types";

/** At 125 BPM a tick of 4/4 lasts exactly 1 ms, a beat 480 ms and a bar 1920 ms. */
export function parsePattern(steps: string, timeSig: TimeSignature = "4/4"): Pattern {
  return { bpm: 125, timeSig, ...parseSteps("test", timeSig, steps) };
}

export function parseLesson(steps: string): Lesson {
  return { ...parsePattern(steps), id: "test-01", title: "Test", order: 1, isFree: true };
}
