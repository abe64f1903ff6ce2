import { createControls } from "@/dev/fakes/controls";
import { createFakeBilling } from "@/dev/fakes/fake-billing";
import { advanceDays, setStoreTier } from "@/test/store-account";
import { describeBillingContract } from "./billing";

describeBillingContract("fake", async () => {
  const controls = createControls();
  return {
    billing: createFakeBilling(controls),
    setPurchaseStatus: (storeMode) => controls.setState({ storeMode }),
    disconnectStore: () => controls.setState({ isOnline: false }),
    endBillingPeriod: () => advanceDays({ controls }, 31),
    refundSubscription: () => setStoreTier({ controls }, "free"),
    purchaseOnAnotherDevice: (restorableTier) => controls.setState({ restorableTier }),
    setDeviceClockSkew: (clockSkewMs) => controls.setState({ clockSkewMs }),
  };
});
