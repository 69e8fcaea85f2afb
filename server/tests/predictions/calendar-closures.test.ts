import { describe, expect } from 'vitest';
import { addHistory, getCalendar } from '../support/predictions.js';
import { buySubscription } from '../support/premium.js';
import { it } from '../support/server.js';

// The clock starts on Saturday 2027-01-09 at 12:00 in Japan.

describe('the closure history', () => {
  const twoSaturdays = { '2026-12-26T20:00': ['closed' as const], '2027-01-02T21:00': ['closed' as const] };
  const saturdayHistory = { weekday: 6, closedDayCount: 2, observedDayCount: 8, medianTime: '20:30' };

  it('counts each night once, from its first Closed report', async ({ server }) => {
    await addHistory(server, { ...twoSaturdays, '2027-01-02T19:00': ['full', 'open'], '2027-01-03T05:59': ['closed'] });

    expect((await getCalendar(server.guest)).closureHistory).toEqual([saturdayHistory]);
  });

  it('covers the last 8 Saturdays, without the running one', async ({ server }) => {
    await addHistory(server, {
      '2026-11-07T20:00': ['closed'],
      '2026-11-14T20:00': ['closed'],
      '2027-01-02T21:00': ['closed'],
      '2027-01-09T10:00': ['closed'],
    });

    expect((await getCalendar(server.guest)).closureHistory).toEqual([saturdayHistory]);
  });

  it('leaves out a deleted report', async ({ server, member }) => {
    await addHistory(server, twoSaturdays);
    const post = await member.addStatus('daikoku', { openState: 'closed' });
    await member.delete(`/posts/${post.id}`);
    server.clock.advanceDays(7);

    expect((await getCalendar(server.guest)).closureHistory).toEqual([saturdayHistory]);
  });

  it('shows Saturday to a guest until 06:00 on Sunday', async ({ server }) => {
    await addHistory(server, twoSaturdays);

    server.clock.advanceTo('2027-01-10T05:59+09:00');
    expect((await getCalendar(server.guest)).closureHistory).toEqual([saturdayHistory]);
    server.clock.advanceTo('2027-01-10T06:00+09:00');
    expect((await getCalendar(server.guest)).closureHistory).toEqual([]);
  });

  it('shows other weekdays with premium', async ({ server, member }) => {
    await addHistory(server, twoSaturdays);
    await buySubscription(member);
    server.clock.advanceDays(3);

    expect((await getCalendar(member)).closureHistory).toEqual([saturdayHistory]);
  });
});
