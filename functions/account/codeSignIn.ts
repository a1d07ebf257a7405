import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import type { signInWithCodeContract } from "@/core/contracts/account";
import type { ContractInput, ContractOutput } from "@/core/contracts/contract";
import { AppError } from "@/core/errors";
import { getAccountStateRef } from "@/functions/platform/accountState";
import { getAdminAuth } from "@/functions/platform/firebase";

import { ignoreUserNotFound } from "./authUsers";
import { redeemSignInCode } from "./signInCodes";

/** The suffix satisfies any password policy that the Firebase project enforces. */
function createRandomPassword(): string {
  return `${randomBytes(24).toString("base64url")}aA1!`;
}

/** Replaces the password, and ends every session that started before. */
async function replacePassword(userId: string, password: string): Promise<void> {
  await getAdminAuth().updateUser(userId, { password });

  // `auth_time` is in whole seconds, so only the next second separates old sessions from new ones.
  const min_auth_time = Math.floor(Date.now() / 1000) + 1;
  await getAccountStateRef(userId).set({ min_auth_time }, { merge: true });
  await sleep(Math.max(0, min_auth_time * 1000 - Date.now()));
  await getAdminAuth().revokeRefreshTokens(userId);
}

/** Signs the owner of `email` in, and creates the account if there is none. */
export async function signInWithCode({
  email,
  code,
  new_password,
}: ContractInput<typeof signInWithCodeContract>): Promise<
  ContractOutput<typeof signInWithCodeContract>
> {
  await redeemSignInCode(email, code);

  const auth = getAdminAuth();
  const user =
    (await auth.getUserByEmail(email).catch(ignoreUserNotFound)) ??
    (await auth.createUser({ email, emailVerified: true }));

  // Anyone can register an address, so a password from before its confirmation is not trusted.
  if (new_password || !user.emailVerified) {
    await replacePassword(user.uid, new_password ?? createRandomPassword());
    // Last, so that the next code repeats the replacement if this call fails before it is complete.
    await auth.updateUser(user.uid, { emailVerified: true });
  }
  return {
    token: await auth.createCustomToken(user.uid),
    was_password_removed: !user.emailVerified && !new_password,
  };
}

/** The caller proves both the session and the mailbox, so the password and the sessions stay. */
export async function confirmEmail(userId: string, code: string): Promise<void> {
  const { email } = await getAdminAuth().getUser(userId);
  if (!email) throw new AppError("not_found");

  await redeemSignInCode(email, code);
  await getAdminAuth().updateUser(userId, { emailVerified: true });
}
