import { createI18n } from '../i18n';
import { formatDateTime, formatDuration, formatRelativeTime, formatShortAge } from '../time';

const NOW_MS = Date.parse('2027-01-10T03:00:00Z');
const { t } = createI18n('en');

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-10T03:00:05Z', 'just now'],
    ['2027-01-10T02:59:01Z', 'just now'],
    ['2027-01-10T02:59:00Z', '1 min ago'],
    ['2027-01-10T02:00:01Z', '59 min ago'],
    ['2027-01-10T02:00:00Z', '1 h ago'],
    ['2027-01-09T03:00:01Z', '23 h ago'],
    ['2027-01-09T03:00:00Z', '9 Jan 12:00'],
  ])('formats %s as "%s"', (instant, expectedText) => {
    expect(formatRelativeTime(instant, NOW_MS, t)).toBe(expectedText);
  });
});

describe('formatDateTime', () => {
  it('uses the Japan date when the UTC date is the day before', () => {
    expect(formatDateTime('2027-01-04T15:30:00Z', NOW_MS, createI18n('ja').t)).toBe('1月5日 00:30');
  });

  it('includes the year of another year', () => {
    expect(formatDateTime('2026-12-31T14:59:00Z', NOW_MS, t)).toBe('31 Dec 2026 23:59');
  });
});

describe('formatShortAge', () => {
  it.each([
    ['2027-01-10T03:00:00Z', 'Now'],
    ['2027-01-10T02:51:00Z', '9 min'],
    ['2027-01-09T22:00:00Z', '5 h'],
    ['2027-01-07T16:00:00Z', '8 Jan'],
  ])('formats %s as "%s"', (instant, expectedText) => {
    expect(formatShortAge(instant, NOW_MS, t)).toBe(expectedText);
  });

  it('writes a Japanese date that cannot be read as a count of spaces', () => {
    expect(formatShortAge('2027-01-07T16:00:00Z', NOW_MS, createI18n('ja').t)).toBe('1月8日');
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '1 min'],
    [241, '5 min'],
    [3600, '1 h'],
    [63_720, '17 h 42 min'],
  ])('formats %d seconds as "%s"', (seconds, expectedText) => {
    expect(formatDuration(seconds * 1000, t)).toBe(expectedText);
  });
});
