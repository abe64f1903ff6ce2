import { test as base, expect } from "@playwright/test";
import { AppDriver } from "@/dev/automation/app-driver";

function isLoopback(url) {
  const { protocol, hostname } = new URL(url);
  return ["blob:", "data:"].includes(protocol) || ["127.0.0.1", "localhost"].includes(hostname);
}

/** A console error, an uncaught exception or a request that leaves loopback fails the test. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, use) => {
    const violations = [];
    page.on("console", (message) => message.type() === "error" && violations.push(`console.error: ${message.text()}`));
    page.on("pageerror", (error) => violations.push(`Uncaught: ${error.stack ?? error.message}`));
    page.on("request", (request) => !isLoopback(request.url()) && violations.push(`Request to ${request.url()}`));
    await use(new AppDriver(page));
    expect(violations).toEqual([]);
  },
});

export { expect };
