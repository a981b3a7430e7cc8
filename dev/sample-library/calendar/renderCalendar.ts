import {
  DAYS_PER_MONTH,
  DAYS_PER_YEAR,
  getCivilDate,
  getDayIndex,
  getFastingRule,
  getLitany,
  getMovableFeast,
  getTune,
} from './liturgicalYear';
import months from './months.json';

interface Month {
  name: string;
  copticName: string;
  /** Set on the first month of a season. */
  season?: string;
  introduction: string;
  /** By day of the month. */
  feasts: Partial<Record<string, string>>;
  commemorations: Partial<Record<string, string>>;
}

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

/** Returns the HTML of every month and day. Seasons, months and feasts are the outline's three levels. */
export function renderCalendar(): string {
  return months.map((month, index) => renderMonth(month, getDayIndex(index + 1, 1))).join('');
}

function renderMonth(month: Month, firstDayIndex: number): string {
  const dayCount = Math.min(DAYS_PER_MONTH, DAYS_PER_YEAR - firstDayIndex);
  const dayIndexes = Array.from({ length: dayCount }, (_, offset) => firstDayIndex + offset);
  return `
    <section class="month">
      ${month.season ? `<h1>${month.season}</h1>` : ''}
      <h2>${month.name}</h2>
      <p class="coptic-name">${month.copticName}</p>
      <p>${month.introduction}</p>
      ${renderMonthGrid(month, dayIndexes)}
    </section>
    ${dayIndexes.map((dayIndex) => renderDay(month, dayIndex)).join('')}`;
}

function renderMonthGrid(month: Month, dayIndexes: number[]): string {
  const headings = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].map((weekday) => `<small>${weekday}</small>`);
  const cells = dayIndexes.map((dayIndex) => {
    const column = getCivilDate(dayIndex).getUTCDay() + 1;
    const className = getFeast(month, dayIndex) ? 'feast' : '';
    return `<span class="${className}" style="grid-column: ${column}">${getDayOfMonth(dayIndex)}</span>`;
  });
  return `<div class="month-grid">${headings.join('')}${cells.join('')}</div>`;
}

function renderDay(month: Month, dayIndex: number): string {
  const day = getDayOfMonth(dayIndex);
  const feast = getFeast(month, dayIndex);
  return `
    <section class="day">
      <div class="day-number">${day}<small>${month.name}</small></div>
      <div>
        <b>${dateFormat.format(getCivilDate(dayIndex))}</b>
        ${feast ? `<h3>${feast}</h3>` : ''}
        <p>${month.commemorations[day] ?? ''}</p>
        <small>${getFastingRule(dayIndex)} · ${getTune(dayIndex)} tune · Litany of the ${getLitany(dayIndex)}</small>
      </div>
    </section>`;
}

function getDayOfMonth(dayIndex: number): number {
  return (dayIndex % DAYS_PER_MONTH) + 1;
}

function getFeast(month: Month, dayIndex: number): string | undefined {
  return getMovableFeast(dayIndex) ?? month.feasts[getDayOfMonth(dayIndex)];
}
