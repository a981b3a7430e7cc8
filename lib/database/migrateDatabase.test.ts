import { openNodeDatabase } from '@/dev/node/database';

import { createDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';

const CREATE_ITEMS = "CREATE TABLE items (name); INSERT INTO items VALUES ('first');";
const ADD_SIZE = 'ALTER TABLE items ADD COLUMN size DEFAULT 1;';

let database;

beforeEach(async () => {
  database = createDatabase(openNodeDatabase());
  await migrateDatabase(database, [CREATE_ITEMS]);
});

it('applies only the migrations that are new', async () => {
  await migrateDatabase(database, [CREATE_ITEMS, ADD_SIZE]);

  expect(await database.runQuery('SELECT * FROM items')).toEqual([{ name: 'first', size: 1 }]);
});

it('leaves the data unchanged when a migration fails', async () => {
  await expect(migrateDatabase(database, [CREATE_ITEMS, 'DELETE FROM items; INVALID;'])).rejects.toThrow(
    'syntax error',
  );

  expect(await database.runQuery('SELECT * FROM items')).toEqual([{ name: 'first' }]);
});

it('refuses a database from a newer release', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow('version 1 is newer');
});
