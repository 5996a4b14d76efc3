import { describeBillingContract } from "../../test/billingContract";
import { createTestBilling } from "../../test/testBilling";
import { createTestClock } from "../../test/testClock";

describeBillingContract(() => {
  const clock = createTestClock("2027-01-04T09:00");
  const settings = new Map();
  const billing = createTestBilling(clock, settings);
  return {
    billing,
    reinstallApp: () => createTestBilling(clock, settings),
    cancelNextPurchase: () => billing.setMode("cancel"),
    refuseNextPurchase: () => billing.setMode("refuse"),
    lapseSubscription: billing.expirePurchases,
  };
});
