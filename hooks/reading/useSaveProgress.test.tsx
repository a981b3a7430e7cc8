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

async function readPageAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return readResumePage(services.userDatabase, book);
}

beforeEach(async () => {
  services = await createTestServices();
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  hook = renderHook(({ page }) => useSaveProgress(book, page, 1), { wrapper, initialProps: { page: 1 } });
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
