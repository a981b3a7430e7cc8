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
