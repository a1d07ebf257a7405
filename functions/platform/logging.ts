import * as logger from "firebase-functions/logger";

/** Logs an error's type, code and stack frames. Its message is omitted: it can quote user input. */
export function logError(summary: string, error: unknown): void {
  if (!(error instanceof Error)) {
    logger.error(summary, { errorType: typeof error });
    return;
  }
  logger.error(summary, {
    errorType: error.name,
    errorCode: "code" in error ? error.code : undefined,
    stackFrames: error.stack?.split("\n").filter((line) => /^\s+at .+:\d+:\d+\)?$/.test(line)),
  });
}
