import { add } from "date-fns/add";
import { startOfDay } from "date-fns/startOfDay";
import { TRIAL_LENGTH_DAYS } from "../rules/access/access";
import { BillingError } from "../services/billing";

const PRODUCTS = [
  { id: "cairnlight.pass", plan: "pass", displayPrice: "$11.99" },
  { id: "cairnlight.weekly", plan: "weekly", displayPrice: "$1.99" },
  { id: "cairnlight.quarterly", plan: "quarterly", displayPrice: "$9.99" },
  { id: "cairnlight.yearly", plan: "yearly", displayPrice: "$24.99" },
];
const PLAN_PERIODS = { weekly: { weeks: 1 }, quarterly: { months: 3 }, yearly: { years: 1 } };
const SLOW_RESPONSE_MS = 20_000;

const findProduct = (productId) => PRODUCTS.find(({ id }) => id === productId);

/**
 * A store account kept in the "billingAccount" setting. Subscriptions renew until `lapsedAt` is
 * set. The "billingMode" setting is "approve", "refuse", "cancel", "slow" or "offline".
 */
export function createSandboxBilling({ clock, getSetting, setSetting }) {
  const getAccount = () => getSetting("billingAccount") ?? {};
  const updateAccount = (changes) => setSetting("billingAccount", { ...getAccount(), ...changes });

  async function simulateNetwork() {
    const mode = getSetting("billingMode");
    if (mode === "offline") throw new Error("The sandbox store is offline");
    if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  function getRenewalTime({ productId, purchasedAt }) {
    const period = PLAN_PERIODS[findProduct(productId).plan];
    let renewal = add(new Date(purchasedAt), period);
    while (renewal <= clock.now()) renewal = add(renewal, period);
    return renewal.toISOString();
  }

  function buildEntitlement() {
    const { subscription, pass, trialEndsAt = null } = getAccount();
    const defaults = { productId: null, expiresAt: null, passChallengeId: null };
    const isSubscribed = Boolean(subscription) && !subscription.lapsedAt;
    if (pass && !isSubscribed) return { ...defaults, ...pass, kind: "pass", active: true };
    if (subscription) {
      const expiresAt = subscription.lapsedAt ?? getRenewalTime(subscription);
      return {
        ...defaults,
        kind: "subscription",
        active: isSubscribed,
        productId: subscription.productId,
        expiresAt,
      };
    }
    return {
      ...defaults,
      kind: "trial",
      active: clock.now() < new Date(trialEndsAt),
      expiresAt: trialEndsAt,
    };
  }

  async function getEntitlement() {
    await simulateNetwork();
    if (!getAccount().trialEndsAt) {
      const trialEnd = add(startOfDay(clock.now()), { days: TRIAL_LENGTH_DAYS });
      await updateAccount({ trialEndsAt: trialEnd.toISOString() });
    }
    return buildEntitlement();
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await simulateNetwork();
      return PRODUCTS;
    },
    async purchase(productId, { challengeId }) {
      await simulateNetwork();
      const mode = getSetting("billingMode");
      const product = findProduct(productId);
      if (mode === "cancel") throw new BillingError("cancelled");
      if (mode === "refuse" || !product) throw new BillingError("refused");

      const purchaseCount = (getAccount().purchaseCount ?? 0) + 1;
      if (product.plan === "pass") {
        await updateAccount({ purchaseCount, pass: { productId, passChallengeId: challengeId } });
      } else {
        await updateAccount({
          purchaseCount,
          subscription: { productId, purchasedAt: clock.now().toISOString() },
        });
      }
      return buildEntitlement();
    },
    /** Not part of the Billing interface: lapses the subscription and revokes the pass. */
    expirePurchases() {
      const { subscription } = getAccount();
      const lapsedAt = clock.now().toISOString();
      return updateAccount({
        pass: null,
        subscription: subscription && { ...subscription, lapsedAt },
      });
    },
  };
}
