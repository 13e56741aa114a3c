import type { BarGrades, GradeCounts } from "./types";

export const PASS_ACCURACY = 70;

/** The minimum accuracy for one, two and three stars. */
export const STAR_ACCURACIES = [PASS_ACCURACY, 85, 95] as const;

export function sumCounts(countsList: readonly GradeCounts[]): GradeCounts {
  const total = { perfect: 0, early: 0, late: 0, missed: 0, extra: 0 };
  for (const counts of countsList) {
    total.perfect += counts.perfect;
    total.early += counts.early;
    total.late += counts.late;
    total.missed += counts.missed;
    total.extra += counts.extra;
  }
  return total;
}

export function countGrades(bars: readonly BarGrades[]): GradeCounts {
  const counts = { perfect: 0, early: 0, late: 0, missed: 0, extra: 0 };
  for (const bar of bars) {
    for (const note of bar.notes) counts[note.grade] += 1;
    counts.extra += bar.extras.length;
  }
  return counts;
}

export function countExpectedNotes(counts: GradeCounts): number {
  return counts.perfect + counts.early + counts.late + counts.missed;
}

/**
 * Returns 0 to 100, or null when no note was expected. The only division is one of two integers,
 * so an accuracy that is mathematically equal to a threshold also compares as equal.
 */
export function getAccuracy(counts: GradeCounts): number | null {
  const expectedCount = countExpectedNotes(counts);
  if (expectedCount === 0) return null;
  const points = 100 * counts.perfect + 50 * (counts.early + counts.late) - 25 * counts.extra;
  return Math.max(0, points / expectedCount);
}

export function getStars(accuracy: number): number {
  return STAR_ACCURACIES.filter((minimum) => accuracy >= minimum).length;
}
