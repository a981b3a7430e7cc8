import { listBookmarks, renameBookmark, toggleBookmark } from '@/lib/annotations/bookmarkRepository';
import { listFavoriteBookIds, setFavorite } from '@/lib/annotations/favoriteRepository';
import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';
import { createFakeSyncServer, createRefusalResponse } from '@/test/fakes/syncServer';
import { waitUntil } from '@/test/support/waitUntil';

import { getCheckpoint } from './checkpointRepository';
import { parseLinkCode } from './linkCode';
import { startSyncService } from './syncService';

const OTHER_SECRET = 'ab'.repeat(32);
let server, phone, runningServices;

/** Passing a returned device relaunches on its storage. */
async function launchDevice(overrides) {
  const services = await createTestServices({ fetch: server.fetch, ...overrides });
  const sync = startSyncService(services);
  runningServices.push(sync);
  return { ...services, sync };
}

async function listFavorites(device) {
  return (await listFavoriteBookIds(device.userDatabase)).sort();
}

beforeEach(async () => {
  server = createFakeSyncServer();
  runningServices = [];
  phone = await launchDevice();
  await setFavorite(phone.userDatabase, 'agpeya', true);
});

afterEach(() => Promise.all(runningServices.map((sync) => sync.stopService())));

describe('while sync is off', () => {
  it('sends no request', async () => {
    expect(await phone.sync.syncNow()).toBe('off');
    expect(server.handleSyncRequest).not.toHaveBeenCalled();
  });

  it('creates a 256-bit key when it is turned on', async () => {
    await phone.sync.enableSync();

    expect(await phone.cloudAccount.readSecret()).toMatch(/^[0-9a-f]{64}$/);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('The keychain is locked'))],
    ['returns a damaged key', () => Promise.resolve('abcd')],
  ])('creates no key when the read %s', async (_description, readSecret) => {
    jest.spyOn(phone.cloudAccount, 'readSecret').mockImplementationOnce(readSecret);

    await expect(phone.sync.enableSync()).rejects.toThrow();

    expect(await phone.cloudAccount.readSecret()).toBeNull();
    expect(phone.settings.getState().syncEnabled).toBe(false);
  });
});

describe('while sync is on', () => {
  beforeEach(async () => {
    await phone.sync.enableSync();
    server.handleSyncRequest.mockClear();
  });

  async function enableSecondDevice() {
    const tablet = await launchDevice({ cloudAccount: phone.cloudAccount });
    await tablet.sync.enableSync();
    return tablet;
  }

  async function enableSyncOffline(device) {
    device.network.setState({ isConnected: false });
    await device.sync.enableSync();
  }

  it('shares records with a device on the same account', async () => {
    expect(await listFavorites(await enableSecondDevice())).toEqual(['agpeya']);
  });

  it('merges both ways when a device that already syncs is linked by code', async () => {
    const tablet = await launchDevice();
    await setFavorite(tablet.userDatabase, 'synaxarium', true);
    await tablet.sync.enableSync();

    await tablet.sync.linkDevice(parseLinkCode(await phone.sync.getLinkCode()).syncKey);
    await phone.sync.syncNow();

    expect(await listFavorites(phone)).toEqual(['agpeya', 'synaxarium']);
    expect(await listFavorites(tablet)).toEqual(['agpeya', 'synaxarium']);
  });

  it("keeps the records of the account's key when a reinstalled device is linked to another key", async () => {
    const reinstalledPhone = await launchDevice({ cloudAccount: phone.cloudAccount });

    await reinstalledPhone.sync.linkDevice(Buffer.from(OTHER_SECRET, 'hex'));

    expect(await listFavorites(reinstalledPhone)).toEqual(['agpeya']);
  });

  it("keeps the account's key when its records cannot be pulled before linking", async () => {
    const secret = await phone.cloudAccount.readSecret();
    server.handleSyncRequest.mockRejectedValueOnce(new TypeError('Connection refused'));

    await expect(phone.sync.linkDevice(Buffer.from(OTHER_SECRET, 'hex'))).rejects.toThrow('Connection refused');

    expect(await phone.cloudAccount.readSecret()).toBe(secret);
  });

  it('links a device whose synced data was deleted', async () => {
    await phone.sync.eraseSyncedData();

    expect(await phone.sync.linkDevice(Buffer.from(OTHER_SECRET, 'hex'))).toBe('synced');
  });

  it('pushes at launch a change made before the app was killed', async () => {
    await phone.sync.stopService();
    await setFavorite(phone.userDatabase, 'synaxarium', true);

    const { sync } = await launchDevice(phone);
    await waitUntil(() => sync.state.getState().status === 'synced');

    expect(server.countRecords()).toBe(2);
  });

  it.each([
    ['signedOut', () => phone.cloudAccount.setSignedIn(false)],
    ['keyChanged', () => phone.cloudAccount.writeSecret(OTHER_SECRET)],
    ['keyMissing', () => phone.cloudAccount.writeSecret(null)],
    ['offline', () => phone.network.setState({ isConnected: false })],
  ])('sends no request with the status %s', async (expectedStatus, changeDevice) => {
    await changeDevice();

    expect(await phone.sync.syncNow()).toBe(expectedStatus);
    expect(server.handleSyncRequest).not.toHaveBeenCalled();
  });

  it('still asks about a key that changed while it was off', async () => {
    await phone.sync.disableSync();
    await phone.cloudAccount.writeSecret(OTHER_SECRET);

    expect(await phone.sync.enableSync()).toBe('keyChanged');
  });

  it.each([OTHER_SECRET, null])('uploads everything once the reader accepts the secret %s', async (secret) => {
    await phone.cloudAccount.writeSecret(secret);

    await phone.sync.acceptAccountKey();

    expect(await listFavorites(await enableSecondDevice())).toEqual(['agpeya']);
  });

  it.each([
    ['failed', 'a proxy error page', () => new Response('<html>', { status: 502 })],
    ['failed', "a captive portal's page", () => new Response('<html>', { status: 200 })],
    ['failed', 'a 410 from another server', () => new Response('Gone', { status: 410 })],
    ['failed', 'a rate limit', () => createRefusalResponse('rate-limited', { 'Retry-After': '60' })],
    ['full', 'a full namespace', () => createRefusalResponse('namespace-full')],
  ])('reports %s after %s', async (expectedStatus, _description, createResponse) => {
    server.handleSyncRequest.mockImplementationOnce(createResponse);

    expect(await phone.sync.syncNow()).toBe(expectedStatus);
  });

  it('reports the last sync although the first one after a launch fails', async () => {
    const { lastSyncedAt } = phone.sync.state.getState();
    server.handleSyncRequest.mockRejectedValue(new TypeError('Connection refused'));

    const { sync } = await launchDevice(phone);
    await sync.syncNow();

    expect(sync.state.getState()).toEqual({ status: 'failed', lastSyncedAt, hasEnrolled: true });
  });

  it('turns off without waiting for a request, and keeps the local data', async () => {
    server.handleSyncRequest.mockReturnValue(new Promise(() => undefined));
    void phone.sync.syncNow();
    await waitUntil(() => server.handleSyncRequest.mock.calls.length > 0);
    void phone.sync.syncNow();

    const status = await phone.sync.disableSync();

    expect(status).toBe('off');
    expect(server.handleSyncRequest).toHaveBeenCalledTimes(1);
    expect(await listFavorites(phone)).toEqual(['agpeya']);
  });

  it('makes another device turn off, keep its data and upload nothing after an erase', async () => {
    const tablet = await enableSecondDevice();
    await phone.sync.eraseSyncedData();
    await setFavorite(tablet.userDatabase, 'synaxarium', true);

    const status = await tablet.sync.syncNow();

    expect(status).toBe('erased');
    expect(tablet.settings.getState().syncEnabled).toBe(false);
    expect(await listFavorites(tablet)).toEqual(['agpeya', 'synaxarium']);
    expect(server.countRecords()).toBe(0);
  });

  it('uploads everything when it is turned on again after an erase', async () => {
    await phone.sync.eraseSyncedData();

    expect(await phone.sync.enableSync()).toBe('synced');
    expect(server.countRecords()).toBe(1);
  });

  it('uploads nothing from a device that was turned on offline before an erase', async () => {
    const tablet = await launchDevice({ cloudAccount: phone.cloudAccount });
    await setFavorite(tablet.userDatabase, 'synaxarium', true);
    await enableSyncOffline(tablet);
    await phone.sync.eraseSyncedData();

    tablet.network.setState({ isConnected: true });

    expect(await tablet.sync.syncNow()).toBe('erased');
    expect(server.countRecords()).toBe(0);
  });

  it('uploads on reconnect when it is turned on offline after an erase', async () => {
    await phone.sync.eraseSyncedData();
    await enableSyncOffline(phone);

    phone.network.setState({ isConnected: true });

    expect(await phone.sync.syncNow()).toBe('synced');
    expect(server.countRecords()).toBe(1);
  });

  it('can be turned on after an erase by a device that has never synced', async () => {
    await phone.sync.eraseSyncedData();

    const tablet = await enableSecondDevice();

    expect(tablet.sync.state.getState().status).toBe('synced');
  });

  it('turns off after a second erase', async () => {
    await phone.sync.eraseSyncedData();
    await phone.sync.enableSync();
    const tablet = await enableSecondDevice();

    await tablet.sync.eraseSyncedData();

    expect(await phone.sync.syncNow()).toBe('erased');
  });

  it('resumes from its cursor when it is turned off and on', async () => {
    const { cursor } = await getCheckpoint(phone.userDatabase);
    await phone.sync.disableSync();

    await phone.sync.enableSync();

    expect(server.handleSyncRequest.mock.lastCall[0]).toContain(`since=${cursor}`);
  });

  it("loses no record when two devices enter each other's code", async () => {
    const tablet = await launchDevice();
    await setFavorite(tablet.userDatabase, 'synaxarium', true);
    await tablet.sync.enableSync();
    const [phoneCode, tabletCode] = await Promise.all([phone.sync.getLinkCode(), tablet.sync.getLinkCode()]);

    await tablet.sync.linkDevice(parseLinkCode(phoneCode).syncKey);
    await phone.sync.linkDevice(parseLinkCode(tabletCode).syncKey);

    expect(await listFavorites(phone)).toEqual(['agpeya', 'synaxarium']);
    expect(await listFavorites(tablet)).toEqual(['agpeya', 'synaxarium']);
  });

  it('stays on when an erase fails', async () => {
    server.handleSyncRequest.mockRejectedValueOnce(new TypeError('Connection refused'));

    await expect(phone.sync.eraseSyncedData()).rejects.toThrow('Connection refused');

    expect(phone.settings.getState().syncEnabled).toBe(true);
  });

  it('completes an erase although it is turned off meanwhile', async () => {
    server.handleSyncRequest.mockImplementationOnce((url, options) => {
      void phone.sync.disableSync();
      return server.fetch(url, options);
    });

    expect(await phone.sync.eraseSyncedData()).toBe('erased');
  });
});

describe('linking two devices that were used separately', () => {
  const book = createBook();
  let tablet;

  beforeEach(async () => {
    let time = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => ++time);
    tablet = await launchDevice();
  });

  afterEach(() => jest.restoreAllMocks());

  async function linkDevices() {
    await phone.sync.enableSync();
    await tablet.sync.linkDevice(parseLinkCode(await phone.sync.getLinkCode()).syncKey);
    await phone.sync.syncNow();
  }

  async function expectBookmarksOnBothDevices(expectedBookmarks) {
    for (const device of [phone, tablet])
      expect(await listBookmarks(device.userDatabase)).toMatchObject(expectedBookmarks);
  }

  it('keeps a favorite that the linked device later added and removed', async () => {
    await setFavorite(tablet.userDatabase, 'agpeya', true);
    await setFavorite(tablet.userDatabase, 'agpeya', false);

    await linkDevices();

    expect(await listFavorites(phone)).toEqual(['agpeya']);
    expect(await listFavorites(tablet)).toEqual(['agpeya']);
  });

  it("keeps the linked device's bookmark on a page where the other later added and removed one", async () => {
    await toggleBookmark(tablet, book, 12);
    await toggleBookmark(phone, book, 12);
    await toggleBookmark(phone, book, 12);

    await linkDevices();

    await expectBookmarksOnBothDevices([{ page: 12 }]);
  });

  it("keeps a bookmark's label although the other device later bookmarked its page", async () => {
    await toggleBookmark(phone, book, 12);
    await renameBookmark(phone.userDatabase, { bookId: book.id, page: 12 }, 'Sunday');
    await toggleBookmark(tablet, book, 12);

    await linkDevices();

    await expectBookmarksOnBothDevices([{ label: 'Sunday' }]);
  });

  it('applies the deletion of a bookmark that they shared before an erase', async () => {
    await toggleBookmark(phone, book, 12);
    await linkDevices();
    await tablet.sync.eraseSyncedData();
    await toggleBookmark(tablet, book, 12);

    await linkDevices();

    await expectBookmarksOnBothDevices([]);
  });
});
