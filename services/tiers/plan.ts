import { millisecondsInDay } from "date-fns/constants";
import type { Entitlement, Tier } from "@/models/entitlement";

export const TRIAL_DAYS = 14;
export const GRACE_DAYS = 14;
const TRIAL_NOTICE_DAYS = 3;

export interface Plan {
  /** The tier in force. */
  tier: Tier;
  /** The tier in force if there were no trial. */
  paidTier: Tier;
  trialStatus: "unused" | "active" | "ending" | "ended";
  /** Set while a paid tier is past its expiry and the store has not reported its end. */
  graceEndsAt: number | null;
  /** When this result next changes, or Infinity. */
  validUntil: number;
}

function getExpiryTime({ tier, expiresAt }: Entitlement): number {
  return tier !== "free" && expiresAt ? Date.parse(expiresAt) : Infinity;
}

function getTrialStatus(trialEndTime: number | null, noticeTime: number, time: number): Plan["trialStatus"] {
  if (trialEndTime === null) {
    return "unused";
  }
  if (time >= trialEndTime) {
    return "ended";
  }
  return time >= noticeTime ? "ending" : "active";
}

/**
 * The only place that decides the tier. A store reports an end or a refund as the Free tier, so a paid
 * `entitlement.tier` past `expiresAt` means that the store has not been reached since.
 */
export function resolvePlan(entitlement: Entitlement, time: number): Plan {
  const expiryTime = getExpiryTime(entitlement);
  const graceEndTime = expiryTime + GRACE_DAYS * millisecondsInDay;
  const trialEndTime = entitlement.trialEndsAt ? Date.parse(entitlement.trialEndsAt) : null;
  const noticeTime = (trialEndTime ?? Infinity) - TRIAL_NOTICE_DAYS * millisecondsInDay;

  const paidTier = time < graceEndTime ? entitlement.tier : "free";
  const isTrialRunning = trialEndTime !== null && time < trialEndTime;
  const boundaries = [expiryTime, graceEndTime, noticeTime, trialEndTime ?? Infinity];
  return {
    tier: isTrialRunning ? "pro" : paidTier,
    paidTier,
    trialStatus: getTrialStatus(trialEndTime, noticeTime, time),
    graceEndsAt: time >= expiryTime && time < graceEndTime ? graceEndTime : null,
    validUntil: Math.min(...boundaries.filter((boundary) => boundary > time)),
  };
}

/** True once the paid period is over, until the store reports a renewal or an end. */
export function isRenewalDue(entitlement: Entitlement, time: number): boolean {
  return time >= getExpiryTime(entitlement);
}

/** True while the trial, and not a subscription, provides the tier. */
export function isOnTrial(plan: Plan): boolean {
  return plan.tier !== plan.paidTier;
}

export function canStartTrial(plan: Plan): boolean {
  return plan.trialStatus === "unused" && plan.tier !== "pro";
}
