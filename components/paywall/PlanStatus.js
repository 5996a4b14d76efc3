import { openURL } from "expo-linking";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import { Platform } from "react-native";
import { PLAN_COPY } from "../../constants/plans";
import { formatDate } from "../../utils/format";
import { Button, ListGroup, ListRow, Screen } from "../ui";
import { describePlan } from "./describePlan";

const MANAGE_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  android: "https://play.google.com/store/account/subscriptions",
});

const MANAGE_INSTRUCTIONS =
  "To change or cancel it, open Subscriptions in the App Store or Google Play. If it ends, your trail waits and every day is kept.";

function describeCoverage({ kind, expiresAt }) {
  if (kind === "free") return "Everything in this version of Cairnlight is free.";
  if (kind === "pass") return PLAN_COPY.pass.terms;
  return expiresAt && `Paid until ${formatDate(expiresAt, "d MMMM yyyy")}.`;
}

export default function PlanStatus({ plan, products, onBack }) {
  const product = products.find(({ id }) => id === plan.productId);
  const isSubscription = plan.kind === "subscription";
  return (
    <Screen title="Your plan" onBack={onBack}>
      <ListGroup footer={isSubscription ? MANAGE_INSTRUCTIONS : null}>
        <ListRow
          icon={BadgeCheck}
          label={product ? PLAN_COPY[product.plan].name : describePlan(plan)}
          description={describeCoverage(plan)}
        />
      </ListGroup>
      {isSubscription && MANAGE_URL ? (
        <Button
          label="Manage subscription"
          variant="secondary"
          onPress={() => openURL(MANAGE_URL)}
        />
      ) : null}
    </Screen>
  );
}
