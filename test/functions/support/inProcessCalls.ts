import { randomUUID } from "node:crypto";

import { decodeCallableError } from "@/core/contracts/callableErrors";
import { createSyncFunctions } from "@/functions/sync/syncFunctions";

/** The `auth` of a request whose ID token has been verified. `authTime` is in epoch seconds. */
export function createCallerAuth(userId, authTime = Math.floor(Date.now() / 1000)) {
  return { uid: userId, token: { auth_time: authTime } };
}

/** Runs a function against the emulators without starting an emulator worker for it. */
export function callInProcess(callable, data, { auth, forwardedFor = randomUUID() } = {}) {
  const rawRequest = { headers: { "x-forwarded-for": forwardedFor } };
  return callable.run({ data, auth, rawRequest }).catch((error) => {
    throw decodeCallableError(error);
  });
}

/** Runs `sync` as the owner of the request's store. */
export function callSync(request) {
  return callInProcess(createSyncFunctions().sync, request, {
    auth: createCallerAuth(request.user_id),
  });
}
