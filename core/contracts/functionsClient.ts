import { httpsCallable, type Functions, type HttpsCallable } from "firebase/functions";

import { decodeCallableError } from "./callableErrors";
import type {
  Contract,
  ContractChunk,
  ContractOutput,
  ContractRequest,
  StreamingContract,
} from "./contract";
import { AppError } from "../errors";

/** Calls the backend. Every rejection is an `AppError`. */
export type FunctionsClient = {
  call<C extends Contract>(contract: C, input: ContractRequest<C>): Promise<ContractOutput<C>>;
  stream<C extends StreamingContract>(
    contract: C,
    input: ContractRequest<C>,
    onChunk: (chunk: ContractChunk<C>) => void,
  ): Promise<ContractOutput<C>>;
};

async function readStream(
  callable: HttpsCallable,
  input: unknown,
  signal: AbortSignal,
  onChunk: (chunk: unknown) => void,
): Promise<unknown> {
  const { stream, data } = await callable.stream(input, { signal });
  // A failure rejects both `stream` and `data`; the loop below reports it.
  data.catch(() => undefined);
  for await (const chunk of stream) onChunk(chunk);

  // `data` has settled by now, unless the response was cut off: then it never does.
  const result = await Promise.race([data, undefined]);
  if (result === undefined) throw new AppError("network_unavailable");
  return result;
}

export function createFunctionsClient(functions: Functions): FunctionsClient {
  return {
    async call<C extends Contract>(contract: C, input: ContractRequest<C>) {
      const timeout = contract.timeoutSeconds * 1000;
      try {
        const { data } = await httpsCallable(functions, contract.name, { timeout })(input);
        return contract.output.parse(data) as ContractOutput<C>;
      } catch (error) {
        throw decodeCallableError(error);
      }
    },

    async stream<C extends StreamingContract>(
      contract: C,
      input: ContractRequest<C>,
      onChunk: (chunk: ContractChunk<C>) => void,
    ) {
      // The SDK applies no timeout to streams.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), contract.timeoutSeconds * 1000);
      try {
        const callable = httpsCallable(functions, contract.name);
        const data = await readStream(callable, input, controller.signal, (chunk) =>
          onChunk(contract.chunk.parse(chunk) as ContractChunk<C>),
        );
        return contract.output.parse(data) as ContractOutput<C>;
      } catch (error) {
        throw controller.signal.aborted ? new AppError("timeout") : decodeCallableError(error);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
