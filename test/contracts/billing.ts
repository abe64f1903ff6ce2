import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { describe, expect, test } from "vitest";
import { entitlementSchema, type PaidTier } from "@/models/entitlement";
import type { Billing } from "@/platform/billing";
import { sleep } from "@/utils/time-slicing";

/** A Billing implementation on a new device and store account, with the means to control its store. */
interface BillingHarness {
  billing: Billing;
  setPurchaseStatus(status: "cancelled" | "pending" | "declined"): unknown;
  disconnectStore(): unknown;
  /** Moves the store's time past the end of the current billing period. */
  endBillingPeriod(): unknown;
  refundSubscription(): unknown;
  purchaseOnAnotherDevice(tier: PaidTier): unknown;
  setDeviceClockSkew(skewMs: number): unknown;
}

export function describeBillingContract(name: string, createHarness: () => Promise<BillingHarness>): void {
  describe(`Billing contract: ${name}`, () => {
    test("a new account has the Free tier and an unused trial", async () => {
      const { billing } = await createHarness();

      expect(entitlementSchema.parse(await billing.getEntitlement())).toMatchObject({
        tier: "free",
        trialStartedAt: null,
        trialEndsAt: null,
        expiresAt: null,
        scheduledTier: null,
        pendingTier: null,
      });
    });

    test("offers each paid tier once, cheapest first", async () => {
      const { billing } = await createHarness();
      const terms = { displayPrice: expect.stringMatching(/\p{Nd}/u), period: expect.stringMatching(/^(month|year)$/) };

      expect(await billing.getOffers()).toEqual([
        { tier: "personal", ...terms },
        { tier: "pro", ...terms },
      ]);
    });

    test("checkedAt orders answers that are milliseconds apart", async () => {
      const { billing } = await createHarness();

      const firstAnswer = await billing.getEntitlement();
      await sleep(5);
      const secondAnswer = await billing.getEntitlement();

      expect(Date.parse(secondAnswer.checkedAt)).toBeGreaterThan(Date.parse(firstAnswer.checkedAt));
    });

    test("checkedAt does not follow the device clock", async () => {
      const { billing, setDeviceClockSkew } = await createHarness();
      const initialTime = Date.parse((await billing.getEntitlement()).checkedAt);

      await setDeviceClockSkew(365 * millisecondsInDay);

      const elapsedMs = Date.parse((await billing.getEntitlement()).checkedAt) - initialTime;
      expect(elapsedMs).toBeLessThan(10 * millisecondsInMinute);
    });

    test.each(["personal", "pro"] as const)("a purchase of %s grants it until a future time", async (tier) => {
      const { billing } = await createHarness();

      const { status, entitlement } = await billing.purchase(tier);

      expect(status).toBe("purchased");
      expect(entitlementSchema.parse(entitlement).tier).toBe(tier);
      expect(Date.parse(entitlement.expiresAt)).toBeGreaterThan(Date.parse(entitlement.checkedAt));
      expect(await billing.getEntitlement()).toMatchObject({ tier, expiresAt: entitlement.expiresAt });
    });

    test.each([
      ["cancelled", null],
      ["declined", null],
      ["pending", "pro"],
    ] as const)("a %s purchase resolves and grants nothing", async (status, pendingTier) => {
      const { billing, setPurchaseStatus } = await createHarness();
      await setPurchaseStatus(status);

      expect(await billing.purchase("pro")).toMatchObject({ status, entitlement: { tier: "free", pendingTier } });
      expect(await billing.getEntitlement()).toMatchObject({ tier: "free", pendingTier });
    });

    test("an upgrade applies at once", async () => {
      const { billing } = await createHarness();
      await billing.purchase("personal");

      expect((await billing.purchase("pro")).entitlement).toMatchObject({ tier: "pro", scheduledTier: null });
    });

    test("a downgrade applies at the end of the period", async () => {
      const { billing, endBillingPeriod } = await createHarness();
      await billing.purchase("pro");

      expect((await billing.purchase("personal")).entitlement).toMatchObject({
        tier: "pro",
        scheduledTier: "personal",
      });
      await endBillingPeriod();
      expect(await billing.getEntitlement()).toMatchObject({ tier: "personal", scheduledTier: null });
    });

    test("a renewal moves expiresAt into the future", async () => {
      const { billing, endBillingPeriod } = await createHarness();
      await billing.purchase("pro");

      await endBillingPeriod();

      const { tier, expiresAt, checkedAt } = await billing.getEntitlement();
      expect(tier).toBe("pro");
      expect(Date.parse(expiresAt)).toBeGreaterThan(Date.parse(checkedAt));
    });

    test("a refund is reported as the Free tier", async () => {
      const { billing, refundSubscription } = await createHarness();
      await billing.purchase("pro");

      await refundSubscription();

      expect((await billing.getEntitlement()).tier).toBe("free");
    });

    test("a trial lasts 14 days and leaves the paid tier unchanged", async () => {
      const { billing } = await createHarness();
      await billing.purchase("personal");

      const { tier, trialStartedAt, trialEndsAt } = await billing.startTrial();

      expect(tier).toBe("personal");
      expect(Date.parse(trialEndsAt) - Date.parse(trialStartedAt)).toBe(14 * millisecondsInDay);
    });

    test.each(["getEntitlement", "startTrial", "restore"] as const)(
      "%s returns a past trial's dates",
      async (method) => {
        const { billing, endBillingPeriod } = await createHarness();
        const { trialStartedAt, trialEndsAt } = await billing.startTrial();
        await billing.purchase("personal");
        await endBillingPeriod();

        expect(await billing[method]()).toMatchObject({ trialStartedAt, trialEndsAt });
      },
    );

    test("restore finds a purchase from another device", async () => {
      const { billing, purchaseOnAnotherDevice } = await createHarness();
      await purchaseOnAnotherDevice("personal");

      expect((await billing.restore()).tier).toBe("personal");
      expect((await billing.getEntitlement()).tier).toBe("personal");
    });

    test("restore resolves to the Free tier when nothing was bought", async () => {
      const { billing } = await createHarness();

      expect((await billing.restore()).tier).toBe("free");
    });

    test.each(["getEntitlement", "getOffers", "purchase", "startTrial", "restore"] as const)(
      "%s rejects when the store is unreachable",
      async (method) => {
        const { billing, disconnectStore } = await createHarness();
        await billing[method]("personal");
        await disconnectStore();

        await expect(billing[method]("pro")).rejects.toBeInstanceOf(Error);
      },
    );
  });
}
