import { setFavorite } from '@/lib/annotations/favoriteRepository';
import { recordBookOpened } from '@/lib/reading/readingStateRepository';
import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';
import { seedInstalledBook } from '@/test/support/searchIndex';
import { seedCatalog } from '@/test/support/seedCatalog';

import { loadIndexTargets } from './indexTargets';

it('orders downloads, opened books and favorites before the rest', async () => {
  const services = await createTestServices();
  const books = ['another', 'favorite', 'opened', 'downloaded'].map((id) => createBook({ id }));
  await seedCatalog(services.libraryDatabase, books);
  await setFavorite(services.userDatabase, 'favorite', true);
  await recordBookOpened(services.userDatabase, createBook({ id: 'opened' }));
  await seedInstalledBook(services.libraryDatabase, createBook({ id: 'downloaded' }));

  const targets = await loadIndexTargets(services);

  expect(targets.map(({ book }) => book.id)).toEqual(['downloaded', 'opened', 'favorite', 'another']);
});
