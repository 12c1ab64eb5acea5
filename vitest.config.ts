import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ["{backend,contract,web,dev,e2e}/**/__tests__/**/*.test.ts"],
    setupFiles: ["./fast-check.setup.js"],
    sequence: { shuffle: true },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
