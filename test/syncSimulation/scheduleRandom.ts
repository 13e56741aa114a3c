import { createSeededRandom } from "@dev/seededRandom";

export type ScheduleRandom = ReturnType<typeof createScheduleRandom>;

export function createScheduleRandom(seed: number) {
  const { getUniform } = createSeededRandom(seed);
  let serialNumber = 0;

  /** Returns an integer from 0 to `limit` - 1. */
  const getInteger = (limit: number) => Math.floor(getUniform() * limit);
  const pickOptionalItem = <Item>(items: readonly Item[]) => items[getInteger(items.length)];

  return {
    getInteger,
    pickOptionalItem,
    pickItem: <Item>(items: readonly [Item, ...Item[]]) => pickOptionalItem(items) ?? items[0],
    createId: () => `00000000-0000-4000-8000-${String(++serialNumber).padStart(12, "0")}`,
    createName: () => `Name ${++serialNumber}`,
  };
}
