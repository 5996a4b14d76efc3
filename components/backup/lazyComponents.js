export { default as CloudCopyScreen } from "./CloudCopyScreen";
export { default as DataScreen } from "./DataScreen";
export { default as RestoreOffer } from "./RestoreOffer";
export { default as WelcomeLinks } from "./WelcomeLinks";
