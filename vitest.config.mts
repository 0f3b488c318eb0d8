import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,plugins,scripts}/**/*.test.ts"],
    exclude: ["**/*.phone.test.*"],
    setupFiles: ["src/test/setup.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000
  }
});
