import * as v from "valibot";
import { hasPaidPlan } from "../../rules/access/access";
import { entitlementSchema } from "../../services/billing";
import { updateToday } from "../journey/todayThunks";
import { entitlementReceived } from "./accessSlice";
import { selectAccess } from "./selectors";

function storeEntitlement(entitlement) {
  return (dispatch) => {
    dispatch(entitlementReceived(v.parse(entitlementSchema, entitlement)));
    return dispatch(updateToday());
  };
}

/** Asks Billing for the entitlement. On error the last known entitlement stays in force. */
export function refreshEntitlement() {
  return async (dispatch, getState, { billing, logError }) => {
    if (!billing) return;
    const previousEntitlement = selectAccess(getState()).entitlement;
    try {
      const entitlement = await billing.getEntitlement();
      // A purchase that completed during the request is newer than this response.
      if (selectAccess(getState()).entitlement !== previousEntitlement) return;
      await dispatch(storeEntitlement(entitlement));
    } catch (error) {
      logError(error);
    }
  };
}

/** Resolves to "active", "inactive", "cancelled", "refused" or "unreachable". */
function runBillingRequest(request) {
  return async (dispatch, getState, { billing, logError }) => {
    try {
      await dispatch(storeEntitlement(await request(billing, selectAccess(getState()))));
      return hasPaidPlan(selectAccess(getState())) ? "active" : "inactive";
    } catch (error) {
      if (error.name === "BillingError") return error.code;
      logError(error);
      return "unreachable";
    }
  };
}

export function purchaseProduct(productId) {
  return runBillingRequest((billing, { challengeId }) =>
    billing.purchase(productId, { challengeId }),
  );
}

export function restorePurchases() {
  return runBillingRequest((billing) => billing.restore());
}
