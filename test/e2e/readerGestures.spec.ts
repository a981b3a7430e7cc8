import { SCROLL_MODES } from '@/lib/settings/settings';

import { expectCurrentPage, getRenderedPage } from './steps/reader';
import { expect, test } from './support/fixtures';

const TOUCH_STEP_COUNT = 5;

test.use({ hasTouch: true });

/** Moves one finger along each `[startX, endX]` path, at the middle of the screen's height. */
async function moveFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const fraction = step / TOUCH_STEP_COUNT;
    const touchPoints = paths.map(([startX, endX], id) => ({ id, x: startX + (endX - startX) * fraction, y: 420 }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openPage37(device, scrollMode) {
  await device.launchApp({ path: '/reader/coptic-calendar?page=37', settings: { scrollMode } });
  await expectCurrentPage(device.page, 37);
}

async function expectZoom(page, expectedZoom) {
  const getZoom = async () => (await getRenderedPage(page, 37).boundingBox()).width / page.viewportSize().width;
  await expect.poll(getZoom).toBeCloseTo(expectedZoom, 1);
  await expectCurrentPage(page, 37);
}

const PAGE_TURNS = [
  ['paged', 'a touch swipe', (page) => moveFingers(page, [[300, 100]])],
  ['paged', 'the wheel', (page) => page.mouse.wheel(0, 100)],
  ['paged', 'the right arrow key', (page) => page.keyboard.press('ArrowRight')],
  ['continuous', 'the wheel', (page) => page.mouse.wheel(0, 560)],
  ['continuous', 'the down arrow key', (page) => page.keyboard.press('ArrowDown')],
] as const;

for (const [scrollMode, inputName, turnPage] of PAGE_TURNS) {
  test(`${inputName} moves to the next page in ${scrollMode} mode`, async ({ device, page }) => {
    await openPage37(device, scrollMode);
    await page.mouse.move(195, 420);

    await turnPage(page);

    await expectCurrentPage(page, 38);
  });
}

for (const scrollMode of SCROLL_MODES) {
  test(`a double tap zooms in ${scrollMode} mode`, async ({ device, page }) => {
    await openPage37(device, scrollMode);

    await page.mouse.dblclick(195, 420);

    await expectZoom(page, 2);
  });

  test(`a pinch zooms in ${scrollMode} mode`, async ({ device, page }) => {
    await openPage37(device, scrollMode);

    await moveFingers(page, [
      [150, 75],
      [250, 325],
    ]);

    await expectZoom(page, 2.5);
  });
}
