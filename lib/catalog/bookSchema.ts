import { boolean, number, object, string, type ObjectSchema } from 'yup';

import type { Book } from './book';

const BOOK_LANGUAGES = ['cop', 'ar', 'en', 'de', 'fr', 'it', 'nl', 'other'] as const;

/** An id becomes part of file names and routes. */
const ID_PATTERN = /^[a-z0-9][\w-]{0,63}$/i;
/** Under `/v1/`, with no `.` or `..` segment, plain or percent-encoded, that would lead out of it. */
const PATH_PATTERN = /^\/v1(\/(?!(\.|%2[eE]){1,2}(\/|$))[^\s/\\?#]+)+$/;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}(T.+)?$/;

const pathSchema = string().matches(PATH_PATTERN, '${path} must be a URL path under /v1/');
const positiveIntegerSchema = number().integer().min(1).max(Number.MAX_SAFE_INTEGER);

export const bookSchema: ObjectSchema<Book> = object({
  id: string().required().matches(ID_PATTERN),
  title: string().required(),
  author: string().required(),
  language: string().required().oneOf(BOOK_LANGUAGES),
  category: string().required(),
  pageCount: positiveIntegerSchema.required(),
  fileSize: positiveIntegerSchema.required(),
  pdfPath: pathSchema.required(),
  textPath: pathSchema.required(),
  coverPath: pathSchema.required(),
  hasOutline: boolean().required(),
  addedAt: string()
    .required()
    .test('isoDate', '${path} must be an ISO 8601 date', (text) => {
      return ISO_DATE_PATTERN.test(text) && !Number.isNaN(Date.parse(text));
    }),
  version: positiveIntegerSchema.required(),
  sha256: string().matches(/^[0-9a-f]{64}$/),
  pageDirection: string().oneOf(['ltr', 'rtl'] as const),
  thumbnailPath: pathSchema,
  coverColor: string().matches(/^#[0-9a-f]{6}$/i),
  textFileSize: number().integer().min(0),
  isSearchable: boolean(),
})
  .required()
  .strict();
