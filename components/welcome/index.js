export { default as WelcomeLayout } from "./WelcomeLayout";
export { default as WelcomeStart } from "./WelcomeStart";
