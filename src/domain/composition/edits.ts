// Every edit returns new content and leaves its argument unchanged.
import type { DrumVoice } from "../lesson/voices";
import { convertToCells, convertToPattern } from "./conversion";
import {
  getStepsPerBar,
  type GridFormat,
  type GridPosition,
  isResolutionAvailable,
  locateStep,
} from "./grid";
import type { Cell, CompositionContent } from "./types";

/** A hi-hat cannot be struck open and closed at once. */
const OPPOSITE_VOICES: Partial<Record<DrumVoice, DrumVoice>> = {
  hhOpen: "hhClosed",
  hhClosed: "hhOpen",
};

function isAtPosition(cell: Cell, { row, step }: GridPosition): boolean {
  return cell.step === step && row.includes(cell.voice);
}

export function findCell(cells: readonly Cell[], position: GridPosition): Cell | undefined {
  return cells.find((cell) => isAtPosition(cell, position));
}

export function clearCell(content: CompositionContent, position: GridPosition): CompositionContent {
  return { ...content, cells: content.cells.filter((cell) => !isAtPosition(cell, position)) };
}

function writeCell(
  content: CompositionContent,
  position: GridPosition,
  { voice, accent }: Omit<Cell, "step">,
): CompositionContent {
  const { step } = position;
  const otherCells = clearCell(content, position).cells.filter(
    (cell) => cell.step !== step || cell.voice !== OPPOSITE_VOICES[voice],
  );
  return { ...content, cells: [...otherCells, { step, voice, accent }] };
}

/** Advances the cell at `position` from off to normal, to accent and back to off. */
export function cycleCell(content: CompositionContent, position: GridPosition): CompositionContent {
  const cell = findCell(content.cells, position);
  if (!cell) return writeCell(content, position, { voice: position.row[0], accent: false });
  if (!cell.accent) return writeCell(content, position, { voice: cell.voice, accent: true });
  return clearCell(content, position);
}

/** Writes `voice`, one of the voices of `position.row`. An existing accent is kept. */
export function setCellVoice(
  content: CompositionContent,
  position: GridPosition,
  voice: DrumVoice,
): CompositionContent {
  const accent = findCell(content.cells, position)?.accent ?? false;
  return writeCell(content, position, { voice, accent });
}

export function listBarCells(content: CompositionContent, bar: number): Cell[] {
  return content.cells.filter((cell) => locateStep(content, cell.step).bar === bar);
}

export function clearBar(content: CompositionContent, bar: number): CompositionContent {
  const cells = content.cells.filter((cell) => locateStep(content, cell.step).bar !== bar);
  return { ...content, cells };
}

/** Replaces the notes of `targetBar`. A `targetBar` after the last bar extends the composition. */
export function copyBar(
  content: CompositionContent,
  sourceBar: number,
  targetBar: number,
): CompositionContent {
  const stepOffset = (targetBar - sourceBar) * getStepsPerBar(content);
  const copies = listBarCells(content, sourceBar).map((cell) => ({
    ...cell,
    step: cell.step + stepOffset,
  }));
  return {
    ...content,
    bars: Math.max(content.bars, targetBar),
    cells: [...clearBar(content, targetBar).cells, ...copies],
  };
}

/**
 * Keeps each note at its bar and tick, and removes those that have no step in the new format.
 * A triplet grid becomes an eighth-note grid in 6/8.
 */
export function changeFormat(
  content: CompositionContent,
  changes: Partial<GridFormat>,
): CompositionContent {
  const next = { ...content, ...changes };
  if (!isResolutionAvailable(next)) next.resolution = "eighth";
  return { ...next, cells: convertToCells(convertToPattern(content).notes, next) };
}
