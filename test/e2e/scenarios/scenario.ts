import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { startFaultServer } from '@/dev/fault-server';

import type { Device } from '../support/device';

export interface ScenarioContext {
  device: Device;
  page: Page;
  faultServer: Awaited<ReturnType<typeof startFaultServer>>;
  /** Translates to the language of this run, as in `t('reader:contents')`. */
  t: TFunction;
  /** Captures or checks what is on screen. Call it once the state is visible. */
  inspectState(stateName: string): Promise<void>;
}

/** Launches the app and visits a series of screens and states, in any language, window size and appearance. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
