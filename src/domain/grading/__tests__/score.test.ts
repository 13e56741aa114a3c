import { getAccuracy, getStars } from "../score";

const NO_COUNTS = { perfect: 0, early: 0, late: 0, missed: 0, extra: 0 };

test("an early or late note earns half of a perfect one", () => {
  expect(getAccuracy({ ...NO_COUNTS, perfect: 1, early: 1, late: 1, missed: 1 })).toBe(50);
});

test("an extra hit costs a quarter of a note", () => {
  expect(getAccuracy({ ...NO_COUNTS, perfect: 10, extra: 2 })).toBe(95);
});

test("accuracy does not fall below 0", () => {
  expect(getAccuracy({ ...NO_COUNTS, missed: 2, extra: 5 })).toBe(0);
});

test("there is no accuracy without notes", () => {
  expect(getAccuracy({ ...NO_COUNTS, extra: 3 })).toBeNull();
});

test("an accuracy on a threshold has no floating-point error", () => {
  // Computed from two fractions, this accuracy is 85.00000000000001.
  expect(getAccuracy({ ...NO_COUNTS, perfect: 23, missed: 2, extra: 7 })).toBe(85);
});

test.each([
  [69.99, 0],
  [70, 1],
  [84.99, 1],
  [85, 2],
  [94.99, 2],
  [95, 3],
])("an accuracy of %d earns %d stars", (accuracy, stars) => {
  expect(getStars(accuracy)).toBe(stars);
});
