import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createMemoryCloudAccount } from '@/dev/node/cloudAccount';
import { convertDigits } from '@/lib/i18n/digits';
import { formatLinkCode } from '@/lib/sync/linkCode';
import { readSyncKey, writeSyncKey } from '@/lib/sync/syncKey';
import { createFakeSyncServer } from '@/test/fakes/syncServer';
import { pressButton } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';

const SYNC_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const LINK_CODE = formatLinkCode(SYNC_KEY);
const [FIRST_GROUP] = LINK_CODE.split(' ');

let server, cloudAccount;

beforeEach(() => {
  server = createFakeSyncServer();
  cloudAccount = createMemoryCloudAccount();
});

function renderScreen(path) {
  return renderApp({ path, cloudAccount, fetch: server.fetch });
}

function getSyncSwitch() {
  return screen.getByRole('switch', { name: 'Cloud sync' });
}

async function renderSyncedSettings() {
  const platform = await renderScreen('/settings');
  fireEvent.press(getSyncSwitch());
  await screen.findByRole('switch', { name: 'Everything is synced' });
  return platform;
}

describe('Settings', () => {
  it('shows sync as off by default', async () => {
    await renderScreen('/settings');

    expect(getSyncSwitch()).not.toBeChecked();
  });

  it('disables the switch and says why when there is no cloud account', async () => {
    cloudAccount.setSignedIn(false);

    await renderScreen('/settings');

    expect(
      await screen.findByText(Platform.select({ ios: /^Sign in to iCloud/, android: /^Sign in to Google/ })),
    ).toBeVisible();
    expect(getSyncSwitch()).toBeDisabled();
  });

  it('shows when the last sync was', async () => {
    await renderSyncedSettings();

    expect(screen.getByText('Last synced: Just now')).toBeVisible();
  });

  it.each([
    [/^Paused: you signed out/, () => cloudAccount.setSignedIn(false)],
    [/^Offline/, ({ network }) => network.setState({ isConnected: false })],
  ])('stays on and shows %s', async (expectedStatus, changeDevice) => {
    const platform = await renderSyncedSettings();

    changeDevice(platform);

    expect(await screen.findByRole('switch', { name: expectedStatus })).toBeChecked();
  });

  it('shows a sync that is running', async () => {
    await renderSyncedSettings();
    server.handleSyncRequest.mockReturnValueOnce(new Promise(() => undefined));

    await pressButton('Sync now');

    expect(await screen.findByRole('switch', { name: 'Syncing…' })).toBeVisible();
  });

  it('recovers from a failure with Retry', async () => {
    server.handleSyncRequest.mockRejectedValueOnce(new TypeError('Connection refused'));
    await renderScreen('/settings');
    fireEvent.press(getSyncSwitch());

    await pressButton('Retry');

    expect(await screen.findByRole('switch', { name: 'Everything is synced' })).toBeVisible();
  });

  it('resumes with a changed key after the reader agrees to merge', async () => {
    await renderSyncedSettings();
    await writeSyncKey(cloudAccount, SYNC_KEY);
    await pressButton('Sync now');

    await pressButton('Review and resume');
    await pressButton('Merge and resume');

    expect(await screen.findByRole('switch', { name: 'Everything is synced' })).toBeVisible();
  });

  it('turns sync off after the reader confirms deleting the synced data', async () => {
    await renderSyncedSettings();

    await pressButton('Delete synced data');
    await pressButton('Delete');

    expect(await screen.findByRole('switch', { name: /^Synced data was deleted/ })).not.toBeChecked();
  });

  it('offers to delete a first upload that was interrupted by turning sync off', async () => {
    server.handleSyncRequest.mockReturnValueOnce(new Promise(() => undefined));
    await renderScreen('/settings');
    fireEvent.press(getSyncSwitch());

    fireEvent.press(await screen.findByRole('switch', { name: 'Syncing…' }));

    await screen.findByRole('switch', { name: 'Cloud sync', checked: false });
    expect(screen.getByRole('button', { name: 'Delete synced data' })).toBeVisible();
  });

  it('reports that the synced data could not be deleted', async () => {
    await renderSyncedSettings();
    server.handleSyncRequest.mockRejectedValueOnce(new TypeError('Connection refused'));

    await pressButton('Delete synced data');
    await pressButton('Delete');

    expect(await screen.findByText(/^Couldn't delete the synced data/)).toBeVisible();
  });
});

describe('screen reader announcements', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const listAnnouncements = () => announce.mock.calls.flat();
  const FAILURE_MESSAGE = 'Sync failed. Your changes are safe on this device.';

  beforeEach(() => announce.mockClear());

  it.each([
    ['an automatic sync', ({ lifecycle }) => lifecycle.setState({ isForeground: true })],
    ['"Sync now"', () => pressButton('Sync now')],
  ])('include the failure of %s once', async (_description, startSync) => {
    const platform = await renderSyncedSettings();
    server.handleSyncRequest.mockRejectedValueOnce(new TypeError('Connection refused'));

    await startSync(platform);

    await screen.findByRole('button', { name: 'Retry' });
    await waitFor(() => expect(listAnnouncements()).toEqual(['Everything is synced', FAILURE_MESSAGE]));
  });

  it('omit a sync that was interrupted by turning sync off', async () => {
    await renderSyncedSettings();
    server.handleSyncRequest.mockReturnValueOnce(new Promise(() => undefined));
    await pressButton('Sync now');

    fireEvent.press(await screen.findByRole('switch', { name: 'Syncing…' }));

    await screen.findByRole('switch', { name: 'Cloud sync', checked: false });
    expect(listAnnouncements()).not.toContain('Syncing…');
  });
});

describe('Link a device', () => {
  async function revealCode() {
    await writeSyncKey(cloudAccount, SYNC_KEY);
    const platform = await renderScreen('/settings/link-device');
    await pressButton('Turn on sync');
    await pressButton('Show code');
    await screen.findByText(FIRST_GROUP);
    return platform;
  }

  async function renderCodeForm() {
    const platform = await renderScreen('/settings/link-device');
    fireEvent.press(screen.getByRole('tab', { name: 'Enter a code' }));
    return { ...platform, field: await screen.findByLabelText('Code from your other device') };
  }

  async function submitDisplayedCode(expectedValue) {
    await screen.findByDisplayValue(expectedValue);
    await pressButton('Link this device');
  }

  it('copies the code', async () => {
    const { clipboard } = await revealCode();

    await pressButton('Copy code');

    await screen.findByText('Code copied');
    expect(await clipboard.readText()).toBe(LINK_CODE);
  });

  it('masks the code when the app leaves the foreground', async () => {
    const { lifecycle } = await revealCode();

    lifecycle.setState({ isForeground: false });

    await screen.findByRole('button', { name: 'Show code' });
    expect(screen.queryByText(FIRST_GROUP, { includeHiddenElements: true })).toBeNull();
  });

  it('links with a pasted code that has Arabic-Indic digits', async () => {
    const { clipboard } = await renderCodeForm();
    await clipboard.writeText(convertDigits(LINK_CODE, 'arabicIndic'));

    await pressButton('Paste');
    await submitDisplayedCode(LINK_CODE);

    await screen.findByText('This device is linked');
    expect(await readSyncKey(cloudAccount)).toEqual(SYNC_KEY);
  });

  it('keeps the typed code when linking fails', async () => {
    const { field } = await renderCodeForm();
    jest.spyOn(cloudAccount, 'writeSecret').mockRejectedValueOnce(new Error('The keychain is locked'));

    fireEvent.changeText(field, LINK_CODE);
    await submitDisplayedCode(LINK_CODE);

    expect(await screen.findByRole('alert', { name: /^Couldn't link this device/ })).toBeVisible();
    expect(field).toHaveDisplayValue(LINK_CODE);
  });

  it('groups a refused code that was typed without spaces', async () => {
    const { field } = await renderCodeForm();

    fireEvent.changeText(field, '7k2m9qxa7k');
    await submitDisplayedCode('7k2m9qxa7k');

    expect(await screen.findByDisplayValue('7K2M 9QXA 7K')).toBeVisible();
  });

  it.each([
    [`Z${LINK_CODE.slice(1)}`, /^This code has a typo/],
    [FIRST_GROUP, 'A code has 56 letters and digits. You entered 4.'],
  ])('refuses the code %s', async (code, expectedMessage) => {
    const { field } = await renderCodeForm();

    fireEvent.changeText(field, code);
    await submitDisplayedCode(code);

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeVisible();
    expect(await cloudAccount.readSecret()).toBeNull();
  });
});
