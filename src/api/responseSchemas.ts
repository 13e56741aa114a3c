import { z } from "zod";

import { RESOLUTIONS } from "@/domain/composition/types";
import { PROFILES } from "@/domain/grading/profiles";
import { TIME_SIGNATURES } from "@/domain/lesson/meter";
import { DRUM_VOICES } from "@/domain/lesson/voices";

import type { components } from "./schema.generated";

export type ApiTypes = components["schemas"];

/** Makes the compiler check a schema against the type generated from the OpenAPI file. */
type SchemaOf<Name extends keyof ApiTypes> = z.ZodType<ApiTypes[Name]>;

// Instants are compared as strings, which needs one precision.
const instant = z.iso.datetime({ precision: 3 });
const count = z.int().nonnegative();
const voice = z.enum(DRUM_VOICES);
const profile = z.enum(PROFILES);

export const errorSchema: SchemaOf<"Error"> = z.object({
  code: z.enum([
    "invalid_request",
    "code_incorrect",
    "code_expired",
    "code_attempts_exceeded",
    "unauthorized",
    "composition_limit_reached",
    "not_found",
    "purchase_bound_to_other_account",
    "body_too_large",
    "purchase_invalid",
    "rate_limited",
    "internal",
    "store_unavailable",
    "unavailable",
  ]),
  message: z.string(),
  field: z.string().optional(),
  retryAfterSec: count.optional(),
});

export const userSchema: SchemaOf<"User"> = z.object({
  id: z.guid(),
  email: z.string(),
  displayName: z.string().optional(),
  createdAt: instant,
  latencyOffsetMs: z.int(),
  defaultProfile: profile,
});

export const entitlementSchema: SchemaOf<"Entitlement"> = z.object({
  pro: z.boolean(),
  expiresAt: instant.optional(),
  source: z.enum(["apple", "google"]).optional(),
  productId: z.enum(["stickwise_pro_monthly", "stickwise_pro_yearly"]).optional(),
});

const sessionSchema: SchemaOf<"PracticeSession"> = z.object({
  id: z.string(),
  lessonId: z.string(),
  lessonTitle: z.string(),
  profile,
  tempoPct: count,
  bpm: count,
  loopBars: z.array(count).optional(),
  startedAt: instant,
  localDate: z.iso.date(),
  durationSec: count,
  accuracy: z.number(),
  counts: z.object({ perfect: count, early: count, late: count, missed: count, extra: count }),
  perDrum: z.array(
    z.object({ voice, meanOffsetMs: z.number(), spreadMs: z.number(), hits: count, misses: count }),
  ),
});

const progressSchema: SchemaOf<"LessonProgress"> = z.object({
  lessonId: z.string(),
  state: z.enum(["locked", "unlocked", "passed"]),
  bestAccuracy: z.number(),
  bestStars: count,
  updatedAt: instant,
});

const compositionSchema: SchemaOf<"Composition"> = z.object({
  id: z.string(),
  name: z.string(),
  bpm: z.int().positive(),
  timeSig: z.enum(TIME_SIGNATURES),
  bars: z.int().positive(),
  resolution: z.enum(RESOLUTIONS),
  cells: z.array(z.object({ step: count, voice, accent: z.boolean() })),
  createdAt: instant,
  updatedAt: instant,
  deletedAt: instant.optional(),
});

export const codeReceiptSchema: SchemaOf<"CodeReceipt"> = z.object({
  expiresInSec: count,
  resendAfterSec: count,
});

export const authSessionSchema: SchemaOf<"AuthSession"> = z.object({
  token: z.string().min(1),
  user: userSchema,
  entitlement: entitlementSchema,
});

export const practicePushResultSchema: SchemaOf<"PracticePushResult"> = z.object({
  rejections: z.array(
    z.object({ collection: z.enum(["sessions", "progress"]), index: count, error: errorSchema }),
  ),
});

export const compositionPushResultSchema: SchemaOf<"CompositionPushResult"> = z.object({
  outcome: z.enum(["stored", "superseded"]),
  composition: compositionSchema,
  losingVersions: z.array(compositionSchema),
});

export const changePageSchema: SchemaOf<"ChangePage"> = z.object({
  sessions: z.array(sessionSchema),
  progress: z.array(progressSchema),
  compositions: z.array(compositionSchema),
  user: userSchema,
  entitlement: entitlementSchema,
  cursor: count,
  hasMore: z.boolean(),
});

/** Loose, so that the user's file also holds the fields that this version does not know. */
export const accountExportSchema = z.looseObject({ exportedAt: instant });
