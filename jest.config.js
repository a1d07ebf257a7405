const ESM_PACKAGES = "firebase|@firebase|uuid|p-queue|p-timeout|@shopify/flash-list";
/** Large files that Node runs as they are, and that take Babel seconds each. */
const COMMONJS_BUNDLE_PATTERNS = ["/Renderer/implementations/", "/@firebase/auth/dist/rn/"];

/** Runs the component tests under a phone preset, so that the native files are the ones loaded. */
function createProject(platform) {
  const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");
  const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
  const [transformer, transformOptions] = transform["\\.[jt]sx?$"];
  const platformTransform = [
    transformer,
    { ...transformOptions, caller: { ...transformOptions.caller, platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/components"],
    testMatch: ["**/*.test.ts?(x)"],
    testPathIgnorePatterns: platform === "ios" ? ["\\.android\\.test\\."] : [],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // The entry that Metro resolves. Jest takes `main`, whose compiled callbacks are not worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/components/support/nativeModuleMocks.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/components/support/failOnConsoleOutput.ts"],
    clearMocks: true,
    fakeTimers: { enableGlobally: true, doNotFake: ["queueMicrotask", "nextTick"] },
    transform: { "\\.[jt]sx?$": platformTransform, "\\.mjs$": platformTransform },
    transformIgnorePatterns: [
      nodeModulesPattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`),
      ...otherPatterns,
      ...COMMONJS_BUNDLE_PATTERNS,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 30_000,
  // One worker per platform: each compiles its own copy of React Native.
  maxWorkers: 2,
  watchman: false,
};
