import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  cacheDir: ".cache/vitest",
  test: {
    maxWorkers: "100%",
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["test/unit/**/*.test.ts"],
          setupFiles: ["test/harness/seedProperties.ts"],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: "emulators",
          include: ["test/{functions,rules}/**/*.test.ts"],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          // One process, because the loopback model, speech and SMTP servers have fixed ports.
          poolOptions: { forks: { singleFork: true } },
        },
      },
    ],
  },
});
