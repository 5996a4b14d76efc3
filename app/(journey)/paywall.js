import { PlanOffer, PlanStatus } from "../../components/paywall";
import { usePaywallController } from "../../hooks/usePaywallController";

export default function PaywallScreen() {
  const paywall = usePaywallController();
  const needsPlan = paywall.plan.kind === "trial" || paywall.plan.kind === "none";
  if (needsPlan) return <PlanOffer {...paywall} />;
  return (
    <PlanStatus plan={paywall.plan} products={paywall.products} onBack={paywall.closeScreen} />
  );
}
