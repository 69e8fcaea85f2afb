import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../../src/common/time.js';
import { deriveStatus } from '../../src/rest-areas/status.js';
import { START_TIME as NOW } from '../support/clock.js';

const VALUES = ['empty', 'normal', 'crowded', 'full', 'open', 'closed'] as const;

function createReport(value: (typeof VALUES)[number], ageMinutes = 0, extraAgeMs = 0) {
  const createdAt = addMilliseconds(NOW, -ageMinutes * MINUTE_MS - extraAgeMs);
  const group = { reportCount: 1, createdAt, oldestCreatedAt: createdAt };
  return value === 'open' || value === 'closed'
    ? { ...group, congestion: null, openState: value }
    : { ...group, congestion: value, openState: null };
}

describe('deriveStatus', () => {
  it.each([
    ['no report', [], 'unknown'],
    ['Empty', [createReport('empty')], 'open'],
    ['Normal', [createReport('normal')], 'open'],
    ['Crowded', [createReport('crowded')], 'crowded'],
    ['Closed', [createReport('closed')], 'closed'],
    [
      'a Full report 1 ms under 15 minutes against a new Normal',
      [createReport('full', 15, -1), createReport('normal')],
      'full',
    ],
    [
      'a Full report of exactly 15 minutes against a new Normal',
      [createReport('full', 15), createReport('normal')],
      'open',
    ],
    ['a report of exactly 60 minutes', [createReport('full', 60)], 'full'],
    ['a report 1 ms over 60 minutes', [createReport('full', 60, 1)], 'unknown'],
    ['a change timestamp ahead of the clock', [createReport('full', 0, -5)], 'full'],
    ['a tie of Full and Crowded', [createReport('crowded'), createReport('full')], 'full'],
    ['a tie of Crowded and Normal', [createReport('normal'), createReport('crowded')], 'crowded'],
    [
      'a tie of two old Full reports and a new Normal',
      [createReport('full', 20), createReport('full', 30), createReport('normal')],
      'full',
    ],
    ['a tie of Closed and Open', [createReport('closed'), createReport('open')], 'open'],
    [
      'an old Closed against new Empty reports',
      [createReport('closed', 50), createReport('empty'), createReport('empty')],
      'closed',
    ],
    ['an old Closed against a new Open', [createReport('closed', 50), createReport('open')], 'open'],
    [
      'Open, Empty and Normal together against two Full reports',
      (['open', 'empty', 'normal', 'full', 'full'] as const).map((value) => createReport(value)),
      'open',
    ],
  ])('with %s', (_description, reports, expectedStatus) => {
    expect(deriveStatus(reports, NOW).status).toBe(expectedStatus);
  });

  it('picks the newest report that supports the status', () => {
    const reports = [createReport('full', 10), createReport('normal', 1), createReport('full', 5)];

    expect(deriveStatus(reports, NOW).supportingReport).toEqual(createReport('full', 5));
  });
});

describe('deriveStatus for any reports', () => {
  const reportsArbitrary = fc.array(
    fc
      .tuple(fc.constantFrom(...VALUES), fc.nat(70), fc.integer({ min: -1, max: 1 }))
      .map((args) => createReport(...args)),
  );
  const checkProperty = (assertion: (reports: ReturnType<typeof createReport>[]) => void) =>
    fc.assert(fc.property(reportsArbitrary, assertion), { seed: 20270109, numRuns: 500 });

  it('does not depend on their order', () => {
    checkProperty((reports) => {
      expect(deriveStatus(reports.toReversed(), NOW).status).toBe(deriveStatus(reports, NOW).status);
    });
  });

  it('has a supporting report unless it is Unknown', () => {
    checkProperty((reports) => {
      const { status, supportingReport } = deriveStatus(reports, NOW);
      expect(deriveStatus(supportingReport ? [supportingReport] : [], NOW).status).toBe(status);
    });
  });

  it('keeps its status when the supporting report is confirmed', () => {
    checkProperty((reports) => {
      const { status, supportingReport } = deriveStatus(reports, NOW);
      const confirmations = supportingReport ? [{ ...supportingReport, createdAt: NOW }] : [];
      expect(deriveStatus([...reports, ...confirmations], NOW).status).toBe(status);
    });
  });

  it('stays the same until nextWeightChangeAt', () => {
    checkProperty((reports) => {
      const derived = deriveStatus(reports, NOW);
      const lastValidTime = addMilliseconds(derived.nextWeightChangeAt ?? new Date('2100-01-01'), -1);
      expect(deriveStatus(reports, lastValidTime)).toEqual(derived);
    });
  });
});
