import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from "firebase-functions/https";

import type {
  Contract,
  ContractChunk,
  ContractInput,
  ContractOutput,
} from "@/core/contracts/contract";
import { AppError } from "@/core/errors";

import { loadAccountState, type AccountState } from "./accountState";
import { logError } from "./logging";

export type Callable = CallableFunction<unknown, Promise<unknown>>;

type PublicCall<C extends Contract> = {
  input: ContractInput<C>;
  request: CallableRequest<unknown>;
  /** Does nothing if the caller does not stream, or has disconnected. */
  sendChunk: (chunk: ContractChunk<C>) => void;
};

/** `account` is the state that was read to authenticate the call. */
type Caller = { userId: string; account: AccountState };

export type AuthenticatedCall<C extends Contract> = PublicCall<C> & Caller;

function parseInput<C extends Contract>(contract: C, data: unknown): ContractInput<C> {
  const parsed = contract.input.safeParse(data);
  if (!parsed.success) {
    throw new AppError("invalid_input", { field: String(parsed.error.issues[0].path[0] ?? "") });
  }
  return parsed.data as ContractInput<C>;
}

function toHttpsError(functionName: string, error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = error.code === "unauthenticated" ? "unauthenticated" : "failed-precondition";
    return new HttpsError(status, error.code, { code: error.code, params: error.params });
  }
  logError(`Function ${functionName} failed`, error);
  return new HttpsError("internal", "internal", { code: "internal", params: {} });
}

function getTokenAuth({ auth }: CallableRequest<unknown>): NonNullable<CallableRequest["auth"]> {
  if (!auth) throw new AppError("unauthenticated");
  return auth;
}

export async function authenticateCaller(request: CallableRequest<unknown>): Promise<Caller> {
  const { uid, token } = getTokenAuth(request);
  const account = await loadAccountState(uid);
  if (token.auth_time < account.min_auth_time) throw new AppError("session_revoked");
  return { userId: uid, account };
}

function createCallable<C extends Contract, Identity>(
  contract: C,
  identifyCaller: (request: CallableRequest<unknown>) => Promise<Identity>,
  handleCall: (call: PublicCall<C> & Identity) => Promise<ContractOutput<C>>,
  options: CallableOptions,
): Callable {
  const { name, timeoutSeconds } = contract;
  return onCall({ timeoutSeconds, ...options }, async (request, response) => {
    try {
      const caller = await identifyCaller(request);
      const input = parseInput(contract, request.data);
      const sendChunk = (chunk: unknown): void => {
        // It rejects if the connection is lost, and an unhandled rejection ends the instance.
        response?.sendChunk(chunk).catch(() => undefined);
      };
      return await handleCall({ ...caller, input, request, sendChunk });
    } catch (error) {
      throw toHttpsError(name, error);
    }
  });
}

/** Defines a function for signed-in learners. A thrown `AppError` reaches the app as its code. */
export function defineCallable<C extends Contract>(
  contract: C,
  handleCall: (call: AuthenticatedCall<C>) => Promise<ContractOutput<C>>,
  options: CallableOptions = {},
): Callable {
  return createCallable(contract, authenticateCaller, handleCall, options);
}

/**
 * `defineCallable` with one round trip less: `prefetch` runs while the session is being checked.
 * It must only read, because the session may turn out to be revoked.
 */
export function definePrefetchingCallable<C extends Contract, Prefetched>(
  contract: C,
  prefetch: (userId: string, input: ContractInput<C>) => Promise<Prefetched>,
  handleCall: (call: AuthenticatedCall<C>, prefetched: Prefetched) => Promise<ContractOutput<C>>,
  options: CallableOptions = {},
): Callable {
  const handlePublicCall = async (call: PublicCall<C>): Promise<ContractOutput<C>> => {
    const prefetched = prefetch(getTokenAuth(call.request).uid, call.input);
    // Awaited second, so that the error of a refused session takes precedence.
    prefetched.catch(() => undefined);
    const caller = await authenticateCaller(call.request);
    return handleCall({ ...call, ...caller }, await prefetched);
  };
  return definePublicCallable(contract, handlePublicCall, options);
}

/** Defines a function that anyone may call. */
export function definePublicCallable<C extends Contract>(
  contract: C,
  handleCall: (call: PublicCall<C>) => Promise<ContractOutput<C>>,
  options: CallableOptions = {},
): Callable {
  return createCallable(contract, async () => ({}), handleCall, options);
}
