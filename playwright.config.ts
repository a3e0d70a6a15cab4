import { defineConfig } from "@playwright/test";

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from "./e2e/support/addresses";
import { CHROMIUM_ARGUMENTS, findChromium } from "./e2e/support/chromium";

// Opt-in, because a server that already runs may hold data that is not the tests' to change.
const reuseExistingServer = process.env.REUSE_SERVERS === "1";

export default defineConfig({
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  globalSetup: "./e2e/support/buildPreview.ts",
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/screenshots/**" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      fullyParallel: true,
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: "benchmark", testDir: "benchmark/app" },
  ],
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    colorScheme: "dark",
    contextOptions: { reducedMotion: "reduce" },
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: [
    {
      command: `go -C server run ./dev -address 127.0.0.1:${API_PORT} -temporary-database`,
      url: `${API_URL}/readyz`,
      timeout: 600_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
      reuseExistingServer,
    },
    {
      command: `npx expo start dev --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: API_URL },
      url: `${PREVIEW_URL}/status`,
      timeout: 300_000,
      reuseExistingServer,
    },
  ],
});
