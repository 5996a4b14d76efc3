import * as v from "valibot";
import { entitlementSchema, productSchema } from "../services/billing";

const PURCHASE_CONTEXT = { challengeId: "3f0c1a52-7d0e-4b8e-9c55-0a9d1e6b7c21" };

/**
 * The tests that every Billing implementation must pass. `createSubject` resolves to
 * { billing, reinstallApp, cancelNextPurchase, refuseNextPurchase, lapseSubscription } for a
 * store account without purchases. `reinstallApp` returns a new Billing for the same account.
 */
export function describeBillingContract(createSubject) {
  let subject;

  async function purchasePlan(plan) {
    const products = await subject.billing.getProducts();
    return subject.billing.purchase(
      products.find((product) => product.plan === plan).id,
      PURCHASE_CONTEXT,
    );
  }

  beforeEach(async () => {
    subject = await createSubject();
  });

  test("getProducts lists the four plans", async () => {
    const products = v.parse(v.array(productSchema), await subject.billing.getProducts());
    expect(products.map(({ plan }) => plan).sort()).toEqual([
      "pass",
      "quarterly",
      "weekly",
      "yearly",
    ]);
  });

  test("an account without purchases has the trial entitlement", async () => {
    expect(v.parse(entitlementSchema, await subject.billing.getEntitlement()).kind).toBe("trial");
  });

  test.each(["weekly", "quarterly", "yearly"])(
    "buying %s gives an active subscription",
    async (plan) => {
      const entitlement = v.parse(entitlementSchema, await purchasePlan(plan));
      expect(entitlement).toMatchObject({
        active: true,
        kind: "subscription",
        expiresAt: expect.any(String),
      });
    },
  );

  test("a pass names the challenge that it was bought for", async () => {
    expect(await purchasePlan("pass")).toMatchObject({
      active: true,
      kind: "pass",
      passChallengeId: PURCHASE_CONTEXT.challengeId,
    });
  });

  test.each(["yearly", "pass"])("restore returns a %s purchase after a reinstall", async (plan) => {
    const expectedEntitlement = await purchasePlan(plan);
    const billing = await subject.reinstallApp();
    expect(await billing.restore()).toEqual(expectedEntitlement);
  });

  test.each([
    ["cancelled", "cancelNextPurchase"],
    ["refused", "refuseNextPurchase"],
  ])("a %s purchase rejects and leaves the entitlement unchanged", async (code, setupMethod) => {
    const expectedEntitlement = await subject.billing.getEntitlement();
    await subject[setupMethod]();

    await expect(purchasePlan("weekly")).rejects.toMatchObject({ name: "BillingError", code });

    expect(await subject.billing.getEntitlement()).toEqual(expectedEntitlement);
  });

  test("a lapsed subscription is inactive and keeps its expiry time", async () => {
    await purchasePlan("weekly");
    await subject.lapseSubscription();
    expect(await subject.billing.getEntitlement()).toMatchObject({
      active: false,
      kind: "subscription",
      expiresAt: expect.any(String),
    });
  });
}
