// Usage: npm run dev -- [--lan] [--port <first of ten consecutive ports>]
import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { DEFAULT_APP_PORT, getPorts } from "@/dev/environment";
import { seedTestLearner, TEST_LEARNER } from "@/dev/seed/testLearner";
import { startSampleSite } from "@/dev/video/sampleSiteServer";
import { getOptionalSetting } from "@/functions/platform/settings";

import { connectAdminSdk } from "./adminSdk";
import { startEmulators } from "./emulators";
import { assertJavaInstalled, assertPortsFree, SetupError } from "./prerequisites";
import { runProgram, superviseProcess } from "./processes";
import { warmUpFunctions, warmUpWebBundle } from "./warmUp";

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanEntry) throw new SetupError("--lan needs a network connection, and there is none.");
  return lanEntry.address;
}

function startExpo(port: number, isLan: boolean, modelName: string | undefined): void {
  const cliArguments = [
    "start",
    "dev",
    "--dev-client",
    "--scheme",
    "verbena",
    "--port",
    String(port),
    isLan ? "--lan" : "--localhost",
  ];
  const env = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    ...process.env,
    EXPO_PUBLIC_AI_MODEL: modelName,
  };
  superviseProcess(spawn("expo", cliArguments, { env, stdio: ["ignore", "inherit", "inherit"] }));
}

runProgram(async () => {
  const { values: options } = parseArgs({
    options: {
      lan: { type: "boolean", default: false },
      port: { type: "string", default: String(DEFAULT_APP_PORT) },
    },
  });
  const ports = getPorts(Number(options.port));
  const bindHost = options.lan ? "0.0.0.0" : "127.0.0.1";
  const lanAddress = options.lan ? getLanAddress() : undefined;
  const appUrl = `http://${lanAddress ?? "localhost"}:${ports.app}`;

  assertJavaInstalled();
  await assertPortsFree(Object.values(ports), bindHost);

  if (existsSync(".env")) process.loadEnvFile(".env");
  process.env.SAMPLE_SITE_URL = `http://${lanAddress ?? "127.0.0.1"}:${ports.sampleSite}`;
  const modelName = getOptionalSetting("AI_BASE_URL") && getOptionalSetting("AI_MODEL");

  console.log("Starting Verbena…");
  startExpo(ports.app, options.lan, modelName);
  startSampleSite(ports.sampleSite, bindHost);
  await Promise.all([
    warmUpWebBundle(`http://localhost:${ports.app}`),
    startEmulators({
      workingDirectory: "build/dev-emulators",
      functionsEntryPoint: "dev/functions.ts",
      host: bindHost,
      ports,
      dataDirectory: ".cache/dev-data",
    }),
  ]);
  connectAdminSdk(ports);
  await Promise.all([seedTestLearner(), warmUpFunctions(ports)]);

  console.log(`
Verbena is ready. Ctrl-C stops it and keeps your data.

  App            ${appUrl}
  Email          ${TEST_LEARNER.email}
  Password       ${TEST_LEARNER.password}
  Sample videos  ${process.env.SAMPLE_SITE_URL}
  AI             ${modelName ?? "scripted stand-in (set AI_BASE_URL in .env for a real model)"}
`);
});
