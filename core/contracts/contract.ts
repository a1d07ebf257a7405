import type { z } from "zod";

/** The wire format of one callable function, shared by its handler and its callers. */
export type Contract = {
  name: string;
  /** Deadline for the whole call, on the server and in the client. */
  timeoutSeconds: number;
  input: z.ZodType;
  output: z.ZodType;
  /** Present when the function streams partial results. */
  chunk?: z.ZodType;
};

export type StreamingContract = Contract & { chunk: z.ZodType };

/** The input as a caller writes it, before defaults and transforms. */
export type ContractRequest<C extends Contract> = z.input<C["input"]>;
export type ContractInput<C extends Contract> = z.output<C["input"]>;
export type ContractOutput<C extends Contract> = z.output<C["output"]>;
export type ContractChunk<C extends Contract> = z.output<C["chunk"]>;
