import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listReadingStates } from '@/lib/reading/readingStateRepository';
import { pressButton } from '@/test/support/pressControl';
import { getViewer, setUpReader } from '@/test/support/renderReader';

const renderReader = setUpReader();

async function readState(platform) {
  const [state] = await listReadingStates(await platform.openDatabase('user'));
  return state;
}

async function reopenReader(path = '/reader/incarnation') {
  await pressButton('Back');
  await screen.findByRole('tab', { name: 'Home' });
  act(() => router.navigate(path));
  await screen.findByRole('button', { name: 'Go to page' });
}

it('resumes at a page that was turned just before leaving the Reader', async () => {
  await renderReader();
  fireEvent(getViewer(), 'pageChange', 2);

  await reopenReader();

  expect(screen.getByText('2 / 240')).toBeVisible();
  expect(getViewer()).toHaveProp('page', 2);
});

it('sets only lastOpenedAt when no page is turned', async () => {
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

it('resumes an unread book at the search hit that opened it', async () => {
  await renderReader({ page: 88 });

  await reopenReader();

  expect(getViewer()).toHaveProp('page', 88);
});

describe('a book in progress that is opened at a search hit or note', () => {
  beforeEach(async () => {
    await renderReader();
    fireEvent(getViewer(), 'pageChange', 2);
    await reopenReader('/reader/incarnation?page=88');
  });

  it('keeps its progress while no page is turned', async () => {
    await reopenReader();

    expect(getViewer()).toHaveProp('page', 2);
  });

  it('saves its progress once a page is turned', async () => {
    fireEvent(getViewer(), 'pageChange', 89);

    await reopenReader();

    expect(getViewer()).toHaveProp('page', 89);
  });
});
