import Mail from "lucide-react-native/icons/mail";
import { memo } from "react";
import { usePostcardOffer } from "../../hooks/postcards/usePostcardOffer";
import { Notice } from "../ui";
import { getOfferTitle } from "./postcardCopy";

function PostcardOffer() {
  const { card, dismissOffer, openCard } = usePostcardOffer();
  if (card === null) return null;
  return (
    <Notice
      icon={Mail}
      title={getOfferTitle(card)}
      message="Have a look, and share it if you like."
      onPress={openCard}
      onDismiss={dismissOffer}
    />
  );
}

export default memo(PostcardOffer);
