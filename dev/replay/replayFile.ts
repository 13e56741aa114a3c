import { z } from "zod";

import { PROFILES } from "@/domain/grading/profiles";
import { METERS, TIME_SIGNATURES } from "@/domain/lesson/meter";
import { DRUM_VOICES } from "@/domain/lesson/voices";
import { FULL_TEMPO_PCT, MIN_TEMPO_PCT } from "@/domain/run/tempo";
import { MAX_LATENCY_OFFSET_MS } from "@/domain/settings/settings";

const MIN_BPM = 20;
const MAX_BPM = 400;
const MAX_BARS = 1000;

const noteSchema = z.object({
  bar: z.int().min(1),
  tick: z.int().min(0),
  voice: z.enum(DRUM_VOICES),
  accent: z.boolean().default(false),
});

const lessonSchema = z
  .object({
    bpm: z.number().min(MIN_BPM).max(MAX_BPM),
    timeSig: z.enum(TIME_SIGNATURES),
    bars: z.int().min(1).max(MAX_BARS),
    notes: z
      .array(noteSchema)
      .min(1, "expected at least one note: a run without notes has no score"),
  })
  .superRefine(({ timeSig, bars, notes }, context) => {
    const { ticksPerBar } = METERS[timeSig];
    notes.forEach(({ bar, tick }, index) => {
      const addIssue = (field: string, message: string) =>
        context.addIssue({ code: "custom", path: ["notes", index, field], message });
      if (bar > bars) addIssue("bar", `expected at most lesson.bars (${bars}), found ${bar}`);
      if (tick >= ticksPerBar) {
        addIssue("tick", `expected less than ${ticksPerBar} in ${timeSig}, found ${tick}`);
      }
    });
  });

const bytesSchema = z
  .string()
  .regex(/^\s*([0-9a-f]{2}\s*)*$/i, 'expected pairs of hexadecimal digits, such as "99 26 64"')
  .transform((text) => Array.from(Buffer.from(text.replace(/\s/g, ""), "hex")));

const replaySchema = z.object({
  lesson: lessonSchema,
  profile: z.enum(PROFILES),
  tempoPct: z.number().min(MIN_TEMPO_PCT).max(FULL_TEMPO_PCT),
  latencyOffsetMs: z.number().min(-MAX_LATENCY_OFFSET_MS).max(MAX_LATENCY_OFFSET_MS),
  source: z.object({ name: z.string(), transport: z.enum(["usb", "bluetooth"]) }),
  packets: z.array(z.object({ timestampMs: z.number(), bytes: bytesSchema })),
});

export type Replay = z.infer<typeof replaySchema>;

/** Throws an error that names each invalid field. */
export function parseReplay(json: string): Replay {
  const parsed = replaySchema.safeParse(JSON.parse(json));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(
    ({ path, message }) => `${z.core.toDotPath(path) || "top level"}: ${message}`,
  );
  throw new Error(problems.join("\n  "));
}
