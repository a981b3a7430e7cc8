import { renderHook, waitFor } from '@testing-library/react-native';

import { QueryProvider } from '@/components/app/QueryProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { toggleBookmark } from '@/lib/annotations/bookmarkRepository';
import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';
import { seedCatalog } from '@/test/support/seedCatalog';

import { useAnnotationGroups } from './useAnnotationGroups';

it('never reports a newly annotated book as unpublished while its catalog entry loads', async () => {
  const book = createBook();
  const services = await createTestServices();
  await seedCatalog(services.libraryDatabase, [book]);
  const useRecordedGroups = jest.fn(useAnnotationGroups);
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryProvider>{children}</QueryProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useRecordedGroups, { wrapper });
  await waitFor(() => expect(result.current).toEqual([]));

  await toggleBookmark(services, book, 5);
  await waitFor(() => expect(result.current).toHaveLength(1));

  const renderedGroups = useRecordedGroups.mock.results.flatMap(({ value }) => value ?? []);
  expect(renderedGroups.filter(({ isPublished }) => !isPublished)).toEqual([]);
});
