import { SCREEN_SIZES } from '@/dev/preview/deviceSettings';
import { UI_LANGUAGES } from '@/lib/i18n/languages';
import { listMessages } from '@/test/support/listMessages';

import { declareScenarioTests } from './scenarios';
import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';

const VARIANTS = [...UI_LANGUAGES.map((language) => ({ language, fontScale: 1 })), { language: 'ar', fontScale: 2 }];

for (const { language, fontScale } of VARIANTS) {
  test.describe(`text fits at 320 dp in ${language} at ${fontScale * 100}%`, () => {
    test.use({ viewport: SCREEN_SIZES.smallPhone, fontScale });

    declareScenarioTests(language, async (page, stateName) => {
      expect.soft(await findLayoutProblems(page, listMessages(language)), stateName).toEqual([]);
    });
  });
}

const DEFECTS = [
  { problem: 'raw key', text: 'actions.retry', style: '' },
  { problem: 'overflow', text: 'Wiederholen', style: 'width: 200px; margin-left: 380px' },
  { problem: 'broken word', text: 'Wiederholen', style: 'width: 40px; overflow-wrap: break-word' },
  { problem: 'clipped', text: 'Wiederholen', style: 'width: 40px; overflow: hidden' },
];

for (const { problem, text, style } of DEFECTS) {
  test(`the layout check detects ${problem}`, async ({ page }) => {
    await page.setContent(`<main id="root"><div dir="auto" style="line-height: 20px; ${style}">${text}</div></main>`);

    const problems = await findLayoutProblems(page, [{ key: 'common:actions.retry', text: 'Wiederholen' }]);

    expect(problems).toEqual([`${problem}: ${text}`]);
  });
}
