import path from 'node:path';
import { z } from 'zod';
import { BOOK_LANGUAGES } from '../../catalog/bookLanguage';
import { BOOK_ID_PATTERN } from '../../catalog/bookProperties';
import { RowError, type RowErrorCollector, type RowReference } from '../RowError';
import type { Column } from './columns';
import { formatDate, parseDateCandidates } from './dates';
import { parseLanguage } from './parseLanguage';
import type { SpreadsheetRow } from './readSpreadsheet';
import { SAVE_AS_REMEDY } from './readTables';

/** Longer text is a description pasted into the wrong cell, and every reader would download it with the catalog. */
const MAX_NAME_LENGTH = 300;

/** Excel's plain "CSV" format saves each Arabic or Coptic letter as a question mark. */
const LOSSY_ENCODING_MARKER = '???';

/** #N/A, #DIV/0!, #NAME? and the like, which Excel translates: #NV, #WERT!, #NOM? */
const FORMULA_ERROR_PATTERN = /^#(N\/?[A-Z]|[A-Z/0]+[!?])$/;

const requiredTextSchema = z.string('The cell is empty. Fill it in, or delete the row.');

const nameSchema = requiredTextSchema
  .max(MAX_NAME_LENGTH, `The text is longer than ${MAX_NAME_LENGTH} characters. Shorten it.`)
  .refine((text) => !text.includes(LOSSY_ENCODING_MARKER), `Letters were saved as question marks. ${SAVE_AS_REMEDY}`)
  .refine((text) => !FORMULA_ERROR_PATTERN.test(text), 'The cell holds a formula error. Type the text in.');

const pathSchema = requiredTextSchema.transform((text) => path.posix.normalize(text.replaceAll('\\', '/')));

const languageSchema = requiredTextSchema
  .transform((text, context) => {
    const language = parseLanguage(text);
    if (!language) context.addIssue(`"${text}" is not a known language. Write one of: ${BOOK_LANGUAGES.join(', ')}.`);
    return language;
  })
  .pipe(z.enum(BOOK_LANGUAGES));

const dateSchema = z
  .string()
  .transform((text, context) => {
    const [date, otherDate] = parseDateCandidates(text);
    if (!date) {
      context.addIssue(`"${text}" is not a date with a four-digit year. Write it as year-month-day, like 2024-03-25.`);
    } else if (otherDate) {
      context.addIssue(`"${text}" can mean two days. Write ${formatDate(date)} or ${formatDate(otherDate)}.`);
    }
    return date;
  })
  .pipe(z.date());

const pageDirectionSchema = z
  .stringbool({
    truthy: ['rtl', 'right to left', 'right-to-left'],
    falsy: ['ltr', 'left to right', 'left-to-right'],
    error: 'Write "rtl" for right to left or "ltr" for left to right, or leave the cell empty.',
  })
  .transform((isRightToLeft) => (isRightToLeft ? 'rtl' : 'ltr'));

/** Includes the words that Excel saves for TRUE and FALSE in each interface language. */
const yesOrNoSchema = z.stringbool({
  truthy: ['yes', 'y', 'x', '1', 'true', 'نعم', 'ja', 'wahr', 'oui', 'vrai', 'sì', 'si', 'vero', 'waar'],
  falsy: ['no', 'n', '0', 'false', 'لا', 'nein', 'falsch', 'non', 'faux', 'falso', 'nee', 'onwaar'],
  error: 'Write "yes" or "no", or leave the cell empty.',
});

const idSchema = z
  .string()
  .toLowerCase()
  .regex(BOOK_ID_PATTERN, 'Use up to 64 of the characters a-z, 0-9, "-" and "_", starting with a letter or digit.');

const cellsSchema = z.object({
  file: pathSchema,
  title: nameSchema,
  author: nameSchema,
  language: languageSchema,
  category: nameSchema,
  id: idSchema.optional(),
  addedAt: dateSchema.optional(),
  pageDirection: pageDirectionSchema.optional(),
  cover: pathSchema.optional(),
  allowTextExtraction: yesOrNoSchema.default(false),
} satisfies Record<Column, z.ZodType>);

export type BookRow = RowReference & z.output<typeof cellsSchema>;

/** Returns undefined for an invalid row, and adds an error to `collector` for each of its invalid cells. */
export function parseBookRow(
  { rowNumber, cells, overflowText }: SpreadsheetRow,
  collector: RowErrorCollector,
): BookRow | undefined {
  const reference = { rowNumber, file: cells.file ?? '' };
  if (overflowText) {
    const remedy = 'Put quotation marks around text that contains a comma.';
    collector.addError(new RowError(reference, undefined, `"${overflowText}" is beyond the last column. ${remedy}`));
    return undefined;
  }

  const { data, error } = cellsSchema.safeParse(cells);
  if (data) return { ...data, rowNumber };
  for (const issue of error.issues) collector.addError(new RowError(reference, issue.path[0] as Column, issue.message));
  return undefined;
}
