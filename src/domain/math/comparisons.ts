/** Figures closer than this differ only by floating-point error. */
export const FLOAT_TOLERANCE = 1e-9;

export function isAtLeast(value: number, minimum: number): boolean {
  return value >= minimum - FLOAT_TOLERANCE;
}

export function isAbove(value: number, limit: number): boolean {
  return value > limit + FLOAT_TOLERANCE;
}

/** Returns the item with the largest key. Later keys break a tie, and then the first item wins. */
export function findMaximum<Item>(
  items: readonly Item[],
  ...keySelectors: ((item: Item) => number)[]
): Item | undefined {
  function isGreater(item: Item, other: Item): boolean {
    for (const getKey of keySelectors) {
      const difference = getKey(item) - getKey(other);
      if (Math.abs(difference) > FLOAT_TOLERANCE) return difference > 0;
    }
    return false;
  }

  let maximum: Item | undefined;
  for (const item of items) {
    if (maximum === undefined || isGreater(item, maximum)) maximum = item;
  }
  return maximum;
}
