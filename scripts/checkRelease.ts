// Builds the release entries, and fails if a bundle includes a file from dev/ or test/.
import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { build } from "esbuild";

const EXPORT_DIRECTORY = "build/release-check";
const ESBUILD_ENTRY_POINTS = [
  "functions/index.ts",
  "extension/index.ts",
  "extension/background.ts",
];
const NON_RELEASE_PATH = /^\/?(dev|test)\//;

/** Exports the app for iOS, Android and web, and returns the source files of its bundles. */
function exportApp(): string[] {
  const cliArguments = [
    "export",
    "--platform",
    "all",
    "--source-maps",
    "--no-bytecode",
    "--output-dir",
    EXPORT_DIRECTORY,
  ];
  // Metro caches in TMPDIR, and a DOM component cached by another checkout has that checkout's path.
  const cacheDirectory = path.resolve(".cache/release-export");
  mkdirSync(cacheDirectory, { recursive: true });
  execFileSync("expo", cliArguments, {
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", TMPDIR: cacheDirectory },
  });

  const fileNames = readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: "utf8" });
  const getPaths = (extension: string): string[] =>
    fileNames
      .filter((name) => name.endsWith(extension))
      .map((name) => path.join(EXPORT_DIRECTORY, name));

  for (const bundlePath of getPaths(".js")) {
    console.log(
      `${String(Math.ceil(statSync(bundlePath).size / 1000)).padStart(6)} kB  ${bundlePath}`,
    );
  }
  return getPaths(".map").flatMap((mapPath) => JSON.parse(readFileSync(mapPath, "utf8")).sources);
}

async function listEsbuildSources(): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: ESBUILD_ENTRY_POINTS,
    outdir: EXPORT_DIRECTORY,
    bundle: true,
    packages: "external",
    platform: "node",
    metafile: true,
    write: false,
  });
  return Object.keys(metafile.inputs);
}

async function checkRelease(): Promise<void> {
  const sourcePaths = new Set([...exportApp(), ...(await listEsbuildSources())]);
  if (!sourcePaths.has("/app/App.tsx"))
    throw new Error("The source maps do not list /app/App.tsx: their path format has changed.");

  const forbiddenPaths = [...sourcePaths].filter((sourcePath) => NON_RELEASE_PATH.test(sourcePath));
  if (forbiddenPaths.length > 0)
    throw new Error(`A release bundle includes ${forbiddenPaths.join(", ")}`);
  console.log(
    `None of the ${sourcePaths.size} files in the release bundles is from dev/ or test/.`,
  );
}

void checkRelease();
