import { collectNotices } from "../../../../scripts/licences/collectNotices";
import { LICENCE_SECTIONS } from "../licences.generated";

const NOTICE_NAMES = LICENCE_SECTIONS.flatMap(({ notices }) => notices.map(({ name }) => name));

test("the notices match the installed packages (update with `npm run generate:licences`)", () => {
  expect(LICENCE_SECTIONS).toEqual(collectNotices());
});

test("the notices include indirect dependencies", () => {
  expect(NOTICE_NAMES).toContain("immer");
});

test.each(["jest", "@expo/cli"])("the notices exclude the development tool %s", (name) => {
  expect(NOTICE_NAMES).not.toContain(name);
});
