import { addDays, getJapanDate, getJapanInstant, getWeekday, parseTimeOfDay } from '../../src/common/japan-time.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/time.js';
import { HISTORY_WEEK_COUNT } from '../../src/predictions/forecast.js';
import { getForecastWeekday } from '../../src/predictions/holidays.js';
import type { Congestion, OpenState } from '../../src/rest-areas/schemas.js';
import { REGULAR_MEMBERS, SAMPLE_MEMBERS, type MemberKey } from './members.js';
import { createRandom, type Random } from './random.js';

/** The history ends this long ago, so that only the recent posts determine the current statuses. */
const HISTORY_GAP_MS = 3.5 * HOUR_MS;
const CLOSURE_DURATION_MS = 4 * HOUR_MS;
const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];
const LEVELS: Congestion[] = ['empty', 'normal', 'crowded', 'full'];

interface HistoricalReport {
  restAreaId: string;
  author: MemberKey;
  status: Congestion | OpenState;
  text: string;
  createdAt: Date;
}

type Observation = Pick<HistoricalReport, 'status' | 'createdAt'>;

/** The usual level of each hour from 0 to 23, one digit per hour. */
type WeeklyPattern = Record<'weekday' | 'friday' | 'saturday' | 'sunday', string>;

const CAR_MEET: WeeklyPattern = {
  weekday: '110000001111111111111111',
  friday: '110000001111111111122332',
  saturday: '221000011222111112233333',
  sunday: '221000123332211222112211',
};
const SIGHTSEEING: WeeklyPattern = {
  weekday: '000000001111111111111000',
  friday: '000000001112221111111110',
  saturday: '000000122333332222211110',
  sunday: '000000112233333333222110',
};
const COMMUTER: WeeklyPattern = {
  weekday: '000001122111211112211100',
  friday: '000001122111211112332211',
  saturday: '110000011111111111112211',
  sunday: '100000001111111111111000',
};

const PATTERNS: Record<string, WeeklyPattern> = {
  daikoku: { ...CAR_MEET, weekday: '110000001111111111112211' },
  umihotaru: SIGHTSEEING,
  'tatsumi-1': CAR_MEET,
  'tatsumi-2': { ...CAR_MEET, sunday: '211000011221111111111110' },
  shibaura: { ...COMMUTER, saturday: '211000011111111111122332' },
  hakozaki: COMMUTER,
  'oi-eastbound': COMMUTER,
  'heiwajima-inbound': COMMUTER,
  'heiwajima-outbound': COMMUTER,
};

/** `closedWeekCount` of any 8 consecutive weeks have the closure. */
const CLOSURES = [
  { restAreaId: 'daikoku', weekday: SATURDAY, time: '20:30', closedWeekCount: 6 },
  { restAreaId: 'daikoku', weekday: FRIDAY, time: '21:30', closedWeekCount: 3 },
  { restAreaId: 'daikoku', weekday: SUNDAY, time: '10:00', closedWeekCount: 2 },
  { restAreaId: 'tatsumi-1', weekday: SATURDAY, time: '22:00', closedWeekCount: 5 },
  { restAreaId: 'tatsumi-1', weekday: FRIDAY, time: '23:00', closedWeekCount: 2 },
  { restAreaId: 'tatsumi-2', weekday: SATURDAY, time: '22:30', closedWeekCount: 3 },
];

const NOTES: Record<Observation['status'], Record<'en' | 'ja', string[]>> = {
  empty: { en: ['Almost nobody here.', 'Very quiet.'], ja: ['ガラガラです', 'ほぼ貸し切り'] },
  normal: { en: ['Easy to park.', 'About half full.'], ja: ['普通に停められます', '半分くらい空いてます'] },
  crowded: { en: ['Filling up fast.', 'Had to go round once.'], ja: ['だいぶ埋まってきました', '残りわずかです'] },
  full: { en: ['No spaces.', 'Cars are waiting on the ramp.'], ja: ['満車です', '空き待ちの列ができてます'] },
  closed: { en: ['Police are clearing the car park.'], ja: ['閉鎖のアナウンスが流れました'] },
  open: { en: ['The cones are gone.'], ja: ['閉鎖解除されました'] },
};

function getUsualLevels(pattern: WeeklyPattern, date: string): number[] {
  const weekday = getForecastWeekday(date);
  const weekendLevels = { [FRIDAY]: pattern.friday, [SATURDAY]: pattern.saturday, [SUNDAY]: pattern.sunday };
  return Array.from(weekendLevels[weekday] ?? pattern.weekday, Number);
}

function generateCongestionReports(pattern: WeeklyPattern, date: string, random: Random): Observation[] {
  return getUsualLevels(pattern, date).flatMap((usualLevel, hour) => {
    if (!random.pickBoolean(0.65 + 0.1 * usualLevel)) return [];
    const status = LEVELS[Math.round(usualLevel + random.pickNumber(-0.65, 0.65))];
    const createdAt = addMilliseconds(getJapanInstant(date, hour * 60), random.pickNumber(0, HOUR_MS));
    return status ? [{ status, createdAt }] : [];
  });
}

/** Returns the Closed and the Open report of the closure on `date`, if there is one. */
function generateClosureReports(restAreaId: string, date: string, random: Random): Observation[] {
  const closure = CLOSURES.find((entry) => entry.restAreaId === restAreaId && entry.weekday === getWeekday(date));
  const weekIndex = Math.floor(Date.parse(date) / (7 * DAY_MS));
  // Multiplying by 3 permutes the 8 weeks, so that the closed ones are not consecutive.
  if (!closure || (weekIndex * 3) % HISTORY_WEEK_COUNT >= closure.closedWeekCount) return [];

  const usualTime = getJapanInstant(date, parseTimeOfDay(closure.time));
  const closedAt = addMilliseconds(usualTime, random.pickNumber(-10, 10) * MINUTE_MS);
  return [
    { status: 'closed', createdAt: closedAt },
    { status: 'open', createdAt: addMilliseconds(closedAt, CLOSURE_DURATION_MS) },
  ];
}

/** The same rest area and date always give the same reports. */
function generateReportsOfDay(restAreaId: string, pattern: WeeklyPattern, date: string): HistoricalReport[] {
  const random = createRandom(`${restAreaId}:${date}`);
  const observations = [
    ...generateCongestionReports(pattern, date, random),
    ...generateClosureReports(restAreaId, date, random),
  ];
  return observations.map((observation) => {
    const author = random.pickItem(REGULAR_MEMBERS);
    const notes = NOTES[observation.status][SAMPLE_MEMBERS[author].language];
    return { ...observation, restAreaId, author, text: random.pickBoolean(0.4) ? random.pickItem(notes) : '' };
  });
}

export function generateHistory(now: Date): HistoricalReport[] {
  const today = getJapanDate(now);
  // Before 06:00, the closure history reaches back one day further than the forecast.
  const dates = Array.from({ length: 7 * HISTORY_WEEK_COUNT + 2 }, (_, index) => addDays(today, -index));
  const historyEnd = addMilliseconds(now, -HISTORY_GAP_MS);
  return Object.entries(PATTERNS)
    .flatMap(([restAreaId, pattern]) => dates.flatMap((date) => generateReportsOfDay(restAreaId, pattern, date)))
    .filter(({ createdAt }) => createdAt < historyEnd);
}
