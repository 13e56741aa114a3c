import { describeRefusal } from "../refusal";

test("a nested field is named in the user's words", () => {
  const message = describeRefusal({ code: "invalid_request", field: "composition.cells.3.step" });

  expect(message).toBe("Only on this device: your account couldn’t accept its notes.");
});

test("an unknown field is not shown", () => {
  const message = describeRefusal({ code: "invalid_request", field: "deviceId" });

  expect(message).toBe("Only on this device: your account couldn’t accept it.");
});
