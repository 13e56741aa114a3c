import { normalizeName } from "../../text/normalizeName";
import { getNameError } from "../name";
import { addTap, getTappedBpm, parseBpm } from "../tempoInput";

describe("names", () => {
  test("a pasted name loses its outer spaces and line breaks", () => {
    expect(normalizeName(" Sunday\ngroove\u00a0")).toBe("Sunday groove");
  });

  test("the length is counted in code points", () => {
    expect(getNameError("🥁".repeat(40))).toBeUndefined();
    expect(getNameError("🥁".repeat(41))).toBe("Use at most 40 characters. This name has 41.");
  });
});

describe("parseBpm", () => {
  test.each([
    ["40", 40],
    ["240", 240],
    [" 092 ", 92],
    ["120 BPM", 120],
  ])("reads %j as %d", (text, bpm) => {
    expect(parseBpm(text)).toEqual({ bpm });
  });

  test.each(["39", "241", "-90", "", "fast", "92.5", "1e2"])(
    "refuses %j and gives the range",
    (text) => {
      expect(parseBpm(text).error).toContain("from 40 to 240");
    },
  );
});

describe("tap tempo", () => {
  test.each([
    ["one tap gives no tempo", [0], undefined],
    ["uneven taps are averaged", [0, 480, 1020, 1500], 120],
    ["a pause starts a new series", [0, 300, 5000, 6000], 60],
    ["fast taps stop at the maximum", [0, 100], 240],
  ])("%s", (_title, tapTimesMs, expected) => {
    expect(getTappedBpm(tapTimesMs.reduce<number[]>(addTap, []))).toBe(expected);
  });
});
