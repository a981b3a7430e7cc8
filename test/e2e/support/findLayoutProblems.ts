import type { Page } from '@playwright/test';

/** Runs in the browser. Describes each line of visible text: where it is, and whether it fits. */
function measureTexts() {
  const walker = document.createTreeWalker(document.querySelector('#root'), NodeFilter.SHOW_TEXT);
  const getAncestors = (element) => (element ? [element, ...getAncestors(element.parentElement)] : []);

  function getRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  const measurements = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const paragraph = node.parentElement.closest('[dir="auto"]');
    if (!paragraph?.checkVisibility() || paragraph.closest('[aria-hidden="true"]')) continue;

    const wordRects = Array.from(node.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu), ({ 0: word, index }) =>
      getRects(node, index, index + word.length),
    );
    const isOnShelf = getAncestors(paragraph).some((element) => getComputedStyle(element).overflowX === 'auto');
    const { left, right } = paragraph.closest('[role], main').getBoundingClientRect();
    const lineHeight = parseFloat(getComputedStyle(paragraph).lineHeight);
    const isTruncated =
      paragraph.scrollWidth > paragraph.clientWidth + 1 ||
      paragraph.scrollHeight > paragraph.clientHeight + lineHeight / 2;
    // The words behind an ellipsis still have boxes.
    const visibleRects = isTruncated ? [paragraph.getBoundingClientRect()] : wordRects.flat();
    measurements.push({
      text: paragraph.textContent,
      isOffScreen: !isOnShelf && visibleRects.some((rect) => rect.left < 0 || rect.right > innerWidth),
      isOutsideControl: visibleRects.some((rect) => rect.left < left - 1 || rect.right > right + 1),
      hasBrokenWord: wordRects.some((rects) => rects.some((rect) => rect.top - rects[0].top > lineHeight / 2)),
      isTruncated,
    });
  }
  return measurements;
}

/** Book titles, authors and readers' own text may be shortened to fit. Interface text may not. */
function isInterfaceText(text: string, messages) {
  const removeValues = (value) => value.replace(/\{\{.*?\}\}|[\p{N}\u2066-\u2069]/gu, '');
  return messages.some((message) => removeValues(message.text) === removeValues(text));
}

/** Returns a line for each raw key, horizontal overflow and clipped label on screen. */
export async function findLayoutProblems(page: Page, messages) {
  const nestedKeys = messages.map(({ key }) => key.split(':')[1]).filter((key) => /[.A-Z]/.test(key));

  const problems = (await page.evaluate(measureTexts)).flatMap(({ text, ...measurement }) => [
    (text.includes('{{') || nestedKeys.some((key) => text.includes(key))) && `raw key: ${text}`,
    (measurement.isOffScreen || measurement.isOutsideControl) && `overflow: ${text}`,
    measurement.hasBrokenWord && isInterfaceText(text, messages) && `broken word: ${text}`,
    measurement.isTruncated && isInterfaceText(text, messages) && `clipped: ${text}`,
  ]);
  return [...new Set(problems.filter(Boolean))];
}
