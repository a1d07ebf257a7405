import { build } from "esbuild";
import { expect, test } from "vitest";

// `tsx` resolves the `@/` alias only when it runs in this repository.
test.each([
  "core/text/termKey.ts",
  "core/scheduling/leitner.ts",
  "functions/text/tokenize.ts",
  "functions/pdf/extractPdfPages.ts",
  "functions/video/captions/parseCaptions.ts",
])("%s loads without the path alias, Firebase or React Native", async (entryPoint) => {
  const { metafile } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    packages: "external",
    platform: "node",
    tsconfigRaw: {},
    metafile: true,
    write: false,
  });

  const [{ imports }] = Object.values(metafile.outputs);
  expect(imports.filter(({ path }) => /^@\/|firebase|react-native|^expo/.test(path))).toEqual([]);
});
