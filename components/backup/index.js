import { createLazyComponent } from "../ui";

const importComponents = () => import("./lazyComponents");

export { default as BackupConflictNotice } from "./BackupConflictNotice";
export const CloudCopyScreen = createLazyComponent(importComponents, "CloudCopyScreen");
export const DataScreen = createLazyComponent(importComponents, "DataScreen");
export const RestoreOffer = createLazyComponent(importComponents, "RestoreOffer");
export const WelcomeLinks = createLazyComponent(importComponents, "WelcomeLinks");
