import { test as baseTest, expect } from '@playwright/test';

import { startFaultServer } from '@/dev/fault-server';

import { Device } from './device';

interface Fixtures {
  fontScale: number;
  device: Device;
  secondDevice: Device;
  faultServer: Awaited<ReturnType<typeof startFaultServer>>;
}

/** Every test checks that the app logged no problem and contacted no host but its own server. */
function expectCleanSession(device: Device, previewUrl: string) {
  const allowedOrigins = [previewUrl, device.serverUrl];
  const foreignUrls = device.requestUrls.filter((url) => !allowedOrigins.includes(new URL(url).origin));

  expect(device.consoleProblems).toEqual([]);
  expect(foreignUrls).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  fontScale: [1, { option: true }],
  async device({ page, baseURL, fontScale }, provideFixture) {
    const device = new Device(page, { fontScale });
    await provideFixture(device);
    expectCleanSession(device, baseURL);
  },
  async secondDevice({ browser, baseURL }, provideFixture) {
    const context = await browser.newContext();
    const device = new Device(await context.newPage());
    await provideFixture(device);
    await context.close();
    expectCleanSession(device, baseURL);
  },
  async faultServer({}, provideFixture) {
    const faultServer = await startFaultServer();
    await provideFixture(faultServer);
    await faultServer.close();
  },
});

export { expect };
