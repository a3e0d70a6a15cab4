/** A browser scrolls a view with hidden overflow to reveal a focused input, which a phone never does. */
export function lockClippedViews(): void {
  document.addEventListener(
    "scroll",
    ({ target }) => {
      if (target instanceof Element && getComputedStyle(target).overflowY === "hidden") {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
