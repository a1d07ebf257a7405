import { randomUUID } from "node:crypto";

import { createAccountFunctions } from "@/functions/account/accountFunctions";

import { callInProcess } from "./inProcessCalls";

export const sentMails = [];

const accountFunctions = createAccountFunctions({
  send: async (mail) => void sentMails.push(mail),
});

export function callAccountFunction(name, data, options) {
  return callInProcess(accountFunctions[name], data, options);
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Requests a code and returns it, as read from the mail. */
export async function requestCode(email, options) {
  await callAccountFunction("requestSignInCode", { email }, options);
  return sentMails.at(-1).text.match(/\b\d{6}\b/)[0];
}

export function createIncorrectCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, "0");
}
