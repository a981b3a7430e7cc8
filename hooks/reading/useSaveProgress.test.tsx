import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { readResumePage, saveLastPage } from '@/lib/reading/readingStateRepository';
import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';

import { useSaveProgress } from './useSaveProgress';

jest.useFakeTimers();

const book = createBook();
let services;
let hook;
let onPageSynced;

async function readPageAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return readResumePage(services.userDatabase, book);
}

beforeEach(async () => {
  services = await createTestServices();
  onPageSynced = jest.fn();
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  hook = renderHook(({ page }) => useSaveProgress({ book, page, resumePage: 1, onPageSynced }), {
    wrapper,
    initialProps: { page: 1 },
  });
});

it('saves the page one second after it changes', async () => {
  hook.rerender({ page: 2 });

  expect(await readPageAfter(999)).toBe(1);
  expect(await readPageAfter(1)).toBe(2);
});

it('saves the page at once when the app leaves the foreground', async () => {
  hook.rerender({ page: 2 });

  services.lifecycle.setState({ isForeground: false });

  expect(await readPageAfter(0)).toBe(2);
});

it('saves the page at once when it changes in the background', async () => {
  services.lifecycle.setState({ isForeground: false });

  hook.rerender({ page: 2 });

  expect(await readPageAfter(0)).toBe(2);
});

it('saves the page at once on exit', async () => {
  hook.rerender({ page: 2 });

  hook.unmount();

  expect(await readPageAfter(0)).toBe(2);
});

it('keeps a page that was synced while the Reader was idle', async () => {
  await saveLastPage(services.userDatabase, book, 90);

  hook.unmount();

  expect(await readPageAfter(1000)).toBe(90);
});

it('reports a synced page once', async () => {
  await saveLastPage(services.userDatabase, book, 90);
  await saveLastPage(services.userDatabase, { ...book, id: 'another-book' }, 5);
  await jest.advanceTimersByTimeAsync(0);

  expect(onPageSynced.mock.calls).toEqual([[90]]);
});

it('does not report its own overlapping saves as synced', async () => {
  services.lifecycle.setState({ isForeground: false });

  for (const page of [2, 3, 4]) hook.rerender({ page });

  expect(await readPageAfter(0)).toBe(4);
  expect(onPageSynced).not.toHaveBeenCalled();
});
