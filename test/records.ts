import { randomUUID } from "node:crypto";

import type { CompositionContent } from "@/domain/composition/types";
import type { CompositionDraft } from "@/domain/composition/versions";
import type { PracticeSession, RunRecord } from "@/domain/progress/types";

/** A run of lesson 1 at 80%. It qualifies for a pass unless `tempoPct` is lowered. */
export function createTestRun(overrides: Partial<PracticeSession> = {}): RunRecord {
  const session: PracticeSession = {
    id: randomUUID(),
    lessonId: "pulse-01",
    lessonTitle: "Quarter notes",
    profile: "easy",
    tempoPct: 100,
    bpm: 80,
    startedAt: "2027-01-04T18:00:00.000Z",
    localDate: "2027-01-04",
    durationSec: 24,
    accuracy: 80,
    counts: { perfect: 24, early: 0, late: 0, missed: 6, extra: 0 },
    perDrum: [{ voice: "snare", meanOffsetMs: -4.5, spreadMs: 12.25, hits: 24, misses: 6 }],
    ...overrides,
  };
  return { session, qualifyingAccuracy: session.tempoPct === 100 ? session.accuracy : null };
}

export function createTestDraft(overrides: Partial<CompositionContent> = {}): CompositionDraft {
  return {
    id: randomUUID(),
    content: {
      name: "Groove",
      bpm: 90,
      timeSig: "4/4",
      bars: 1,
      resolution: "sixteenth",
      cells: [
        { step: 0, voice: "kick", accent: false },
        { step: 4, voice: "snare", accent: true },
      ],
      ...overrides,
    },
  };
}
