import { LogMissionPage } from "../../components/shortcuts";

export default function LogMissionScreen() {
  return <LogMissionPage />;
}
