/** Runs in the page. Doubles the size of all text, as a phone's largest text setting does. */
export function doubleTextSize() {
  const elements = [...document.querySelectorAll("[dir], [dir] span, input, textarea")].filter(
    (element) => !element.dataset.isScaled && !element.closest('[role="img"]'),
  );
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [parseFloat(fontSize), parseFloat(lineHeight)];
  });
  elements.forEach((element, index) => {
    const [fontSize, lineHeight] = sizes[index];
    element.dataset.isScaled = "true";
    element.style.fontSize = `${2 * fontSize}px`;
    if (lineHeight) element.style.lineHeight = `${2 * lineHeight}px`;
  });
}

/** Runs in the page. Lists the visible text that is truncated or extends past a side of the window. */
export function listOverflowingText() {
  function isInHorizontalScroller(element) {
    if (element === null) return false;
    return (
      getComputedStyle(element).overflowX === "auto" ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  return [...document.querySelectorAll("[dir]:not(input)")]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
      return isOutside || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.textContent);
}
