import { spawn, type ChildProcess } from "node:child_process";

/** Runs the Expo CLI without its network calls. `npm run` puts the binary on PATH. */
export function spawnExpo(cliArguments: string[]): ChildProcess {
  return spawn("expo", cliArguments, {
    stdio: ["ignore", "inherit", "inherit"],
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", ...process.env },
  });
}
