import { createLocale } from '@/lib/i18n/createLocale';
import type { UiLanguage } from '@/lib/i18n/languages';

import * as annotationScenarios from './annotations';
import * as catalogScenarios from './catalog';
import * as downloadScenarios from './downloads';
import * as readerScenarios from './reader';
import * as searchScenarios from './search';
import * as settingsScenarios from './settings';
import * as syncScenarios from './sync';
import { test } from '../support/fixtures';
import { waitUntilStill } from '../support/waitUntilStill';

const SCENARIOS_BY_AREA = {
  catalog: catalogScenarios,
  downloads: downloadScenarios,
  reader: readerScenarios,
  annotations: annotationScenarios,
  search: searchScenarios,
  settings: settingsScenarios,
  sync: syncScenarios,
};

/** Declares one test for each scenario, on a device set to `language`. Together they visit every screen and state. */
export function declareScenarioTests(language: UiLanguage, inspectPage) {
  test.use({ locale: language });

  for (const [area, scenarios] of Object.entries(SCENARIOS_BY_AREA)) {
    for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
      test(`${area}: ${scenarioName}`, async ({ device, page, faultServer }) => {
        async function inspectState(stateName: string) {
          await waitUntilStill(page);
          await inspectPage(page, `${area}-${stateName}`);
        }
        await runScenario({ device, page, faultServer, t: createLocale(language).i18n.t, inspectState });
      });
    }
  }
}
