/** `fraction` is 0 to 1; 0.5 gives the median. Interpolates between values. NaN for no values. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  const position = (sorted.length - 1) * fraction;
  const lower = sorted[Math.floor(position)] ?? NaN;
  const upper = sorted[Math.ceil(position)] ?? NaN;
  return lower + (upper - lower) * (position % 1);
}
