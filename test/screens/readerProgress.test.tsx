import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listReadingStates } from '@/lib/reading/readingStateRepository';
import { getViewer, pressButton, setUpReader } from '@/test/support/renderReader';

const renderReader = setUpReader();

async function readState(platform) {
  const [state] = await listReadingStates(await platform.openDatabase('user'));
  return state;
}

it('resumes at a page that was turned just before leaving the Reader', async () => {
  await renderReader();
  fireEvent(getViewer(), 'pageChange', 2);
  await pressButton('Back');

  act(() => router.navigate('/reader/incarnation'));

  expect(await screen.findByText('2 / 240')).toBeVisible();
  expect(getViewer()).toHaveProp('page', 2);
});

it('records an opening without a page turn, and leaves updatedAt alone', async () => {
  const platform = await renderReader();

  await pressButton('Back');
  await screen.findByRole('tab', { name: 'Home' });

  expect(await readState(platform)).toMatchObject({ updatedAt: 0, lastOpenedAt: expect.any(Number) });
});

it.each([
  ['88', 88],
  ['999', 240],
  ['0', 1],
  ['last', 1],
])('opens the page parameter "%s" at page %d', async (page, expectedPage) => {
  await renderReader({ page });

  expect(getViewer()).toHaveProp('page', expectedPage);
});

it('saves the page that it was asked to open', async () => {
  const platform = await renderReader({ page: 88 });

  await pressButton('Back');

  await waitFor(async () => expect(await readState(platform)).toMatchObject({ lastPage: 88 }));
});
