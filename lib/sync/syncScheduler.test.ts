import { setFavorite } from '@/lib/annotations/favoriteRepository';
import { recordBookOpened } from '@/lib/reading/readingStateRepository';
import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';

import { CHANGE_DELAY_MS, FIRST_RETRY_DELAY_MS, startSyncScheduler } from './syncScheduler';

let services, scheduler, requestSync;

beforeEach(async () => {
  services = await createTestServices();
  await services.settings.updateSettings({ syncEnabled: true });
  jest.useFakeTimers();
  requestSync = jest.fn();
  scheduler = startSyncScheduler(services, requestSync);
});

afterEach(() => jest.useRealTimers());

it.each([
  ['a return to the foreground', () => services.lifecycle.setState({ isForeground: true })],
  ['a reconnect', () => services.network.setState({ isConnected: true })],
  ['a sign-out', () => services.cloudAccount.setSignedIn(false)],
])('requests a sync on %s', (_description, emitEvent) => {
  emitEvent();

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('requests one sync shortly after a burst of changes', async () => {
  await setFavorite(services.userDatabase, 'first', true);
  await setFavorite(services.userDatabase, 'second', true);

  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('requests no sync after a change that leaves nothing to push', async () => {
  await recordBookOpened(services.userDatabase, createBook());

  await jest.runAllTimersAsync();

  expect(requestSync).not.toHaveBeenCalled();
});

it('requests a sync at once when the app leaves the foreground with a pending change', async () => {
  await setFavorite(services.userDatabase, 'first', true);

  services.lifecycle.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('doubles the retry delay with each failure, up to 15 minutes', () => {
  const delaysInSeconds = Array.from({ length: 9 }, () => {
    const startTime = jest.now();
    scheduler.scheduleRetry(0);
    jest.runAllTimers();
    return (jest.now() - startTime) / 1000;
  });

  expect(delaysInSeconds).toEqual([10, 20, 40, 80, 160, 320, 640, 900, 900]);
});

it("lets no trigger shorten the server's Retry-After", async () => {
  const retryAfterMs = 5 * FIRST_RETRY_DELAY_MS;
  scheduler.scheduleRetry(retryAfterMs);

  services.lifecycle.setState({ isForeground: true });
  await setFavorite(services.userDatabase, 'first', true);
  await jest.advanceTimersByTimeAsync(retryAfterMs - 1);

  expect(requestSync).not.toHaveBeenCalled();
});

it('leaves no timer when it stops', async () => {
  await setFavorite(services.userDatabase, 'first', true);
  scheduler.scheduleRetry(0);

  scheduler.stopScheduler();

  expect(jest.getTimerCount()).toBe(0);
});
