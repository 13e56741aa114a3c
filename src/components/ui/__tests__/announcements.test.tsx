import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { recordAnnouncements } from "@test/announcements";

import { Notice } from "../Notice";
import { TextField } from "../TextField";

test.each([
  ["a notice", <Notice key="notice" title="Not saved" message="Try again." />],
  ["a field's error", <TextField key="field" label="Name" error="Not saved. Try again." />],
])("%s is announced explicitly on iOS only", async (_name, element) => {
  const listAnnouncements = recordAnnouncements();
  await render(element);
  const expected = Platform.OS === "ios" ? ["Not saved. Try again."] : [];
  expect(listAnnouncements()).toEqual(expected);
});
