import type { Page } from '@playwright/test';

/** Runs in the page, so it cannot refer to anything outside its body. */
function observeTextElements(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  // react-native-web drops both props, so they are read from the element's React fibers.
  function getMaxMultiplier(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = fiberKey && element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleElement(element: HTMLElement) {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }

  new MutationObserver(() =>
    document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] > span').forEach(scaleElement),
  ).observe(document, { childList: true, subtree: true });
}

/** Approximates the phone's text size setting, which a browser lacks. Icons opt out, as on a phone. */
export function setFontScale(page: Page, fontScale: number) {
  return page.addInitScript(observeTextElements, fontScale);
}
