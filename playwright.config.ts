import { defineConfig } from "@playwright/test";

import { launchOptions } from "./e2e/support/browser";

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 30_000,
    launchOptions: launchOptions()
  },
  webServer: { command: `npx sirv dist --single --etag --quiet --port ${port}`, port },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: ["*.spec.ts", "*.screens.ts"] },
    { name: "screenshots", testDir: "e2e", testMatch: "*.screens.ts" },
    { name: "bench", testDir: "bench", testMatch: "*.bench.ts", timeout: 900_000 }
  ]
});
