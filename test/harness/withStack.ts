// Usage: withStack.ts [command...]. Runs the command against the test emulators and web server,
// starting them unless they are already up. Without a command, they stay up until Ctrl-C.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

import { startEmulators } from "@/dev/cli/emulators";
import { assertJavaInstalled, assertPortsFree, isPortFree } from "@/dev/cli/prerequisites";
import { runProgram, shutDown } from "@/dev/cli/processes";
import { startSampleSite } from "@/dev/video/sampleSiteServer";

import { APP_URL, FUNCTION_SETTINGS, PORTS } from "./environment";

const HOST = "127.0.0.1";

async function startStack() {
  assertJavaInstalled();
  await assertPortsFree(Object.values(PORTS), HOST);
  Object.assign(process.env, FUNCTION_SETTINGS);
  await startEmulators({
    workingDirectory: "build/test-emulators",
    functionsEntryPoint: "test/harness/functions.ts",
    host: HOST,
    ports: PORTS,
  });
  startSampleSite(PORTS.sampleSite, HOST);
  createServer(sirv("dev/build/web", { single: true, dev: true, etag: true })).listen(
    PORTS.app,
    HOST,
  );
  console.log(`Test stack ready at ${APP_URL}`);
}

runProgram(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (await isPortFree(PORTS.app)) await startStack();
  if (!command) return;

  const [exitCode] = await once(spawn(command, commandArguments, { stdio: "inherit" }), "exit");
  await shutDown(exitCode ?? 1);
});
