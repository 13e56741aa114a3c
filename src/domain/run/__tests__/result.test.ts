import { parseLesson } from "@test/patterns";
import { listSnareHits, playPattern } from "@test/simulatedRun";
import { setSystemDate } from "@test/systemDate";

import { createRunRecord } from "../result";

const LESSON = parseLesson("snare | x x x x | x x x x | x . . . |");

afterEach(() => jest.restoreAllMocks());

test("a session has the local date on which its run started", () => {
  setSystemDate("2027-03-14T23:59:58");
  const result = playPattern(LESSON);
  setSystemDate("2027-03-15T00:00:05");

  expect(createRunRecord(LESSON, result)?.session.localDate).toBe("2027-03-14");
});

test("a loop's session lists its bars and its played tempo", () => {
  const options = { loop: { firstBar: 2, lastBar: 3 }, tempoPct: 70 };
  const result = playPattern(LESSON, { options, hits: listSnareHits(0) });

  expect(createRunRecord(LESSON, result)?.session).toMatchObject({
    loopBars: [2, 3],
    tempoPct: 70,
    bpm: 88,
  });
});

test("a run without hits is not saved", () => {
  expect(createRunRecord(LESSON, playPattern(LESSON, { hits: [] }))).toBeNull();
});

test("a result survives serialization, as navigation parameters must", () => {
  const result = playPattern(LESSON, { hits: listSnareHits(-12, 200, 530) });

  expect(JSON.parse(JSON.stringify(result))).toStrictEqual(result);
});
