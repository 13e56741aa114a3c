import { extractCode, getEmailError, normalizeEmail } from "../signInInput";

test("an email address is trimmed and lower-cased", () => {
  expect(normalizeEmail("  Drummer@Example.COM\n")).toBe("drummer@example.com");
});

test.each(["drummer@example.com", "o'kit+drums@mail.example.co.uk"])("%s is accepted", (email) => {
  expect(getEmailError(email)).toBeUndefined();
});

test.each([
  ["", "Enter your email address"],
  ["drum mer@example.com", "spaces"],
  ["drummer.example.com", "one @"],
  ["drummer@@example.com", "one @"],
  ["drummer@example", "after the @"],
  ["drummer@example,com", "after the @"],
  ["drummer@example.com.", "after the @"],
])("the error for %j names the cause", (email, expectedText) => {
  expect(getEmailError(email)).toContain(expectedText);
});

test.each([
  ["012", "012"],
  ["012 345", "012345"],
  ["012-345\n", "012345"],
  ["Your code is 012345. It expires in 10 minutes.", "012345"],
  ["98012345", "012345"],
  ["abc", ""],
])("the code in %j is %j", (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
