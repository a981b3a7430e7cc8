import { bigint, boolean, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

/** One row for each sync key. */
export const syncNamespaces = pgTable('sync_namespaces', {
  id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  tokenHash: text('token_hash').notNull().unique(),
  /** Changes whenever records may have been lost, which expires every cursor issued before. */
  generationId: uuid('generation_id').notNull().defaultRandom(),
  /** Advanced under this row's lock. A global sequence would commit out of order, and readers would skip records. */
  lastSequence: bigint('last_sequence', { mode: 'number' }).notNull().default(0),
  recordCount: integer('record_count').notNull().default(0),
  isErased: boolean('is_erased').notNull().default(false),
});

export const syncRecords = pgTable(
  'sync_records',
  {
    namespaceId: bigint('namespace_id', { mode: 'number' })
      .notNull()
      .references(() => syncNamespaces.id, { onDelete: 'cascade' }),
    id: text('id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    ciphertext: text('ciphertext').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.namespaceId, table.id] }),
    uniqueIndex('sync_records_by_sequence').on(table.namespaceId, table.sequence),
  ],
);

export type SyncNamespace = typeof syncNamespaces.$inferSelect;
