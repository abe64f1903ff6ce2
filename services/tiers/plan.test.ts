import { describe, expect, test } from "vitest";
import { FREE_ENTITLEMENT } from "@/models/entitlement";
import { resolvePlan } from "./plan";

describe("resolvePlan", () => {
  test.each([
    ["2026-03-12T11:59:59.999Z", "pro", "active"],
    ["2026-03-12T12:00:00.000Z", "pro", "ending"],
    ["2026-03-15T11:59:59.999Z", "pro", "ending"],
    ["2026-03-15T12:00:00.000Z", "free", "ended"],
  ])("at %s, a trial that ends on March 15 at noon gives %s and is %s", (time, tier, trialStatus) => {
    const entitlement = {
      ...FREE_ENTITLEMENT,
      trialStartedAt: "2026-03-01T12:00:00Z",
      trialEndsAt: "2026-03-15T12:00:00Z",
    };

    expect(resolvePlan(entitlement, Date.parse(time))).toMatchObject({ tier, trialStatus, graceEndsAt: null });
  });

  test.each([
    ["2026-03-01T11:59:59.999Z", "personal", null],
    ["2026-03-01T12:00:00.000Z", "personal", Date.parse("2026-03-15T12:00:00Z")],
    ["2026-03-15T11:59:59.999Z", "personal", Date.parse("2026-03-15T12:00:00Z")],
    ["2026-03-15T12:00:00.000Z", "free", null],
  ])("at %s, a subscription that expires on March 1 at noon gives %s", (time, tier, graceEndsAt) => {
    const entitlement = { ...FREE_ENTITLEMENT, tier: "personal", expiresAt: "2026-03-01T14:00:00+02:00" };

    expect(resolvePlan(entitlement, Date.parse(time))).toMatchObject({ tier, graceEndsAt });
  });

  test("a paid tier without an expiry never ends", () => {
    const plan = resolvePlan({ ...FREE_ENTITLEMENT, tier: "pro" }, Date.parse("2100-01-01T00:00:00Z"));

    expect(plan).toMatchObject({ tier: "pro", validUntil: Infinity });
  });
});
