import { BLANK_CONTENT } from "../draft";
import { createCopyContent } from "../versions";

test.each([
  ["Sunday", ["Sunday"], "Sunday copy"],
  ["Sunday", ["Sunday", "Sunday copy"], "Sunday copy 2"],
  ["Sunday copy 2", ["Sunday copy", "Sunday copy 2"], "Sunday copy 3"],
  ["🥁".repeat(40), [], `${"🥁".repeat(35)} copy`],
])("a copy of %s beside %j is named %s", (name, existingNames, expectedName) => {
  expect(createCopyContent({ ...BLANK_CONTENT, name }, existingNames).name).toBe(expectedName);
});
