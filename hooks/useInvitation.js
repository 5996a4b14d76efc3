import { router } from "expo-router";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { selectHasBackupConflict, selectIsBackupOn } from "../store/backup/selectors";
import { selectCanInviteHealth } from "../store/health/selectors";
import {
  invitationDismissed,
  selectAreRemindersOn,
  selectDismissedInvitations,
} from "../store/settings/settingsSlice";
import { selectSkySettings } from "../store/sky/skySlice";

const INVITATIONS = [
  {
    id: "cloudCopy",
    href: "/cloud-copy",
    isRelevant: (state, { backend }) =>
      backend !== null && !selectIsBackupOn(state) && !selectHasBackupConflict(state),
  },
  {
    id: "sky",
    href: "/sky",
    isRelevant: (state) => selectSkySettings(state).locationMode === "off",
  },
  {
    id: "reminders",
    href: "/reminders",
    isRelevant: (state, { notifier }) => notifier !== null && !selectAreRemindersOn(state),
  },
  {
    id: "health",
    href: "/health",
    isRelevant: (state, { health }) => health !== null && selectCanInviteHealth(state),
  },
];

/** The one invitation that Today shows, or null. Each is offered until it is opened or dismissed. */
export function useInvitation() {
  const dispatch = useDispatch();
  const services = useServices();
  const invitation = useSelector((state) =>
    INVITATIONS.find(
      ({ id, isRelevant }) =>
        !selectDismissedInvitations(state).includes(id) && isRelevant(state, services),
    ),
  );
  if (!invitation) return null;

  const dismissInvitation = () => dispatch(invitationDismissed(invitation.id));
  return {
    id: invitation.id,
    onDismiss: dismissInvitation,
    onAccept() {
      router.navigate(invitation.href);
      dismissInvitation();
    },
  };
}
