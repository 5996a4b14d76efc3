const SPACE_ACTIVATED_ROLES = ["checkbox", "radio", "switch", "tab"];

/** Adds Space activation, which react-native-web provides only for the "button" role. */
export function getKeyboardProps({ role, disabled, onPress }) {
  if (disabled || !SPACE_ACTIVATED_ROLES.includes(role)) return null;
  return {
    onKeyDown(event) {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress(event);
    },
  };
}
