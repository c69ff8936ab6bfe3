/** Runs in the page. Doubles all text, now and as it appears, as a phone's largest setting does. Icons stay. */
export function doubleText() {
  const done = new WeakSet();
  const enlarge = () => {
    for (const text of document.querySelectorAll('[dir=auto]:not([aria-hidden=true])')) {
      // The app itself holds the tab bar's labels near their size, as both platforms do.
      if (done.has(text) || text.closest('[role=tablist]:not([aria-label])')) continue;
      done.add(text);
      const { fontSize, lineHeight } = getComputedStyle(text);
      Object.assign(text.style, {
        fontSize: `${2 * parseFloat(fontSize)}px`,
        lineHeight: `${2 * parseFloat(lineHeight)}px`,
      });
    }
  };
  enlarge();
  new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
}

/** Runs in the page. Text that leaves the screen sideways, outside a row that scrolls, and answers under `least` tall. */
export function misfits(least) {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (part) => part.checkVisibility() && !part.closest('[aria-hidden=true]'),
    );
  const scrollsSideways = (part) =>
    part && (getComputedStyle(part).overflowX === 'auto' || scrollsSideways(part.parentElement));
  const cutOff = shown('[dir=auto]').filter(
    (text) => text.getBoundingClientRect().right > window.innerWidth + 1 && !scrollsSideways(text),
  );
  const small = shown('[role=radio][aria-label*=": "]').filter((answer) => answer.offsetHeight < least);
  return [...cutOff, ...small].map((part) => part.textContent);
}
