import { DateTime } from 'luxon';

const PARSE_OPTIONS = { zone: 'utc', locale: 'en-US' };

const ISO_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d\S*$/;

/** Written with spaces for separators. Every format needs a four-digit year. */
const DATE_FORMATS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'd MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy'];
const TIME_FORMATS = ['', ' H:mm', ' H:mm:ss', ' h:mm a', ' h:mm:ss a'];
const FORMATS = DATE_FORMATS.flatMap((dateFormat) => TIME_FORMATS.map((timeFormat) => dateFormat + timeFormat));

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Returns every date that `text` can mean: none if it is invalid, and two for "03/04/2024". Times default to UTC. */
export function parseDateCandidates(text: string): Date[] {
  const timestamps = parseWithEveryFormat(text)
    .filter((dateTime) => dateTime.isValid)
    .map((dateTime) => dateTime.toMillis());
  return [...new Set(timestamps)].map((timestamp) => new Date(timestamp));
}

function parseWithEveryFormat(text: string): DateTime[] {
  if (ISO_DATE_TIME_PATTERN.test(text)) return [DateTime.fromISO(text.replace(' ', 'T'), PARSE_OPTIONS)];

  const normalizedText = text
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[-/., ]+/g, ' ');
  return FORMATS.map((format) => DateTime.fromFormat(normalizedText, format, PARSE_OPTIONS));
}

/** Formats the day in UTC as YYYY-MM-DD. */
export function formatDate(date: Date): string {
  return DateTime.fromJSDate(date, PARSE_OPTIONS).toFormat('yyyy-MM-dd');
}
