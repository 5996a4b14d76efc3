import { createLazyComponent } from "../../components/ui";

const Guide = createLazyComponent(() => import("../../components/guide"), "Guide");

export default function GuideScreen() {
  return <Guide />;
}
