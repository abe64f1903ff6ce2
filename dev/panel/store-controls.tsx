import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { startCase } from "lodash-es";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Pill } from "@/components/ui/pill";
import type { Controls } from "@/dev/fakes/controls";
import { createSubscription, createTrial, updateStoreEntitlement } from "@/dev/fakes/fake-billing";
import { getTrueTime } from "@/dev/fakes/fake-clock";
import { type Entitlement, TIERS } from "@/models/entitlement";
import { ControlRow, PillRow } from "./control-rows";

const TIME_STEPS = {
  "5 minutes": 5 * millisecondsInMinute,
  "1 day": millisecondsInDay,
  "12 days": 12 * millisecondsInDay,
  "31 days": 31 * millisecondsInDay,
};
const CLOCK_SKEWS = { Correct: 0, "A year behind": -365 * millisecondsInDay, "A year ahead": 365 * millisecondsInDay };

/** The controls that work on a phone too: the store, the ads, the stamp server, the network and the clock. */
export function StoreControls({ controls }: { controls: Controls }): ReactNode {
  const { storeEntitlement, restorableTier, elapsedMs, clockSkewMs } = useStore(controls);
  const updateAccount = (changes: Partial<Entitlement>): void => void updateStoreEntitlement(controls, changes);

  return (
    <>
      <PillRow label="Tier">
        {TIERS.map((tier) => (
          <Pill
            key={tier}
            role="radio"
            label={startCase(tier)}
            isSelected={tier === storeEntitlement.tier}
            onPress={() => updateAccount(createSubscription(tier, getTrueTime(controls)))}
          />
        ))}
      </PillRow>
      <PillRow label="Store account">
        <Pill label="Start trial" onPress={() => updateAccount(createTrial(getTrueTime(controls)))} />
        <Pill label="Reset trial" onPress={() => updateAccount({ trialStartedAt: null, trialEndsAt: null })} />
        <Pill label="Cancel renewal" onPress={() => updateAccount({ scheduledTier: "free" })} />
        <Pill
          role="checkbox"
          label="Bought elsewhere"
          isSelected={restorableTier !== null}
          onPress={() => controls.setState({ restorableTier: restorableTier ? null : "personal" })}
        />
      </PillRow>
      <ControlRow
        controls={controls}
        name="storeMode"
        values={["succeed", "cancelled", "pending", "declined", "unreachable", "hang"]}
      />
      <ControlRow controls={controls} name="adMode" values={["succeed", "fail"]} />
      <ControlRow controls={controls} name="stampMode" values={["succeed", "delay", "offline", "refuse"]} />
      <ControlRow controls={controls} name="isOnline" values={[true, false]} />
      <PillRow label={`Advance time (${Math.floor(elapsedMs / millisecondsInDay)} days so far)`}>
        {Object.entries(TIME_STEPS).map(([label, stepMs]) => (
          <Pill key={label} label={label} onPress={() => controls.setState({ elapsedMs: elapsedMs + stepMs })} />
        ))}
      </PillRow>
      <PillRow label="Device clock">
        {Object.entries(CLOCK_SKEWS).map(([label, skewMs]) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            isSelected={skewMs === clockSkewMs}
            onPress={() => controls.setState({ clockSkewMs: skewMs })}
          />
        ))}
      </PillRow>
    </>
  );
}
