import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '@/test/fakes/platform';
import { pressButton } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';

it('shows a not-found screen for an unknown link', async () => {
  await renderApp({ path: '/no-such-page' });

  expect(screen.getByRole('heading', { name: "This page doesn't exist" })).toBeVisible();
});

it('offers Retry when storage cannot be opened at launch', async () => {
  const openDatabase = jest.fn(createTestPlatform().openDatabase).mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ openDatabase });

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

it('removes Retry while the next launch attempt runs', async () => {
  const openDatabase = jest.fn(createTestPlatform().openDatabase).mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ openDatabase });

  await pressButton('Retry');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
