import {
  confirmEmailContract,
  deleteAccountContract,
  getAccountStatusContract,
  getAllowanceContract,
  requestSignInCodeContract,
  signInWithCodeContract,
} from "@/core/contracts/account";
import { loadAllowance } from "@/functions/ai/allowance";
import { defineCallable, definePublicCallable, type Callable } from "@/functions/platform/callable";

import { authenticateDeletion, deleteAccount, isAccountDeleted } from "./accountDeletion";
import { createCodeMail } from "./codeMail";
import { countCodeRequest, getCallerKey } from "./codeRequestLimits";
import { confirmEmail, signInWithCode } from "./codeSignIn";
import type { Mailer } from "./Mailer";
import { issueSignInCode } from "./signInCodes";

export function createAccountFunctions(mailer: Mailer): Record<string, Callable> {
  return {
    // It never looks the account up, so neither its result nor its timing shows whether one exists.
    requestSignInCode: definePublicCallable(
      requestSignInCodeContract,
      async ({ input: { email }, request }) => {
        await countCodeRequest(email, getCallerKey(request.rawRequest.headers));
        await mailer.send(createCodeMail(email, await issueSignInCode(email)));
        return {};
      },
    ),

    signInWithCode: definePublicCallable(signInWithCodeContract, ({ input }) =>
      signInWithCode(input),
    ),

    confirmEmail: defineCallable(confirmEmailContract, async ({ userId, input }) => {
      await confirmEmail(userId, input.code);
      return {};
    }),

    deleteAccount: definePublicCallable(
      deleteAccountContract,
      async ({ request }) => {
        await deleteAccount(await authenticateDeletion(request));
        return {};
      },
      { memory: "512MiB" },
    ),

    getAccountStatus: definePublicCallable(getAccountStatusContract, async ({ input }) => ({
      is_deleted: await isAccountDeleted(input.user_id),
    })),

    getAllowance: defineCallable(getAllowanceContract, async ({ userId }) => {
      const { usedCount, limit } = await loadAllowance(userId);
      return { used_count: usedCount, limit };
    }),
  };
}
