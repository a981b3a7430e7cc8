import { sql } from 'drizzle-orm';
import { bigint, boolean, check, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { BOOK_LANGUAGES } from './bookLanguage';
import { PAGE_DIRECTIONS, TEXT_STATUSES } from './bookProperties';

/** Holds exactly one row. */
export const catalog = pgTable(
  'catalog',
  {
    isSingleton: boolean('is_singleton').primaryKey().default(true),
    version: bigint('version', { mode: 'number' }).notNull(),
  },
  (table) => [check('catalog_is_singleton', sql`${table.isSingleton}`)],
);

export const books = pgTable('books', {
  id: text('id').primaryKey(),
  /** Counts the PDFs that the book has had. A higher value makes apps offer an update. */
  version: integer('version').notNull(),
  /** An unpublished book keeps its row, so that publishing it again restores its id. */
  isPublished: boolean('is_published').notNull(),
  addedAt: timestamp('added_at', { withTimezone: true }).notNull(),

  // From the spreadsheet.
  sourcePath: text('source_path').notNull(),
  title: text('title').notNull(),
  author: text('author').notNull(),
  language: text('language', { enum: BOOK_LANGUAGES }).notNull(),
  category: text('category').notNull(),
  pageDirectionOverride: text('page_direction_override', { enum: PAGE_DIRECTIONS }),

  // Derived from the PDF.
  /** The OCR mode and a hash of the other inputs of the columns below. The PDF is processed again if it changes. */
  processingKey: text('processing_key').notNull(),
  pdfHash: text('pdf_hash').notNull(),
  fileSize: integer('file_size').notNull(),
  pageCount: integer('page_count').notNull(),
  hasOutline: boolean('has_outline').notNull(),
  detectedPageDirection: text('detected_page_direction', { enum: PAGE_DIRECTIONS }).notNull(),
  coverHash: text('cover_hash').notNull(),
  coverColor: text('cover_color').notNull(),
  thumbnailHash: text('thumbnail_hash').notNull(),
  textHash: text('text_hash').notNull(),
  textFileSize: integer('text_file_size').notNull(),
  textStatus: text('text_status', { enum: TEXT_STATUSES }).notNull(),
});

export type BookRecord = typeof books.$inferSelect;
