import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

/** A problem with the developer's machine, reported as one sentence without a stack trace. */
export class SetupError extends Error {}

export function assertJavaInstalled(): void {
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new SetupError(
      "The Firebase emulators need Java 11 or later: install it and run this again.",
    );
  }
}

export async function isPortFree(port: number, host = "127.0.0.1"): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, "listening");
  } catch {
    return false;
  }
  await once(server.close(), "close");
  return true;
}

export async function assertPortsFree(ports: number[], host: string): Promise<void> {
  for (const port of ports) {
    if (!(await isPortFree(port, host))) {
      throw new SetupError(
        `Port ${port} is in use: stop the program that holds it and run this again.`,
      );
    }
  }
}
