import type { Note, Pattern } from "../lesson/types";
import { listVoices } from "../lesson/voices";
import { getMean } from "../math/mean";
import type { PlayedBar } from "../run/result";

/** The velocity ratios from which a contrast is reported as distinct. */
export const DISTINCT_ACCENT_RATIO = 1.25;
export const DISTINCT_GHOST_RATIO = 0.6;

export type DynamicContrast = {
  /** Mean velocity of the marked notes, divided by that of the player's unmarked notes. */
  velocityRatio: number;
  isDistinct: boolean;
};

export type Dynamics = { accents: DynamicContrast | null; ghosts: DynamicContrast | null };

type Stroke = Note & { velocity: number };

/** Pads have no velocity, so only the bars played on a kit count. */
function listKitStrokes(pattern: Pattern, playedBars: readonly PlayedBar[]): Stroke[] {
  const getKey = (bar: number, { tick, voice }: Pick<Note, "tick" | "voice">) =>
    `${bar}:${tick}:${voice}`;
  const notesByKey = new Map(pattern.notes.map((note) => [getKey(note.bar, note), note]));
  return playedBars
    .filter(({ hits }) => hits.every((hit) => hit.source === "midi"))
    .flatMap(({ bar, notes }) =>
      notes.flatMap((playedNote) => {
        const note = notesByKey.get(getKey(bar, playedNote));
        const { velocity } = playedNote;
        return note && velocity !== null ? [{ ...note, velocity }] : [];
      }),
    );
}

/**
 * Triggers differ in sensitivity, so a stroke is compared with unmarked strokes on the same drum.
 * On a drum that has none, it is compared with every unmarked stroke.
 */
function getVelocityRatio(strokes: Stroke[], isMarked: (stroke: Stroke) => boolean): number | null {
  const marked = strokes.filter(isMarked);
  const unmarked = strokes.filter((stroke) => !isMarked(stroke));
  if (marked.length === 0 || unmarked.length === 0) return null;
  const ratios = listVoices(marked).flatMap((voice) => {
    const sameVoice = unmarked.filter((stroke) => stroke.voice === voice);
    const reference = sameVoice.length > 0 ? sameVoice : unmarked;
    const referenceVelocity = getMean(reference.map((stroke) => stroke.velocity));
    return marked
      .filter((stroke) => stroke.voice === voice)
      .map((stroke) => stroke.velocity / referenceVelocity);
  });
  return getMean(ratios);
}

/** Measures how distinct accents and ghost notes were. It never affects accuracy. */
export function measureDynamics(pattern: Pattern, playedBars: readonly PlayedBar[]): Dynamics {
  const strokes = listKitStrokes(pattern, playedBars);
  const accentRatio = getVelocityRatio(strokes, (stroke) => stroke.accent);
  const ghostRatio = getVelocityRatio(strokes, (stroke) => stroke.ghost === true);
  return {
    accents:
      accentRatio === null
        ? null
        : { velocityRatio: accentRatio, isDistinct: accentRatio >= DISTINCT_ACCENT_RATIO },
    ghosts:
      ghostRatio === null
        ? null
        : { velocityRatio: ghostRatio, isDistinct: ghostRatio <= DISTINCT_GHOST_RATIO },
  };
}
