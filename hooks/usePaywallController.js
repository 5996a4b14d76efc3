import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import * as v from "valibot";
import { PURCHASE_MESSAGES, RESTORE_MESSAGES } from "../constants/plans";
import { useServices } from "../context/ServicesContext";
import { productSchema } from "../services/billing";
import { purchaseProduct, restorePurchases } from "../store/access/accessThunks";
import { selectPlan } from "../store/access/selectors";
import { selectIsChallengeActive } from "../store/journey/selectors";
import { toastShown } from "../store/toast/toastSlice";
import { navigateBack, useWhileFocused } from "./navigation";
import { useAsyncAction } from "./useAsyncAction";

export function usePaywallController() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const closeScreen = useWhileFocused(() => navigateBack("/"));
  const isChallengeActive = useSelector(selectIsChallengeActive);
  const [selectedId, setSelectedId] = useState(null);
  const [message, setMessage] = useState(null);
  const productQuery = useQuery({
    queryKey: ["products"],
    queryFn: async () =>
      v.parse(v.pipe(v.array(productSchema), v.nonEmpty()), await billing.getProducts()),
    enabled: Boolean(billing),
    retry: false,
  });
  // A pass belongs to a challenge, so it is offered only while one is under way.
  const products = (productQuery.data ?? []).filter(
    ({ plan }) => plan !== "pass" || isChallengeActive,
  );
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];

  const [runRequest, isBusy] = useAsyncAction(async (thunk, messages) => {
    setMessage(null);
    const result = await dispatch(thunk);
    if (result !== "active") {
      setMessage(messages[result]);
      return;
    }
    dispatch(toastShown(messages.active));
    closeScreen();
  });

  return {
    plan: useSelector(selectPlan),
    products,
    selectedProduct,
    isLoading: productQuery.isLoading,
    hasLoadError: productQuery.isError && products.length === 0,
    isBusy,
    message,
    reloadProducts: () => productQuery.refetch(),
    selectProduct: setSelectedId,
    buyProduct: () => runRequest(purchaseProduct(selectedProduct.id), PURCHASE_MESSAGES),
    restorePlan: () => runRequest(restorePurchases(), RESTORE_MESSAGES),
    closeScreen,
  };
}
