import { getRecordKey } from '@/lib/sync/syncRecord';
import { SyncRefusalError } from '@/lib/sync/syncStore';

export const SYNC_FAULTS = ['pullRequest', 'pushRequest', 'pushResponse'] as const;
type SyncFault = (typeof SYNC_FAULTS)[number];

/** Small, so that most tests pull several pages. */
const PAGE_SIZE = 3;

export class InjectedFaultError extends Error {}

/** An in-memory `SyncStore` that fails on demand. test/contract holds it to the real server's behaviour. */
export function createMemorySyncStore(getKey = getRecordKey) {
  let writeLog = [];
  let generation = 0;
  let isErased = false;
  const armedFaults = new Set<SyncFault>();

  const formatCursor = (sequence: number) => `${generation}.${sequence}`;

  function parseSequence(cursor: string) {
    const [cursorGeneration, sequence] = cursor.split('.').map(Number);
    if (isErased) throw new SyncRefusalError('namespace-erased');
    if (cursorGeneration !== generation) throw new SyncRefusalError('cursor-expired');
    return sequence;
  }

  function throwIfArmed(fault: SyncFault) {
    if (armedFaults.delete(fault)) throw new InjectedFaultError(fault);
  }

  function listRecords(sequence = 0) {
    return [...new Map(writeLog.slice(sequence).map((record) => [getKey(record), record])).values()];
  }

  /** Returns to the state after `writeCount` writes, as a restore from a backup does. */
  function restoreBackup(writeCount: number) {
    writeLog = writeLog.slice(0, writeCount);
    generation++;
  }

  return {
    listRecords,
    restoreBackup,
    failOnce: (fault: SyncFault) => armedFaults.add(fault),
    async open() {
      isErased = false;
      return formatCursor(0);
    },
    async pull(since: string | null) {
      throwIfArmed('pullRequest');
      const latestRecords = new Set(listRecords(parseSequence(since ?? formatCursor(0))));
      const records = writeLog.filter((record) => latestRecords.has(record)).slice(0, PAGE_SIZE);
      const hasMore = latestRecords.size > PAGE_SIZE;
      return {
        records,
        hasMore,
        cursor: formatCursor(hasMore ? writeLog.indexOf(records.at(-1)) + 1 : writeLog.length),
      };
    },
    async push(records, since: string) {
      throwIfArmed('pushRequest');
      if (parseSequence(since) < writeLog.length) throw new SyncRefusalError('pull-required');
      writeLog.push(...records);
      throwIfArmed('pushResponse');
      return formatCursor(writeLog.length);
    },
    async erase() {
      restoreBackup(0);
      isErased = true;
    },
  };
}
