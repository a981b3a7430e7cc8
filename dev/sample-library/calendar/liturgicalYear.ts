/** Rules of the Coptic year 1743. A `dayIndex` counts from 0 on its first day. */

export const DAYS_PER_MONTH = 30;
export const DAYS_PER_YEAR = 366;

const TUESDAY = 2;
const WEDNESDAY = 3;
const FRIDAY = 5;

/** `month` and `day` are 1-based. */
export function getDayIndex(month: number, day: number): number {
  return (month - 1) * DAYS_PER_MONTH + day - 1;
}

/** 24 Parmouti, or 2 May 2027. */
const RESURRECTION = getDayIndex(8, 24);

const MOVABLE_FEASTS = new Map([
  [RESURRECTION - 66, 'Feast of Jonah'],
  [RESURRECTION - 7, 'Palm Sunday'],
  [RESURRECTION - 3, 'Covenant Thursday'],
  [RESURRECTION - 2, 'Great Friday'],
  [RESURRECTION, 'The Resurrection'],
  [RESURRECTION + 7, 'Thomas Sunday'],
  [RESURRECTION + 39, 'The Ascension'],
  [RESURRECTION + 49, 'Pentecost'],
]);

const PERIODS = [
  { name: 'Nativity Fast', first: getDayIndex(3, 16), last: getDayIndex(4, 28) },
  { name: 'Paramoun fast', first: getDayIndex(5, 10), last: getDayIndex(5, 10) },
  { name: 'Fast of Jonah', first: RESURRECTION - 69, last: RESURRECTION - 67 },
  { name: 'Great Lent', first: RESURRECTION - 55, last: RESURRECTION - 8 },
  { name: 'Holy Week', first: RESURRECTION - 7, last: RESURRECTION - 1 },
  { name: 'Holy Fifty Days', first: RESURRECTION, last: RESURRECTION + 49 },
  { name: 'Apostles’ Fast', first: RESURRECTION + 50, last: getDayIndex(11, 4) },
  { name: 'Fast of the Virgin', first: getDayIndex(12, 1), last: getDayIndex(12, 15) },
];

export function getCivilDate(dayIndex: number): Date {
  return new Date(Date.UTC(2026, 8, 11 + dayIndex));
}

export function getMovableFeast(dayIndex: number): string | undefined {
  return MOVABLE_FEASTS.get(dayIndex);
}

export function getFastingRule(dayIndex: number): string {
  const period = PERIODS.find(({ first, last }) => first <= dayIndex && dayIndex <= last);
  if (period) return period.name;
  return [WEDNESDAY, FRIDAY].includes(getCivilDate(dayIndex).getUTCDay()) ? 'Weekly fast' : 'No fast';
}

export function getTune(dayIndex: number): string {
  return getCivilDate(dayIndex).getUTCDay() <= TUESDAY ? 'Adam' : 'Watos';
}

export function getLitany(dayIndex: number): string {
  if (dayIndex < getDayIndex(2, 10) || dayIndex >= getDayIndex(10, 12)) return 'waters';
  return dayIndex < getDayIndex(5, 11) ? 'seeds' : 'fruits';
}
