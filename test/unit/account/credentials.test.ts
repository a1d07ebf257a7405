import { expect, test } from "vitest";

import { decodeAuthError } from "@/core/account/authErrors";
import { codeSchema, emailSchema, newPasswordSchema } from "@/core/account/credentials";

test("an address is trimmed and lower-cased", () => {
  expect(emailSchema.parse("Ana@Example.com ")).toBe("ana@example.com");
});

test.each([
  "",
  "ana",
  "ana@example",
  "ana@example.com, eve@example.com",
  "ana@example.com\r\nBcc: eve@example.com",
  `${"a".repeat(250)}@example.com`,
])("the address %j is refused", (email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});

test.each([" 012345\n", "012 345", "012-345", "٠١٢٣٤٥", "۰۱۲۳۴۵", "०१२३४५", "０１２３４５"])(
  "the code %j is 012345",
  (code) => expect(codeSchema.parse(code)).toBe("012345"),
);

test.each(["", "12345", "1234567", "12345a", 123456])("the code %j is refused", (code) => {
  expect(codeSchema.safeParse(code).success).toBe(false);
});

test("a password keeps its spaces", () => {
  expect(newPasswordSchema.parse(" two words ")).toBe(" two words ");
});

test.each([
  ["auth/user-not-found", "invalid_credentials"],
  ["auth/wrong-password", "invalid_credentials"],
  ["auth/network-request-failed", "network_unavailable"],
  ["auth/unlisted", "internal"],
])("the Firebase error %s decodes to %s", (code, expectedCode) => {
  expect(decodeAuthError({ code }).code).toBe(expectedCode);
});
