import type { TFunction } from 'i18next';
import type { Language } from '../../locales/languages';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// British English gives the day-first dates and the 24-hour clock that the other languages use.
const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', uk: 'uk', pl: 'pl', de: 'de' };

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Local midnight of a `YYYY-MM-DD` date. `new Date(text)` would read it as UTC and shift the day. */
export function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T00:00:00`);
}

/** The local calendar day of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return new Date(getUtcMidnight(date)).toISOString().slice(0, 10);
}

function getUtcMidnight(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

/** Local calendar days from `start` to `end`; negative when `end` is earlier. */
export function countCalendarDays(start: Date, end: Date): number {
  return (getUtcMidnight(end) - getUtcMidnight(start)) / DAY_MS;
}

/** `12 Oct`, `14 February` or `Sunday 14 February`, with the year unless it is that of `now`. */
export function formatDate(date: Date, style: DateStyle, language: Language, now: Date): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(DATE_LOCALES[language], { ...DATE_STYLES[style], year });
}

export function formatTime(date: Date, language: Language): string {
  return date.toLocaleTimeString(DATE_LOCALES[language], { hour: '2-digit', minute: '2-digit' });
}

/** `today`, `tomorrow`, `in 35 days` or `3 days ago`. */
export function formatRelativeDay(date: Date, t: TFunction, now: Date): string {
  const dayCount = countCalendarDays(now, date);
  switch (dayCount) {
    case -1:
      return t('time.yesterday');
    case 0:
      return t('time.today');
    case 1:
      return t('time.tomorrow');
    default:
      return t(dayCount > 0 ? 'time.inDays' : 'time.daysAgo', { count: Math.abs(dayCount) });
  }
}

/** `just now`, `5 min ago`, `2 h ago`, then calendar days. */
export function formatTimeAgo(date: Date, t: TFunction, now: Date): string {
  const elapsedMs = now.getTime() - date.getTime();
  if (elapsedMs < MINUTE_MS) {
    return t('time.justNow');
  }
  if (elapsedMs < HOUR_MS) {
    return t('time.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
  }
  if (elapsedMs < DAY_MS) {
    return t('time.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
  }
  return formatRelativeDay(date, t, now);
}

/** `Today`, `Yesterday` or `6 January`, for a list grouped by day. */
export function formatDayHeading(date: Date, t: TFunction, language: Language, now: Date): string {
  switch (countCalendarDays(date, now)) {
    case 0:
      return t('time.todayHeading');
    case 1:
      return t('time.yesterdayHeading');
    default:
      return formatDate(date, 'long', language, now);
  }
}
