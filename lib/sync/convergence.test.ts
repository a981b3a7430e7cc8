import * as fc from 'fast-check';

import { toggleBookmark } from '@/lib/annotations/bookmarkRepository';
import { setFavorite } from '@/lib/annotations/favoriteRepository';
import { listNotes, saveNote, setNoteDeleted } from '@/lib/annotations/noteRepository';
import { openMigratedDatabase } from '@/lib/database/openMigratedDatabase';
import { saveLastPage } from '@/lib/reading/readingStateRepository';
import { createBook } from '@/test/factories/book';
import { createTestPlatform } from '@/test/fakes/platform';
import { createMemorySyncStore, InjectedFaultError, SYNC_FAULTS } from '@/test/fakes/syncStore';

import { exchangeRecords } from './exchangeRecords';
import { listPendingRecords } from './recordRepository';
import { getRecordKey, RECORD_TYPES, serializeRecord } from './syncRecord';

const book = createBook();
const START_TIME = 1_800_000_000_000;
/** From a day behind to a century ahead. */
const CLOCK_SKEWS_MS = [-86_400_000, -1000, 0, 1, 3_600_000, 36_500 * 86_400_000];

/** Each operation runs on one device. `choice` selects its page, note, fault or backup. */
const OPERATIONS = {
  turnPage: ({ device, choice }) => saveLastPage(device.userDatabase, book, choice + 1),
  toggleBookmark: ({ device, choice }) => toggleBookmark(device, book, (choice % 2) + 1),
  setFavorite: ({ device, choice }) => setFavorite(device.userDatabase, book.id, choice % 2 === 0),
  async editNote({ device, choice, stepIndex, expectedTexts }) {
    const baseRevision = await selectNote(device, choice);
    const { text } = await saveNote(device, { book, page: 1, text: `Step ${stepIndex}`, baseRevision });
    expectedTexts.delete(baseRevision?.text);
    expectedTexts.add(text);
  },
  async deleteNote({ device, choice, expectedTexts }) {
    const note = await selectNote(device, choice);
    if (note) await setNoteDeleted(device.userDatabase, note.id, true);
    expectedTexts.delete(note?.text);
  },
  injectFault: ({ store, choice }) => store.failOnce(SYNC_FAULTS[choice % SYNC_FAULTS.length]),
  restoreStore: ({ store, choice }) => store.restoreBackup(choice),
  syncDevice: ({ device, store }) =>
    exchangeRecords(device.userDatabase, store).catch((error) => expect(error).toBeInstanceOf(InjectedFaultError)),
};

const stepArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom(...Object.keys(OPERATIONS)), fc.constantFrom('editNote', 'syncDevice')),
  deviceIndex: fc.nat(2),
  choice: fc.nat(11),
  elapsedMs: fc.constantFrom(0, 1, 1000),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
const skewsArbitrary = fc.array(fc.constantFrom(...CLOCK_SKEWS_MS), { minLength: 3, maxLength: 3 });

async function selectNote({ userDatabase }, choice) {
  const notes = await userDatabase.runQuery('SELECT id, text FROM notes WHERE NOT deleted ORDER BY text');
  return notes[choice % notes.length];
}

async function createDevice() {
  const platform = createTestPlatform();
  return { ...platform, userDatabase: await openMigratedDatabase(platform, 'user') };
}

async function listRecords({ userDatabase }) {
  const queries = RECORD_TYPES.map((type) => userDatabase.runQuery(`SELECT '${type}' AS type, * FROM ${type}`));
  return (await Promise.all(queries)).flat();
}

function getLatestTimes(records) {
  const sortedRecords = [...records].sort((first, second) => first.updatedAt - second.updatedAt);
  return Object.fromEntries(sortedRecords.map((record) => [getRecordKey(record), record.updatedAt]));
}

/** Runs `steps` on three devices, then syncs until no fault is armed and every device has seen the others. */
async function simulateDevices(clockSkewsMs, steps) {
  const store = createMemorySyncStore();
  const devices = await Promise.all(clockSkewsMs.map(createDevice));
  const expectedTexts = new Set();
  const writtenRecords = [];

  let time = START_TIME;
  for (const [stepIndex, { name, deviceIndex, choice, elapsedMs }] of steps.entries()) {
    const device = devices[deviceIndex];
    time += elapsedMs;
    jest.spyOn(Date, 'now').mockReturnValue(time + clockSkewsMs[deviceIndex]);
    await OPERATIONS[name]({ device, store, choice, stepIndex, expectedTexts });
    writtenRecords.push(...(await listPendingRecords(device.userDatabase, 1000)));
  }
  for (const device of [...devices, ...devices, ...devices]) await OPERATIONS.syncDevice({ device, store });
  return { store, devices, expectedTexts, writtenRecords };
}

afterEach(() => jest.restoreAllMocks());

it('converges on the latest write despite skewed clocks, failed requests and restores', async () => {
  const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (clockSkewsMs, steps) => {
    const { store, devices, writtenRecords } = await simulateDevices(clockSkewsMs, steps);

    const storedRecords = store.listRecords().map(serializeRecord).sort();
    for (const device of devices)
      expect((await listRecords(device)).map(serializeRecord).sort()).toEqual(storedRecords);
    expect(getLatestTimes(store.listRecords())).toMatchObject(getLatestTimes(writtenRecords));
  });

  await fc.assert(property, { seed: 8, numRuns: 25 });
});

it('keeps each note text that no reader replaced or deleted, and no text twice', async () => {
  const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (clockSkewsMs, steps) => {
    const { devices, expectedTexts } = await simulateDevices(clockSkewsMs, steps);

    const texts = (await listNotes(devices[0].userDatabase)).map((note) => note.text);
    expect(texts).toEqual(expect.arrayContaining([...expectedTexts]));
    expect(texts).toEqual([...new Set(texts)]);
  });

  await fc.assert(property, { seed: 11, numRuns: 25 });
});
