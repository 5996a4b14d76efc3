import { createLazyComponent } from "../ui";

export const LogMissionPage = createLazyComponent(() => import("./LogMissionPage"));
