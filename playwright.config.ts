import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/print-service/find-chromium";

const appPort = Number(process.env.E2E_PORT ?? 8181);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${appPort}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Denver",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `tsx dev/scripts/serve-web-build.ts ${appPort}`,
    port: appPort,
    // A server that the developer has started on a port of their choice is used as it is.
    reuseExistingServer: process.env.E2E_PORT !== undefined,
    timeout: 600_000,
  },
});
