export { default as WelcomeLayout } from "./WelcomeLayout";
