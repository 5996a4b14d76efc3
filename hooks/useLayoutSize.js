import { useState } from "react";

/** Returns [size, onLayout]. `size` is null until the view has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is hidden beneath another one reports an empty layout.
    if (layout.width > 0) setSize(layout);
  }

  return [size, handleLayout];
}
