import { FREE_COMPOSITION_LIMIT } from "../entitlement/freeTier";

/** The server's error code for a write that it refused, and the dotted path of the field. */
export type Refusal = { code: string; field?: string | null };

const FIELD_LABELS: Record<string, string> = {
  name: "name",
  lessonTitle: "title",
  bpm: "tempo",
  tempoPct: "tempo",
  timeSig: "time signature",
  bars: "length",
  durationSec: "length",
  resolution: "grid",
  cells: "notes",
  accuracy: "score",
  counts: "score",
  perDrum: "timing",
  startedAt: "date",
  localDate: "date",
  createdAt: "date",
  updatedAt: "date",
};

/** Returns the message shown on a refused session or composition. */
export function describeRefusal({ code, field }: Refusal): string {
  if (code === "composition_limit_reached") {
    return `Only on this device: a free account holds ${FREE_COMPOSITION_LIMIT} grooves. Delete one or get Pro to sync it.`;
  }
  const label = field
    ?.split(".")
    .map((name) => FIELD_LABELS[name])
    .find(Boolean);
  return `Only on this device: your account couldn’t accept ${label ? `its ${label}` : "it"}.`;
}
