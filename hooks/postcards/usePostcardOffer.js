import { router } from "expo-router";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { recordPostcard } from "../../store/media/mediaThunks";
import { selectPostcardOffer } from "../../store/media/selectors";
import { useMediaTimeline } from "../media/useMediaTimeline";

export function usePostcardOffer() {
  const dispatch = useDispatch();
  const { challengeId } = useMediaTimeline();
  const card = useSelector((state) => selectPostcardOffer(state, challengeId), shallowEqual);
  return {
    card,
    openCard: () =>
      router.navigate({ pathname: "/postcards", params: { template: card.template } }),
    dismissOffer: () => dispatch(recordPostcard(challengeId, card)),
  };
}
