import { openNodeDatabase } from '@/dev/node/database';

import { createDatabase } from './database';

let database;

beforeEach(async () => {
  database = createDatabase(openNodeDatabase());
  await database.runScript('CREATE TABLE items (value)');
});

function runFailingTransaction() {
  return database.runTransaction(['notes'], async (transaction) => {
    await transaction.runQuery("INSERT INTO items VALUES ('rolled back')");
    throw new Error('Operation failed');
  });
}

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  await Promise.allSettled([runFailingTransaction(), database.runQuery("INSERT INTO items VALUES ('concurrent')")]);

  expect(await database.runQuery('SELECT value FROM items')).toEqual([{ value: 'concurrent' }]);
});

it('reports each changed resource after a commit', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await database.runTransaction(['notes', 'bookmarks'], async () => undefined);

  expect(listener.mock.calls).toEqual([['notes'], ['bookmarks']]);
});

it('reports nothing after a rollback', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await expect(runFailingTransaction()).rejects.toThrow('Operation failed');

  expect(listener).not.toHaveBeenCalled();
});

it('rejects with the original error when the disk is full', async () => {
  await database.runScript('PRAGMA max_page_count = 4');

  const transactionResult = database.runTransaction([], (transaction) =>
    transaction.runQuery('INSERT INTO items VALUES (zeroblob(100000))'),
  );

  await expect(transactionResult).rejects.toThrow('disk is full');
});
