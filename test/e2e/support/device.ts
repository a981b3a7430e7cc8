import { expect, type Page, type Route } from '@playwright/test';

import { DEVICE_SETTINGS_KEY, type DeviceSettings } from '@/dev/preview/deviceSettings';
import type { Settings } from '@/lib/settings/settings';
import { SETTINGS_KEY } from '@/lib/settings/settingsStore';

interface LaunchOptions extends Partial<DeviceSettings> {
  path?: string;
  settings?: Partial<Settings>;
}

const abortRequest = (route: Route) => route.abort('internetdisconnected');

/** One simulated device: the preview in its own browser context. */
export class Device {
  /** Console errors, console warnings and uncaught exceptions. */
  readonly consoleProblems: string[] = [];
  readonly requestUrls: string[] = [];
  serverUrl = process.env.LIBRARY_SERVER_URL;

  constructor(
    readonly page: Page,
    private readonly defaultSettings: Partial<DeviceSettings> = {},
  ) {
    page.on('request', (request) => this.requestUrls.push(request.url()));
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium itself logs each failed request, which offline and fault tests cause on purpose.
      const isNetworkLog =
        message.text().startsWith('Failed to load resource') && message.location().url.startsWith(this.serverUrl);
      if (['error', 'warning'].includes(message.type()) && !isNetworkLog) this.consoleProblems.push(message.text());
    });
  }

  /** Starts a fresh install. By default it is on Wi-Fi and uses the real server with the sample library. */
  async launchApp({ path = '/', settings = {}, ...deviceSettings }: LaunchOptions = {}) {
    this.serverUrl = deviceSettings.serverUrl ?? this.serverUrl;
    const storedValues = {
      [DEVICE_SETTINGS_KEY]: { ...this.defaultSettings, ...deviceSettings, serverUrl: this.serverUrl },
      [SETTINGS_KEY]: settings,
    };
    await this.page.addInitScript((values) => {
      for (const [key, value] of Object.entries(values)) localStorage[key] ??= JSON.stringify(value);
    }, storedValues);
    // Keeps Metro from reloading the page when a source file changes.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await this.routeImageRequests(deviceSettings.connection);
    await this.relaunchApp(path);
  }

  /** Kills the app and starts it again, with its storage intact. */
  async relaunchApp(path = '/') {
    await this.page.goto(path);
    await expect(this.page.getByRole('button').first()).toBeVisible();
  }

  async updateDevice(changes: Partial<DeviceSettings>) {
    await this.routeImageRequests(changes.connection);
    await this.page.evaluate((values) => window.deviceStore.setState(values), changes);
  }

  /** Images load outside the injected `fetch`, so the browser has to block them while the device is offline. */
  private async routeImageRequests(connection: DeviceSettings['connection'] | undefined) {
    if (connection === undefined) return;
    await this.page.unroute(`${this.serverUrl}/**`, abortRequest);
    if (connection === 'offline') await this.page.route(`${this.serverUrl}/**`, abortRequest);
  }
}
