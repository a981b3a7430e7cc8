import { AxeBuilder } from '@axe-core/playwright';

import { declareScenarioTests } from './scenarios';
import { expect, test } from './support/fixtures';

test.describe('axe finds no serious violation', () => {
  declareScenarioTests('en', async (page, stateName) => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().include('#root').analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

    expect.soft(seriousViolations, stateName).toEqual([]);
  });
});
