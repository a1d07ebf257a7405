import { spawn } from "node:child_process";
import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { stripVTControlCharacters } from "node:util";

import { context } from "esbuild";
import which from "which";

import { FIREBASE_OPTIONS, type Ports } from "@/dev/environment";
import { createFunctionsBuildOptions } from "@/scripts/functionsBundle";

import { registerCleanup, superviseProcess } from "./processes";

const PINNED_CLI_PACKAGE = "firebase-tools@14.27.0";
const READY_MESSAGE = "All emulators ready";
/** Function output, errors and downloads. The rest of the CLI's output is routine. */
const NOTABLE_LINE_PATTERN = /^>(?!.*callable-request-verification)|error|downloading/i;

type EmulatorOptions = {
  /** Receives the configuration, functions bundle and logs. The CLI does not watch dot-directories. */
  workingDirectory: string;
  functionsEntryPoint: string;
  host: string;
  ports: Ports;
  /** Where data is saved on exit and loaded from on start. Without it, data is discarded. */
  dataDirectory?: string;
};

function writeJsonFile(filePath: string, value: unknown): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, null, 2));
}

function writeConfiguration({ workingDirectory, host, ports }: EmulatorOptions): void {
  writeJsonFile(path.join(workingDirectory, "firebase.json"), {
    functions: { source: "functions" },
    firestore: { rules: "firestore.rules" },
    emulators: {
      auth: { host, port: ports.auth },
      functions: { host, port: ports.functions },
      firestore: {
        host: "127.0.0.1",
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      hub: { host: "127.0.0.1", port: ports.hub },
      logging: { host: "127.0.0.1", port: ports.logging },
      eventarc: { host: "127.0.0.1", port: ports.eventarc },
      tasks: { host: "127.0.0.1", port: ports.tasks },
      ui: { enabled: false },
    },
  });
  copyFileSync("firestore.rules", path.join(workingDirectory, "firestore.rules"));
  // A recent fetch time stops the CLI from downloading its message of the day.
  writeJsonFile(path.join(workingDirectory, "configstore/firebase-tools.json"), {
    motd: { fetched: Date.now() },
  });
}

async function watchFunctions({
  functionsEntryPoint,
  workingDirectory,
}: EmulatorOptions): Promise<void> {
  const build = await context({
    ...createFunctionsBuildOptions(functionsEntryPoint, path.join(workingDirectory, "functions")),
    // The CLI's discovery process does not inherit our environment, and would probe for a cloud host.
    banner: { js: 'process.env.METADATA_SERVER_DETECTION ??= "none";' },
  });
  registerCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();
}

function spawnFirebaseCli({ workingDirectory, ports, dataDirectory }: EmulatorOptions): Readable {
  const [command, ...commandArguments] = which.sync("firebase", { nothrow: true })
    ? ["firebase"]
    : ["npx", "--yes", PINNED_CLI_PACKAGE];
  const cliArguments = [
    ...[
      "emulators:start",
      "--only",
      "auth,firestore,functions",
      "--project",
      FIREBASE_OPTIONS.projectId,
    ],
    ...(dataDirectory ? ["--import", path.resolve(dataDirectory), "--export-on-exit"] : []),
  ];
  const temporaryDirectory = path.join(tmpdir(), `verbena-${ports.hub}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  if (dataDirectory) mkdirSync(dataDirectory, { recursive: true });

  const child = spawn(command, [...commandArguments, ...cliArguments], {
    cwd: workingDirectory,
    // In its own process group it gets exactly one SIGINT, ours. A second would abort the data export.
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      XDG_CONFIG_HOME: path.resolve(workingDirectory),
      // The CLI finds its hub through a file named after the project, which dev and tests share.
      TMPDIR: temporaryDirectory,
      CI: "true",
      NO_UPDATE_NOTIFIER: "1",
      METADATA_SERVER_DETECTION: "none",
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
      FUNCTIONS_DISCOVERY_TIMEOUT: "90",
    },
  });
  superviseProcess(child, () => child.pid && process.kill(-child.pid, "SIGINT"));
  return child.stdout;
}

/** Starts the Auth, Firestore and Functions emulators. Functions rebuild when their source changes. */
export async function startEmulators(options: EmulatorOptions): Promise<void> {
  writeConfiguration(options);
  await watchFunctions(options);

  const outputLines = createInterface({ input: spawnFirebaseCli(options) });
  await new Promise<void>((resolve) => {
    outputLines.on("line", (line) => {
      const text = stripVTControlCharacters(line);
      if (NOTABLE_LINE_PATTERN.test(text)) console.log(text);
      if (text.includes(READY_MESSAGE)) resolve();
    });
  });
}
