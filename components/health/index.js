import { createLazyComponent } from "../ui";

export { default as HealthChip } from "./HealthChip";
export const HealthSettings = createLazyComponent(() => import("./HealthSettings"));
