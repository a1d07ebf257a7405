import type { ErrorParams } from "../errors";

/** The learner-facing wording for every code in `Codes`. */
export type ErrorMessages<Codes extends readonly string[]> = Record<
  Codes[number],
  string | ((params: ErrorParams) => string)
>;
