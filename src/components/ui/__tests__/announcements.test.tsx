import { render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { Notice } from "../Notice";
import { TextField } from "../TextField";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

test.each([
  ["a notice", <Notice key="notice" title="Not saved" message="Try again." />],
  ["a field's error", <TextField key="field" label="Name" error="Not saved. Try again." />],
])("%s is announced explicitly on iOS only", async (_name, element) => {
  await render(element);
  const expected = Platform.OS === "ios" ? ["Not saved. Try again."] : [];
  expect(announce.mock.calls.map(([text]) => text)).toEqual(expected);
});
