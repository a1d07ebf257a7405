const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Each layer may import only those after it. */
const APP_LAYERS = ["app", "src/components", "src/hooks", "src/services", "src/storage", "core"];
const SHIPPED_PATHS = ["index.ts", "app", "src", "core", "functions", "extension"];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  { target: ["app", "src", "core"], from: ["functions", "extension"] },
  { target: ["core", "functions", "extension"], from: ["app", "src"] },
  { target: "extension", from: "functions" },
  { target: SHIPPED_PATHS, from: ["dev", "test", "scripts"] },
];

const HERMES_MESSAGE = "Hermes lacks this: it works in a browser and throws on a phone.";

const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Uint8Array", property: "fromBase64" },
  ...["Segmenter", "RelativeTimeFormat", "DisplayNames", "PluralRules", "ListFormat"].map(
    (property) => ({ object: "Intl", property }),
  ),
];

const HERMES_MISSING_SYNTAX = [
  "Literal[regex.flags=/v/]",
  // Iterator helpers, such as `map.values().filter(...)`.
  "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
  "MemberExpression[object.callee.property.name='matchAll']",
];

module.exports = defineConfig([
  { ignores: ["**/build", "**/.cache", "**/.expo", "test-results", "ios", "android"] },
  expoConfig,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // TypeScript checks these, without parsing every dependency again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-nested-ternary": "error",
      "react/no-unescaped-entities": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{app,src,core}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        {
          object: "Alert",
          property: "alert",
          message: "It does nothing on web: use ConfirmDialog.",
        },
      ],
      "no-restricted-globals": [
        "error",
        ...["crypto", "WebAssembly", "Buffer"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
]);
