import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

export const SAMPLE_SPREADSHEET_PATH = path.join(__dirname, 'books.csv');

/** A row of books.csv. */
export interface SampleBook {
  /** Also names the book's files in covers/ and texts/. */
  id: string;
  file: string;
  title: string;
  author: string;
  language: 'cop' | 'ar' | 'en' | 'de' | 'fr' | 'it' | 'nl';
  category: string;
  addedAt: string;
}

export function readSampleBooks(): SampleBook[] {
  return parse<SampleBook>(readFileSync(SAMPLE_SPREADSHEET_PATH), { columns: true });
}
