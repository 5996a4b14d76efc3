/** iOS and Android activate a focused control from a hardware keyboard without extra props. */
export function getKeyboardProps() {
  return null;
}
