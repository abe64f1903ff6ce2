import AxeBuilder from "@axe-core/playwright";
import { createTranslator } from "@/test/translations";
import { expect, test } from "./support/fixtures";
import { visitEveryScreen } from "./support/screen-tour";

const FADE_DURATION_MS = 300;

for (const colorScheme of ["light", "dark"]) {
  test(`accessibility: axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({ app, page }) => {
    test.setTimeout(480_000);
    const violations = [];
    await page.emulateMedia({ colorScheme });
    await app.installApp();

    await visitEveryScreen(app, createTranslator(), async (screenName) => {
      // Contrast is measured wrongly while a dialog fades in.
      await page.waitForTimeout(FADE_DURATION_MS);
      const results = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = results.violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      violations.push(...seriousViolations.map(({ id, nodes }) => `${screenName}: ${id}: ${nodes[0].html}`));
    });

    expect(violations).toEqual([]);
  });
}
