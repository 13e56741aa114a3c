import { MAX_NAME_LENGTH } from "./name";
import type { Composition, CompositionContent } from "./types";

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

/** Edits to the composition `id`, which need not be saved yet. */
export type CompositionDraft = {
  id: string;
  content: CompositionContent;
  /** The saved content that the edits started from. Absent for a new composition. */
  baseContent?: CompositionContent;
};

export function getContent(composition: CompositionContent): CompositionContent {
  const { name, bpm, timeSig, bars, resolution, cells } = composition;
  return { name, bpm, timeSig, bars, resolution, cells };
}

function serializeMusic({ bpm, timeSig, bars, resolution, cells }: CompositionContent): string {
  const cellKeys = cells.map(({ step, voice, accent }) => `${step}:${voice}:${accent}`);
  return [bpm, timeSig, bars, resolution, ...cellKeys.sort()].join();
}

/** Compares everything but the name and the order of cells. */
export function hasSameMusic(first: CompositionContent, second: CompositionContent): boolean {
  return serializeMusic(first) === serializeMusic(second);
}

/** Names the copy "… copy", or "… copy 2" and so on while that is among `existingNames`. */
export function createCopyContent(
  original: CompositionContent,
  existingNames: readonly string[],
): CompositionContent {
  const stem = [...original.name.replace(COPY_SUFFIX_PATTERN, "")];
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? " copy" : ` copy ${copyNumber}`;
    const name =
      stem
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join("")
        .trimEnd() + suffix;
    if (!existingNames.includes(name)) return { ...getContent(original), name };
  }
}

export function createFirstVersion(
  id: string,
  content: CompositionContent,
  nowMs: number,
): Composition {
  const createdAt = new Date(nowMs).toISOString();
  return { ...getContent(content), id, createdAt, updatedAt: createdAt };
}

/** `updatedAt` always rises, so an edit on a device with a slow clock still replaces `previous`. */
export function createNextVersion(
  previous: Composition,
  content: CompositionContent,
  nowMs: number,
): Composition {
  const updatedAt = new Date(Math.max(nowMs, Date.parse(previous.updatedAt) + 1)).toISOString();
  return { ...getContent(content), id: previous.id, createdAt: previous.createdAt, updatedAt };
}

export function createTombstone(previous: Composition, nowMs: number): Composition {
  const version = createNextVersion(previous, { ...previous, cells: [] }, nowMs);
  return { ...version, deletedAt: version.updatedAt };
}
