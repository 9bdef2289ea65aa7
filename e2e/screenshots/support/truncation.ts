import { preventUnitBreaks } from '@hiking/domain/format';

function listMessages(resource) {
  return typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listMessages);
}

/** Runs in the page. Returns each visible text and placeholder that is larger than its element. */
function listOverflowingTexts() {
  const TOLERANCE_PX = 2;

  function isPlaceholderTooWide(input) {
    const style = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.font = `${style.fontSize} ${style.fontFamily}`;
    const paddingPx = parseFloat(style.paddingLeft) + parseFloat(style.paddingRight);
    return context.measureText(input.placeholder).width > input.clientWidth - paddingPx;
  }

  function isTextTooLarge(element) {
    const { overflow, fontSize } = getComputedStyle(element);
    if (overflow === 'visible') return false;
    // Glyphs may be taller than their line, so only a hidden line counts as vertical overflow.
    const hasHiddenLine = element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    return hasHiddenLine || element.scrollWidth - element.clientWidth > TOLERANCE_PX;
  }

  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => {
      if (element.tagName === 'INPUT') {
        return isPlaceholderTooWide(element) ? [element.placeholder] : [];
      }
      return isTextTooLarge(element) ? [element.textContent] : [];
    });
}

/** Returns the app's fixed messages that are truncated. Names and users' text may be truncated. */
export async function listTruncatedMessages(page) {
  // The server's web pages have no i18n instance.
  const resources = await page.evaluate(
    () => window.i18n?.getDataByLanguage(window.i18n.language) ?? {},
  );
  const overflowingTexts = new Set(await page.evaluate(listOverflowingTexts));
  return listMessages(resources).filter(
    (message) => overflowingTexts.has(message) || overflowingTexts.has(preventUnitBreaks(message)),
  );
}
