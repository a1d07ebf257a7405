import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { dependencies } from "@/package.json";
import { libraries } from "@/src/components/settings/licences.json";

test("licences.json lists every dependency with its declared licence", () => {
  const declaredLicences = Object.keys(dependencies).map((name) => [
    name,
    JSON.parse(readFileSync(`node_modules/${name}/package.json`, "utf8")).license,
  ]);

  expect(Object.fromEntries(libraries)).toEqual(Object.fromEntries(declaredLicences));
});
