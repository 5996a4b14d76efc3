import { router } from "expo-router";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { PLAN_COPY, PURCHASE_MESSAGES } from "../../constants/plans";
import { PolicyVignette } from "../scene";
import { Button, Notice, Screen, Typography } from "../ui";
import { describePlan } from "./describePlan";
import ProductPicker from "./ProductPicker";

export default function PlanOffer({
  plan,
  products,
  selectedProduct,
  isLoading,
  hasLoadError,
  isBusy,
  message,
  reloadProducts,
  selectProduct,
  buyProduct,
  restorePlan,
  closeScreen,
}) {
  const isTrial = plan.kind === "trial";
  const footer = (
    <>
      {message ? <Notice message={message} /> : null}
      {selectedProduct ? (
        <Button
          label={`Continue for ${selectedProduct.displayPrice} ${PLAN_COPY[selectedProduct.plan].period}`}
          isBusy={isBusy}
          onPress={buyProduct}
        />
      ) : null}
      <View style={styles.links}>
        <Button
          label="Restore purchases"
          variant="plain"
          isCompact
          disabled={isBusy}
          onPress={restorePlan}
        />
        <Button
          label="Privacy"
          role="link"
          variant="plain"
          isCompact
          onPress={() => router.navigate("/privacy")}
        />
        <Button
          label="Terms"
          role="link"
          variant="plain"
          isCompact
          onPress={() => router.navigate("/terms")}
        />
      </View>
    </>
  );
  return (
    <Screen
      title={isTrial ? "Walk the whole way" : "Your trail is waiting"}
      subtitle={`${isTrial ? `${describePlan(plan)}.` : "Take your time: waiting never costs a day."} Every plan has every scene.`}
      footer={footer}
      onClose={closeScreen}
    >
      <PolicyVignette policy="waiting" height={104} isRounded />
      {isLoading ? <ActivityIndicator aria-label="Loading plans" /> : null}
      {hasLoadError ? (
        <>
          <Notice message={PURCHASE_MESSAGES.unreachable} />
          <Button label="Try again" variant="secondary" onPress={reloadProducts} />
        </>
      ) : null}
      {selectedProduct ? (
        <ProductPicker
          products={products}
          selectedId={selectedProduct.id}
          onSelect={selectProduct}
        />
      ) : null}
      <Typography variant="small" tone="textMuted" align="center">
        Paid through your app store account, where a subscription can be cancelled up to a day
        before it renews.
      </Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
