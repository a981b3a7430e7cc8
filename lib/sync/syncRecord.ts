import { number, object, string, type InferType } from 'yup';

import { labelSchema, noteTextSchema } from '@/lib/annotations/annotation';

/** Each type is the name of a table in the user database. Books come first, so that no note arrives without one. */
export const RECORD_TYPES = ['annotatedBooks', 'notes', 'bookmarks', 'favorites', 'readingStates'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

const idSchema = string().required();
const pageSchema = number().integer().min(1).required();
const timeSchema = number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();
const flagSchema = number().oneOf([0, 1]).required();

function createBaseSchema<Type extends RecordType>(...types: Type[]) {
  return object({ type: string().oneOf(types).required(), updatedAt: timeSchema });
}

const annotationShape = {
  id: idSchema,
  bookId: idSchema,
  page: pageSchema,
  createdAt: timeSchema,
  deleted: flagSchema,
};

/** A column that is not listed here, such as `lastOpenedAt`, stays on the device. */
const RECORD_SCHEMAS = {
  annotatedBooks: createBaseSchema('annotatedBooks').shape({
    id: idSchema,
    title: string().defined(),
    author: string().defined(),
  }),
  notes: createBaseSchema('notes').shape({
    ...annotationShape,
    text: noteTextSchema,
    revisionIds: string().required(),
  }),
  bookmarks: createBaseSchema('bookmarks').shape({ ...annotationShape, label: labelSchema.nullable() }),
  favorites: createBaseSchema('favorites').shape({ bookId: idSchema, addedAt: timeSchema, deleted: flagSchema }),
  readingStates: createBaseSchema('readingStates').shape({
    bookId: idSchema,
    lastPage: pageSchema,
    pageCount: pageSchema,
  }),
};

const anyRecordSchema = createBaseSchema(...RECORD_TYPES);

export type SyncRecord = InferType<(typeof RECORD_SCHEMAS)[RecordType]>;

/** A bookmark is identified by its page, so two devices that bookmark one page write the same record. */
export const KEY_COLUMNS: Record<RecordType, string[]> = {
  annotatedBooks: ['id'],
  notes: ['id'],
  bookmarks: ['bookId', 'page'],
  favorites: ['bookId'],
  readingStates: ['bookId'],
};

export function getSyncedColumns(type: RecordType): string[] {
  return Object.keys(RECORD_SCHEMAS[type].fields)
    .filter((field) => field !== 'type')
    .sort();
}

/** Returns a string that is equal for all versions of one record. */
export function getRecordKey(record: SyncRecord): string {
  return JSON.stringify(record, ['type', ...KEY_COLUMNS[record.type]]);
}

/** Returns JSON with a fixed field order, so that equal records give equal strings on every device. */
export function serializeRecord(record: SyncRecord): string {
  return JSON.stringify(record, ['type', ...getSyncedColumns(record.type)]);
}

/** Throws if `json` is not a valid record of a known type. */
export function parseRecord(json: string): SyncRecord {
  const record = anyRecordSchema.validateSync(JSON.parse(json), { strict: true });
  return RECORD_SCHEMAS[record.type].validateSync(record, { strict: true });
}
