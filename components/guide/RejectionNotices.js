import { MISSION_ERROR_MESSAGES } from "../../rules/challenge/validationMessages";
import { Notice } from "../ui";

const MAX_EXCERPT_LENGTH = 40;

function formatTitle(rejections) {
  const characters = [...rejections[0].text];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? "…" : "";
  const excerpt = `“${characters.slice(0, MAX_EXCERPT_LENGTH).join("")}${ellipsis}”`;
  const remainder = rejections.length > 1 ? ` and ${rejections.length - 1} more` : "";
  return `Not added: ${excerpt}${remainder}`;
}

/** Shows one notice for each reason that parts of the answer are not in the mission list. */
export default function RejectionNotices({ rejections }) {
  return Object.entries(MISSION_ERROR_MESSAGES).map(([code, message]) => {
    const matchingRejections = rejections.filter(({ errorCode }) => errorCode === code);
    if (matchingRejections.length === 0) return null;
    return <Notice key={code} title={formatTitle(matchingRejections)} message={message} />;
  });
}
