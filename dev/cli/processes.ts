import type { ChildProcess } from "node:child_process";
import { once } from "node:events";

import { SetupError } from "./prerequisites";

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let isShuttingDown = false;

/** Registers work to do on Ctrl-C, on a failure, or on `shutDown`. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.allSettled(cleanups.map(async (cleanup) => cleanup()));
  process.exit(exitCode);
}

/** Ties a long-running child to this process: when either ends, so does the other. */
export function superviseProcess(
  child: ChildProcess,
  interrupt = (): unknown => child.kill("SIGINT"),
): void {
  const exit = once(child, "exit");
  void exit.then(([exitCode]) => shutDown(exitCode ?? 1));
  registerCleanup(() => {
    if (child.exitCode === null) interrupt();
    return exit;
  });
}

/** Runs a command-line program, and its cleanups when it fails or is interrupted. */
export function runProgram(main: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutDown(130));
  main().catch((error: unknown) => {
    if (!isShuttingDown) console.error(error instanceof SetupError ? error.message : error);
    return shutDown(1);
  });
}
