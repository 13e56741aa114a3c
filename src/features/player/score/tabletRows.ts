import type { LinePass, LinePasses } from "./linePasses";

/** A finished line stays as it is for this part of a bar, so that its last grade is seen. */
const HOLD_DURATION_BARS = 0.3;

export type LineState = "hidden" | "inactive" | "active";

type StateChange = { fromPosition: number; state: LineState };

export type RowEntry = { key: string; lineIndex: number; rowIndex: number; changes: StateChange[] };

type Rows = {
  getRowIndex: (passIndex: number) => number;
  /** Returns the lines that are visible at some time during the pass. */
  listEntries: (passIndex: number) => RowEntry[];
};

/** Assigns lines to `rowCount` rows. A line never leaves its row while it is visible. */
export function createRows(passes: LinePasses, rowCount: number): Rows {
  return passes.lineCount <= rowCount
    ? createFixedRows(passes, rowCount)
    : createRotatingRows(passes, rowCount);
}

function listPassChanges(pass: LinePass | null, finalState: LineState): StateChange[] {
  if (!pass) return [];
  return [
    { fromPosition: pass.startPosition, state: "active" },
    { fromPosition: pass.endPosition + HOLD_DURATION_BARS, state: finalState },
  ];
}

/** Every played line has its own row. Spare rows show the lines around them. */
function createFixedRows(passes: LinePasses, rowCount: number): Rows {
  const { firstLineIndex, lineCount, findPass } = passes;
  const topLineIndex = Math.max(0, firstLineIndex + lineCount - rowCount);
  return {
    getRowIndex: (passIndex) => firstLineIndex + (passIndex % lineCount) - topLineIndex,
    listEntries: (passIndex) =>
      Array.from({ length: rowCount }, (_, rowIndex) => {
        const lineIndex = topLineIndex + rowIndex;
        const passChanges = [passIndex - 1, passIndex, passIndex + 1]
          .map(findPass)
          .filter((pass) => pass?.lineIndex === lineIndex)
          .flatMap((pass) => listPassChanges(pass, "inactive"));
        const changes: StateChange[] = [{ fromPosition: 0, state: "inactive" }, ...passChanges];
        return { key: `line-${lineIndex}`, lineIndex, rowIndex, changes };
      }),
  };
}

/** The cursor runs down the rows and returns to the top. A finished line gives way to a new one. */
function createRotatingRows({ findPass }: LinePasses, rowCount: number): Rows {
  function findEntry(passIndex: number): RowEntry | null {
    const pass = findPass(passIndex);
    if (!pass) return null;
    const replacedPass = findPass(passIndex - rowCount);
    const changes: StateChange[] = [
      {
        fromPosition: replacedPass ? replacedPass.endPosition + HOLD_DURATION_BARS : 0,
        state: "inactive",
      },
      ...listPassChanges(pass, findPass(passIndex + rowCount) ? "hidden" : "inactive"),
    ];
    return {
      key: `pass-${passIndex}`,
      lineIndex: pass.lineIndex,
      rowIndex: passIndex % rowCount,
      changes,
    };
  }

  return {
    getRowIndex: (passIndex) => passIndex % rowCount,
    listEntries: (passIndex) =>
      Array.from({ length: 2 * rowCount }, (_, offset) => passIndex - rowCount + offset)
        .filter((index) => index >= passIndex - 1 || !findPass(index + rowCount))
        .flatMap((index) => findEntry(index) ?? []),
  };
}
