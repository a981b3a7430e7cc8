import type { Page } from '@playwright/test';

const STILL_FRAME_COUNT = 12;

/** Waits until fonts and images have loaded and no control or heading has moved for several frames. */
export async function waitUntilStill(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    const describeLayout = () =>
      Array.from(document.querySelectorAll('#root :is(button, h1, input, textarea, img, canvas)'), (element) => {
        const { x, y } = element.getBoundingClientRect();
        return `${Math.round(x)},${Math.round(y)},${element.complete}`;
      }).join();

    await document.fonts.ready;
    let previousLayout = '';
    for (let frameCount = 0; frameCount < requiredFrameCount;) {
      await new Promise(requestAnimationFrame);
      const layout = describeLayout();
      frameCount = layout === previousLayout ? frameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STILL_FRAME_COUNT);
}
