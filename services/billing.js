import * as v from "valibot";

// The Billing interface. docs/billing.md describes how to plug a store in.
//
//   getProducts()                        resolves to Product[]
//   purchase(productId, { challengeId }) resolves to the Entitlement
//   restore()                            resolves to the Entitlement
//   getEntitlement()                     resolves to the Entitlement

export const productSchema = v.object({
  id: v.string(),
  plan: v.picklist(["weekly", "quarterly", "yearly", "pass"]),
  displayPrice: v.string(),
});

export const entitlementSchema = v.object({
  active: v.boolean(),
  productId: v.nullish(v.string(), null),
  kind: v.picklist(["trial", "subscription", "pass"]),
  expiresAt: v.nullish(v.pipe(v.string(), v.isoTimestamp()), null),
  passChallengeId: v.nullish(v.string(), null),
});

/** `code` is "cancelled" (by the user) or "refused" (by the store). */
export class BillingError extends Error {
  constructor(code) {
    super(`Purchase ${code}`);
    this.name = "BillingError";
    this.code = code;
  }
}
