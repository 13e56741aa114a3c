import { type DrumVoice, isFootVoice } from "@/domain/lesson/voices";

/** Left to right as on a right-handed kit: cymbals, then drums, then pedals. */
const PAD_ORDER: readonly DrumVoice[] = [
  "hhClosed",
  "hhOpen",
  "crash",
  "ride",
  "rideBell",
  "crossStick",
  "snare",
  "rimshot",
  "tom1",
  "tom2",
  "floorTom",
  "hhPedal",
  "kick",
];

const HAND_ROW_COUNTS = [1, 2, 3];

/** Two thumbs play side by side, so an added row must enlarge the pads by at least this factor. */
const MIN_GAIN_PER_ROW = 1.15;

type Size = { width: number; height: number };

export type PadFrame = Size & { voice: DrumVoice; left: number; top: number };

/** Tiles `size` with one frame for each voice. There are no gaps, so every touch hits a pad. */
export function layoutPads(
  voices: readonly DrumVoice[],
  size: Size,
  isLeftHanded: boolean,
): PadFrame[] {
  const rows = selectRows(
    PAD_ORDER.filter((voice) => voices.includes(voice)),
    size,
  );
  const height = size.height / rows.length;
  return rows.flatMap((row, rowIndex) => {
    const width = size.width / row.length;
    return row.map((voice, index) => {
      const columnIndex = isLeftHanded ? row.length - 1 - index : index;
      return { voice, left: columnIndex * width, top: rowIndex * height, width, height };
    });
  });
}

export function findPadAt(frames: readonly PadFrame[], x: number, y: number): PadFrame | undefined {
  return frames.find(
    ({ left, top, width, height }) =>
      x >= left && x <= left + width && y >= top && y <= top + height,
  );
}

function selectRows(voices: DrumVoice[], size: Size): DrumVoice[][] {
  const handVoices = voices.filter((voice) => !isFootVoice(voice));
  const footVoices = voices.filter(isFootVoice);
  let bestRows = [voices];
  for (const handRowCount of HAND_ROW_COUNTS) {
    const rows = [...splitEvenly(handVoices, handRowCount), footVoices].filter(
      (row) => row.length > 0,
    );
    if (getShortestSide(rows, size) > getShortestSide(bestRows, size) * MIN_GAIN_PER_ROW) {
      bestRows = rows;
    }
  }
  return bestRows;
}

function splitEvenly(voices: DrumVoice[], rowCount: number): DrumVoice[][] {
  const getStartIndex = (rowIndex: number) => Math.floor((voices.length * rowIndex) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    voices.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
  );
}

function getShortestSide(rows: DrumVoice[][], size: Size): number {
  return Math.min(size.height / rows.length, ...rows.map((row) => size.width / row.length));
}
