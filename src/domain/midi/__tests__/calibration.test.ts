import { addCalibrationHit, type CalibrationHit, measureCalibration } from "../calibration";

const BEAT_MS = 750;
const FIRST_MEASURED_CLICK_MS = 4 * BEAT_MS;

function playOffsets(offsetsMs: number[]): CalibrationHit[] {
  return offsetsMs
    .map((offsetMs, index) => FIRST_MEASURED_CLICK_MS + index * BEAT_MS + offsetMs)
    .reduce(addCalibrationHit, []);
}

function repeatOffsets(offsetsMs: number[], count: number): number[] {
  return Array.from({ length: count }, () => offsetsMs).flat();
}

test("there is no result before 16 hits", () => {
  expect(measureCalibration(playOffsets(repeatOffsets([40], 15)))).toBeNull();
});

test("the result is the median, which two outliers do not change", () => {
  const hits = playOffsets([...repeatOffsets([40], 14), 300, 400]);

  expect(measureCalibration(hits)).toEqual({ status: "measured", offsetMs: 40 });
});

test.each([-50, 0, 220, 500])("a delay of %i ms is measured", (offsetMs) => {
  expect(measureCalibration(playOffsets(repeatOffsets([offsetMs], 16)))).toEqual({
    status: "measured",
    offsetMs,
  });
});

test.each([-51, 501])("a delay of %i ms is refused", (offsetMs) => {
  expect(measureCalibration(playOffsets(repeatOffsets([offsetMs], 16)))).toEqual({
    status: "outOfRange",
  });
});

test("a scattered attempt is refused", () => {
  expect(measureCalibration(playOffsets(repeatOffsets([0, 60, 120, 180], 4)))).toEqual({
    status: "scattered",
  });
});

test("hits on the first four clicks are ignored", () => {
  expect(addCalibrationHit([], 3 * BEAT_MS + 40)).toEqual([]);
});

test("a second hit on one click is ignored", () => {
  const hits = playOffsets([40]);

  expect(addCalibrationHit(hits, FIRST_MEASURED_CLICK_MS + 90)).toEqual(hits);
});
