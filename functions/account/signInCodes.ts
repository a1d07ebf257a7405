import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

import { addMinutes } from "date-fns/addMinutes";
import { Timestamp, type DocumentReference } from "firebase-admin/firestore";

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@/core/account/credentials";
import { AppError } from "@/core/errors";
import { getDatabase } from "@/functions/platform/firebase";
import { isWriteConflict } from "@/functions/platform/writeConflicts";

import { hashDocumentId } from "./documentIds";

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

type StoredCode = { hash: Buffer; salt: Buffer; remaining_attempts: number; expires_at: Timestamp };

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

export function getSignInCodeRef(email: string): DocumentReference {
  return getDatabase().collection("signInCodes").doc(hashDocumentId(email));
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueSignInCode(email: string, now = Date.now()): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const salt = randomBytes(SALT_BYTE_COUNT);
  await getSignInCodeRef(email).set({
    hash: await deriveKey(code, salt, HASH_BYTE_COUNT),
    salt,
    remaining_attempts: MAX_ATTEMPT_COUNT,
    expires_at: Timestamp.fromDate(addMinutes(now, CODE_LIFETIME_MINUTES)),
  } satisfies StoredCode);
  return code;
}

/** Resolves at most once per issued code. Every other call rejects with the reason. */
export async function redeemSignInCode(email: string, code: string): Promise<void> {
  const snapshot = await getSignInCodeRef(email).get();
  const stored = snapshot.data() as StoredCode | undefined;
  if (!stored || stored.remaining_attempts === 0 || stored.expires_at.toMillis() <= Date.now()) {
    throw new AppError("code_expired");
  }

  const hash = await deriveKey(code, stored.salt, HASH_BYTE_COUNT);
  const isCorrect = timingSafeEqual(hash, stored.hash);
  const remaining_attempts = isCorrect ? 0 : stored.remaining_attempts - 1;
  try {
    // Of concurrent guesses, only the one that is counted here learns its result.
    await snapshot.ref.update({ remaining_attempts }, { lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    throw isWriteConflict(error) ? new AppError("too_many_attempts") : error;
  }
  if (!isCorrect) throw new AppError("code_incorrect", { remaining_attempts });
}
