import type { TFunction } from 'i18next';

import {
  BYTES_PER_GIGABYTE,
  BYTES_PER_KILOBYTE,
  BYTES_PER_MEGABYTE,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_HOUR,
  MILLISECONDS_PER_MINUTE,
  MILLISECONDS_PER_SECOND,
} from '@/lib/units';

import { convertDigits, type DigitStyle } from './digits';

interface NumberOptions {
  intlLocale: string;
  digitStyle: DigitStyle;
}

/** Times are epoch milliseconds. The examples are English. */
export interface Formatter {
  formatNumber(value: number): string;
  /** Localizes the digits of an identifier, without grouping. */
  formatDigits(text: string): string;
  /** 0.154 gives "15%". Only a `fraction` of 1 gives "100%". */
  formatPercent(fraction: number): string;
  /** "18.4 MB" */
  formatSize(byteCount: number): string;
  /** "11.4 of 18.4 MB" */
  formatSizeProgress(completedBytes: number, totalBytes: number): string;
  /** "20 sec", "3 min" or "1.5 hr" */
  formatDuration(durationMs: number): string;
  /** "Jan 4, 2027" for an ISO 8601 date, the same in every time zone. */
  formatDate(isoDate: string): string;
  /** "Just now", "2 minutes ago", "Today, 9:41 AM", "Yesterday, 9:41 AM" or "Jan 4, 2027" */
  formatRelativeTime(time: number, now?: number): string;
}

/** Returns a formatter that shows at most one decimal. Groups start at five digits, so page 1234 has no separator. */
export function createNumberFormatter({ intlLocale, digitStyle }: NumberOptions): (value: number) => string {
  const plainFormat = new Intl.NumberFormat(intlLocale, { maximumFractionDigits: 1, useGrouping: false });
  const groupedFormat = new Intl.NumberFormat(intlLocale, { maximumFractionDigits: 1 });
  return (value) => convertDigits((value < 10_000 ? plainFormat : groupedFormat).format(value), digitStyle);
}

const KILOBYTES = { name: 'kilobytes', byteCount: BYTES_PER_KILOBYTE } as const;
const MEGABYTES = { name: 'megabytes', byteCount: BYTES_PER_MEGABYTE } as const;
const GIGABYTES = { name: 'gigabytes', byteCount: BYTES_PER_GIGABYTE } as const;

/** Converts to `unit`, keeping a decimal only below 100. */
function convertSize(byteCount: number, unit: { byteCount: number }): number {
  const value = byteCount / unit.byteCount;
  return value < 100 ? value : Math.round(value);
}

function selectSizeUnit(byteCount: number) {
  return [KILOBYTES, MEGABYTES].find((unit) => convertSize(byteCount, unit) < 1000) ?? GIGABYTES;
}

function countCalendarDays(startTime: number, endTime: number): number {
  const getMidnight = (time: number) => new Date(time).setHours(0, 0, 0, 0);
  return Math.round((getMidnight(endTime) - getMidnight(startTime)) / MILLISECONDS_PER_DAY);
}

export function createFormatter(numberOptions: NumberOptions, t: TFunction): Formatter {
  const formatDigits = (text: string) => convertDigits(text, numberOptions.digitStyle);

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (time: number) => string {
    const format = new Intl.DateTimeFormat(numberOptions.intlLocale, options);
    return (time) => formatDigits(format.format(time));
  }

  const dateOptions = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const formatLocalDate = createDateFormatter(dateOptions);
  const formatUtcDate = createDateFormatter({ ...dateOptions, timeZone: 'UTC' });
  const formatClockTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

  return {
    formatNumber: createNumberFormatter(numberOptions),
    formatDigits,
    formatPercent: (fraction) =>
      t('format.percent', { value: fraction < 1 ? Math.min(99, Math.round(fraction * 100)) : 100 }),
    formatSize(byteCount) {
      const unit = selectSizeUnit(byteCount);
      return t(`format.size.${unit.name}`, { value: convertSize(byteCount, unit) });
    },
    formatSizeProgress(completedBytes, totalBytes) {
      const unit = selectSizeUnit(totalBytes);
      const values = { completed: convertSize(completedBytes, unit), total: convertSize(totalBytes, unit) };
      return t(`format.sizeProgress.${unit.name}`, values);
    },
    formatDuration(durationMs) {
      const secondCount = Math.max(1, Math.round(durationMs / MILLISECONDS_PER_SECOND));
      if (secondCount < 60) return t('format.seconds', { count: secondCount });
      const minuteCount = Math.round(durationMs / MILLISECONDS_PER_MINUTE);
      if (minuteCount < 60) return t('format.minutes', { count: minuteCount });
      return t('format.hours', { count: Math.round((2 * durationMs) / MILLISECONDS_PER_HOUR) / 2 });
    },
    formatDate: (isoDate) => formatUtcDate(Date.parse(isoDate)),
    formatRelativeTime(time, now = Date.now()) {
      const minuteCount = Math.floor((now - time) / MILLISECONDS_PER_MINUTE);
      if (minuteCount < 1) return t('format.justNow');
      if (minuteCount < 60) return t('format.minutesAgo', { count: minuteCount });
      const dayCount = countCalendarDays(time, now);
      if (dayCount === 0) return t('format.today', { time: formatClockTime(time) });
      if (dayCount === 1) return t('format.yesterday', { time: formatClockTime(time) });
      return formatLocalDate(time);
    },
  };
}
