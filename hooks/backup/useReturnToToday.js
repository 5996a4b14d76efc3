import { useNavigation } from "expo-router";
import { navigateToToday } from "../navigation";

/**
 * Returns a function that opens Today unless the calling screen is no longer focused. Welcome is
 * replaced as soon as a journey is loaded, and a second navigation would undo the user's next tap.
 */
export function useReturnToToday() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigateToToday();
  };
}
