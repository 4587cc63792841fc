// These functions run in the browser.

/** Resolves once the DOM has not changed for `debounceMs`, or after `timeoutMs`. */
export function waitForStableDom({ debounceMs, timeoutMs }) {
  return new Promise((resolve) => {
    let debounceTimer = setTimeout(stopObserving, debounceMs);
    const observer = new MutationObserver(() => {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(stopObserving, debounceMs);
    });
    function stopObserving() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    setTimeout(stopObserving, timeoutMs);
  });
}

/** Approximates the system's text size setting. Icons keep their size, as they do on a phone. */
export function scaleText(textScale) {
  const measurements = [...document.querySelectorAll('[dir=auto], input, textarea')]
    .filter((element) => !element.dataset.isScaled)
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    if (/material/i.test(fontFamily)) continue;
    element.dataset.isScaled = 'true';
    element.style.fontSize = `calc(${fontSize} * ${textScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
  }
}
