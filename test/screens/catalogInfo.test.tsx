import { screen } from '@testing-library/react-native';

import type { FaultServer } from '@/dev/fault-server';
import { pressButton } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';

import { startCatalogServer } from './catalogSteps';

let server: FaultServer;

beforeEach(async () => {
  server = await startCatalogServer();
});

afterEach(() => server.close());

it('shows the time of the last refresh in Settings', async () => {
  await renderApp({ path: '/settings', serverUrl: server.url });

  expect(await screen.findByText(/^Last refreshed: .?Just now/)).toBeVisible();
});

it('shows the new catalog version after a refresh from Settings', async () => {
  await renderApp({ path: '/settings', serverUrl: server.url });
  await screen.findByText('Catalog version 4');
  server.publishBook({ id: 'psalmody' });

  await pressButton('Check for new books');

  expect(await screen.findByText('Catalog version 5')).toBeVisible();
});
