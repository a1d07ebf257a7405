import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { build } from "esbuild";
import { expect, onTestFinished, test } from "vitest";

import { createFunctionsBuildOptions, writeLockfile } from "@/scripts/functionsBundle";

function readLockedPackages(directory) {
  const { packages } = JSON.parse(readFileSync(path.join(directory, "package-lock.json"), "utf8"));
  return Object.entries(packages)
    .filter(([location]) => location !== "")
    .map(([location, { version }]) => `${location}@${version}`);
}

test(
  "the bundle locks its transitive dependencies at the repository's versions",
  { timeout: 60_000 },
  async () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), "verbena-functions-"));
    onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
    await build(createFunctionsBuildOptions("functions/index.ts", outputDirectory));

    writeLockfile(outputDirectory);

    const lockedPackages = readLockedPackages(outputDirectory);
    expect(lockedPackages).toContainEqual(expect.stringContaining("@google-cloud/firestore@"));
    expect(readLockedPackages(".")).toEqual(expect.arrayContaining(lockedPackages));
  },
);
