import { useDispatch } from "react-redux";
import { ChoiceChips } from "../../components/ui";
import { useServices } from "../../context/ServicesContext";
import { refreshEntitlement } from "../../store/access/accessThunks";
import { setDevSetting, useDevSetting } from "../devSettings";
import PanelSection from "./PanelSection";

const MODE_OPTIONS = [
  { value: "approve", label: "Approve" },
  { value: "refuse", label: "Refuse" },
  { value: "cancel", label: "Cancel" },
  { value: "slow", label: "Delay 20 s" },
  { value: "offline", label: "Unreachable" },
];

export default function BillingSection({ onDone }) {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const mode = useDevSetting("billingMode") ?? "approve";

  async function expirePlan() {
    onDone();
    await billing.expirePurchases();
    await dispatch(refreshEntitlement());
  }

  return (
    <PanelSection
      title="Sandbox store"
      actions={[{ label: "Expire the plan", onPress: expirePlan }]}
    >
      <ChoiceChips
        label="Store response"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(value) => setDevSetting("billingMode", value)}
      />
    </PanelSection>
  );
}
