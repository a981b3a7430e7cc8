import { z } from '@hono/zod-openapi';
import { CONTENT_HASH_PATTERN } from '../files/contentHash';
import { BOOK_LANGUAGES } from './bookLanguage';
import { BOOK_ID_PATTERN, PAGE_DIRECTIONS } from './bookProperties';

const bookSchema = z
  .object({
    id: z.string().regex(BOOK_ID_PATTERN).describe('Never changes. Safe in a URL and as a file name.'),
    title: z.string(),
    author: z.string(),
    language: z.enum(BOOK_LANGUAGES),
    category: z.string().describe('Free text, as the curator wrote it.'),
    pageCount: z.int().min(1),
    fileSize: z.int().min(1).describe('Size of the PDF in bytes.'),
    pdfPath: z.string().describe('Path of the PDF. Like the other paths, it starts with `/v1/`.'),
    textPath: z.string().describe('Path of a JSON array of `PageText`. It can change while `version` does not.'),
    coverPath: z.string().describe('Path of the cover image.'),
    hasOutline: z.boolean(),
    addedAt: z.iso.datetime().describe('ISO 8601 date-time in UTC.'),
    version: z.int().min(1).describe('Increases when the PDF changes.'),
    sha256: z.string().regex(CONTENT_HASH_PATTERN).optional().describe('SHA-256 of the PDF.'),
    pageDirection: z.enum(PAGE_DIRECTIONS).optional(),
    thumbnailPath: z
      .string()
      .optional()
      .describe(
        'Prefix of the thumbnail sprite sheets: sheet n, counted from 0, is at `{thumbnailPath}/{n}.webp`. ' +
          'Every sheet has 10 columns by 5 rows of 120x160 px tiles, in page order from the top left.',
      ),
    coverColor: z
      .string()
      .regex(/^#[0-9a-f]{6}$/)
      .optional()
      .describe('Main color of the cover, as `#rrggbb`.'),
    textFileSize: z.int().min(0).optional().describe('Uncompressed size in bytes of the file at `textPath`.'),
    isSearchable: z.boolean().optional().describe('False if the file at `textPath` holds no text.'),
  })
  .openapi('Book');

export const catalogSchema = z
  .object({
    version: z.int().min(0).describe('Increases with every change to the catalog.'),
    books: z.array(bookSchema),
  })
  .openapi('Catalog');

export type Book = z.infer<typeof bookSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
