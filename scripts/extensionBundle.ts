import { cpSync, rmSync } from "node:fs";

import { build } from "esbuild";

type ExtensionBuild = {
  popupEntryPoint: string;
  outputDirectory: string;
  /** Inlined where the entry point reads `process.env.<name>`. */
  settings: Record<string, string>;
};

/** Writes an unpacked extension to `outputDirectory`. */
export async function bundleExtension({
  popupEntryPoint,
  outputDirectory,
  settings,
}: ExtensionBuild): Promise<void> {
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync("extension/public", outputDirectory, { recursive: true });
  await build({
    entryPoints: {
      popup: popupEntryPoint,
      background: "extension/background.ts",
      styles: "extension/styles/index.css",
    },
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    target: "chrome120",
    jsx: "automatic",
    loader: { ".ttf": "file", ".svg": "dataurl" },
    define: Object.fromEntries(
      Object.entries(settings).map(([name, value]) => [
        `process.env.${name}`,
        JSON.stringify(value),
      ]),
    ),
  });
}
