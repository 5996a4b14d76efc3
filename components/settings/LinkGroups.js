import Constants from "expo-constants";
import Bell from "lucide-react-native/icons/bell";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import FileDown from "lucide-react-native/icons/file-down";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import MessageSquare from "lucide-react-native/icons/message-square";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Ticket from "lucide-react-native/icons/ticket";
import { describePlan } from "../paywall";
import { ListGroup } from "../ui";
import LinkRow from "./LinkRow";

const formatSwitch = (isOn) => (isOn ? "On" : "Off");

export default function LinkGroups({ areRemindersOn, backupLabel, healthLabel, location, plan }) {
  return (
    <>
      <ListGroup title="Each day">
        <LinkRow
          icon={CloudSun}
          label="Real sky"
          value={location?.name ?? formatSwitch(location !== null)}
          href="/sky"
        />
        <LinkRow
          icon={Bell}
          label="Reminders"
          value={formatSwitch(areRemindersOn)}
          href="/reminders"
        />
        <LinkRow icon={HeartPulse} label="Health" value={healthLabel} href="/health" />
      </ListGroup>
      <ListGroup title="Your journey">
        <LinkRow icon={CloudUpload} label="Cloud copy" value={backupLabel} href="/cloud-copy" />
        <LinkRow icon={FileDown} label="Export and import" href="/data" />
      </ListGroup>
      <ListGroup title={`Cairnlight ${Constants.expoConfig.version}`}>
        <LinkRow icon={Ticket} label="Plan" value={describePlan(plan)} href="/paywall" />
        <LinkRow icon={MessageSquare} label="Send feedback" href="/feedback" />
        <LinkRow icon={ShieldCheck} label="Privacy" href="/privacy" />
        <LinkRow icon={ScrollText} label="Terms and credits" href="/terms" />
      </ListGroup>
    </>
  );
}
