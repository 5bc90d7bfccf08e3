import { i18n } from '../../locales';
import {
  formatDate,
  formatDayHeading,
  formatRelativeDay,
  formatTime,
  formatTimeAgo,
  parseCalendarDate,
  toCalendarDate,
} from './dates';

const now = new Date(2027, 0, 10, 14, 30);
const translateToEnglish = i18n.getFixedT('en');

test('a calendar date is local midnight of the same day', () => {
  expect(parseCalendarDate('2027-03-01')).toEqual(new Date(2027, 2, 1));
});

test.each([0, 23])('toCalendarDate keeps the local day at hour %d', hour => {
  expect(toCalendarDate(new Date(2027, 2, 1, hour, 30))).toBe('2027-03-01');
});

test.each([
  ['2027-02-14', 'short', 'en', '14 Feb'],
  ['2027-02-14', 'long', 'pl', '14 lutego'],
  ['2027-02-14', 'full', 'de', 'Sonntag, 14. Februar'],
  ['2026-10-12', 'long', 'en', '12 October 2026'],
] as const)('formats %s in the %s style in %s as %s', (date, style, language, expected) => {
  expect(formatDate(parseCalendarDate(date), style, language, now)).toBe(expected);
});

test('English uses the 24-hour clock', () => {
  expect(formatTime(new Date(2027, 0, 10, 18, 5), 'en')).toBe('18:05');
});

test.each([
  ['2027-01-10', 'en', 'today'],
  ['2027-01-11', 'en', 'tomorrow'],
  ['2027-01-09', 'en', 'yesterday'],
  ['2027-02-14', 'en', 'in 35 days'],
  ['2027-01-31', 'uk', 'через 21 день'],
  ['2027-01-07', 'uk', '3 дні тому'],
] as const)('describes %s in %s as "%s"', (date, language, expected) => {
  expect(formatRelativeDay(parseCalendarDate(date), i18n.getFixedT(language), now)).toBe(expected);
});

test.each([
  [-2, 'just now'],
  [0.5, 'just now'],
  [59, '59 min ago'],
  [150, '2 h ago'],
  [3 * 24 * 60, '3 days ago'],
])('describes %d elapsed minutes as "%s"', (minutes, expected) => {
  const date = new Date(now.getTime() - minutes * 60_000);

  expect(formatTimeAgo(date, translateToEnglish, now)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-06', '6 January'],
])('the heading of %s is "%s"', (date, expected) => {
  expect(formatDayHeading(parseCalendarDate(date), translateToEnglish, 'en', now)).toBe(expected);
});
