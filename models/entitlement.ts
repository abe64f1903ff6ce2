import { z } from "zod";

/** In ascending order: each tier includes the ones before it. */
export const TIERS = ["free", "personal", "pro"] as const;

export const entitlementSchema = z.object({
  /** The paid tier. A trial does not change it. */
  tier: z.enum(TIERS),
  trialStartedAt: z.iso.datetime({ offset: true }).nullable(),
  trialEndsAt: z.iso.datetime({ offset: true }).nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  /** The lower tier that starts at `expiresAt` after a downgrade or a cancellation. */
  scheduledTier: z.enum(TIERS).nullable(),
  /** A purchase that awaits approval. It grants nothing. */
  pendingTier: z.enum(TIERS).nullable(),
  /** When the store produced this answer, by the store's clock. */
  checkedAt: z.iso.datetime({ offset: true }),
});

export const entitlementStateSchema = z.object({
  entitlement: entitlementSchema,
  /** Added to the device time to estimate the store's time. */
  clockOffsetMs: z.number(),
  /** The latest device time observed. An earlier reading means that the clock was set back. */
  lastDeviceTime: z.number(),
});

export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, "free">;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementState = z.infer<typeof entitlementStateSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: "free",
  trialStartedAt: null,
  trialEndsAt: null,
  expiresAt: null,
  scheduledTier: null,
  pendingTier: null,
  checkedAt: new Date(0).toISOString(),
};

export const DEFAULT_ENTITLEMENT_STATE: EntitlementState = {
  entitlement: FREE_ENTITLEMENT,
  clockOffsetMs: 0,
  lastDeviceTime: 0,
};
