import { getQuantile } from "../quantile";

test.each([
  [[30, 10, 20], 0.5, 20],
  [[10, 20, 30, 100], 0.5, 25],
  [[10, 20, 30, 100], 1, 100],
  [[7], 0.99, 7],
])("the quantile of %j at %d is %d", (values, fraction, expectedValue) => {
  expect(getQuantile(values, fraction)).toBe(expectedValue);
});
