import { SCREEN_SIZES } from '@/dev/preview/deviceSettings';

import { declareScenarioTests } from '../e2e/scenarios';
import { test } from '../e2e/support/fixtures';

const SAFE_AREA_INSETS = {
  smallPhone: { top: 20, bottom: 0 },
  phone: { top: 47, bottom: 24 },
  tablet: { top: 24, bottom: 20 },
};

const VARIANTS = [
  ...['phone', 'tablet'].flatMap((screen) =>
    ['en', 'ar'].flatMap((language) =>
      ['light', 'dark'].map((colorScheme) => ({ screen, language, colorScheme, fontScale: 1 })),
    ),
  ),
  { screen: 'smallPhone', language: 'de', colorScheme: 'light', fontScale: 1 },
  { screen: 'smallPhone', language: 'ar', colorScheme: 'light', fontScale: 2 },
];

for (const { screen, language, colorScheme, fontScale } of VARIANTS) {
  const variantName = `${screen}-${language}-${fontScale > 1 ? 'large' : colorScheme}`;

  test.describe(`@${variantName}`, () => {
    test.use({
      viewport: SCREEN_SIZES[screen],
      deviceScaleFactor: screen === 'tablet' ? 1 : 2,
      colorScheme,
      fontScale,
    });

    test.beforeEach(async ({ context, page }) => {
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[screen] });
    });

    declareScenarioTests(language, (page, stateName) =>
      page.screenshot({ path: `output/screenshots/${variantName}/${stateName}.png`, animations: 'disabled' }),
    );
  });
}
