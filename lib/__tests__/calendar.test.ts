import { formatCalendarDate, formatWeekday, getJapanDate, listMonthWeeks } from '../calendar';
import { createI18n } from '../i18n';

it.each([
  ['2027-01-09T14:59:59Z', '2027-01-09'],
  ['2027-01-09T15:00:00Z', '2027-01-10'],
])('gives the instant %s the Japan date %s', (instant, expectedDate) => {
  expect(getJapanDate(Date.parse(instant))).toBe(expectedDate);
});

it('pads the first and last week of a month with empty cells', () => {
  const weeks = listMonthWeeks('2027-01-01');

  expect(weeks.at(0)).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks.at(-1)).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

it.each([
  ['2026-02-01', 4],
  ['2028-02-01', 5],
  ['2027-01-01', 6],
])('lays out the month of %s in %i weeks', (monthStart, expectedWeekCount) => {
  expect(listMonthWeeks(monthStart)).toHaveLength(expectedWeekCount);
});

it('formats a date in the language of the user', () => {
  expect(formatCalendarDate('2027-01-09', 'M月D日（ddd）', createI18n('ja').t)).toBe('1月9日（土）');
});

it.each([
  [0, 'Sunday'],
  [6, 'Saturday'],
])('names weekday %i %s', (weekday, expectedName) => {
  expect(formatWeekday(weekday, 'dddd', createI18n('en').t)).toBe(expectedName);
});
