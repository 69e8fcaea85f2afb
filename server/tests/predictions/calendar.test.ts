import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { addHistory, getCalendar } from '../support/predictions.js';
import { buySubscription, claimReward } from '../support/premium.js';
import { it } from '../support/server.js';

// The clock starts on Saturday 2027-01-09 at 12:00 in Japan.

describe('the calendar', () => {
  it('moves to the next day at midnight in Japan', async ({ server }) => {
    server.clock.advanceTo('2027-01-09T23:59:59+09:00');
    const before = await getCalendar(server.guest);
    server.clock.advanceTo('2027-01-10T00:00+09:00');
    const after = await getCalendar(server.guest);

    expect([before.today, after.today]).toEqual(['2027-01-09', '2027-01-10']);
  });

  it('has 30 days of data before 03:00 and after missed runs', async ({ server, member }) => {
    await addHistory(server, { '2027-01-02T21:00': ['full'] });
    await server.runJob('generate-predictions');
    await buySubscription(member);
    server.clock.advanceTo('2027-01-12T01:00+09:00');

    const { predictions, lockedDates } = await getCalendar(member);

    expect(predictions.map(({ peakLevel }) => peakLevel)).toEqual(Array(30).fill(3));
    expect([predictions[0].date, predictions[29].date, lockedDates]).toEqual(['2027-01-12', '2027-02-10', []]);
  });

  it('has 30 days of No data for a rest area added since the last run', async ({ server, admin }) => {
    await server.runJob('generate-predictions');
    await expectSuccess(admin.post('/admin/rest-areas', { ...(await admin.getRestArea()), id: 'yoga' }));
    await buySubscription(admin);

    const { predictions } = await getCalendar(admin, 'yoga');

    expect(predictions).toHaveLength(30);
    expect(predictions[29]).toMatchObject({
      hourly: Array(24).fill(null),
      sampleCounts: Array(24).fill(0),
      peakLevel: null,
    });
  });

  it.for(['guest', 'free member'])('sends a %s no data for a locked day', async (viewer, { server, member }) => {
    await addHistory(server, { '2027-01-03T21:00': ['full', 'closed'], '2026-12-27T21:00': ['closed'] });
    await server.runJob('generate-predictions');

    const calendar = await getCalendar(viewer === 'guest' ? server.guest : member);

    expect(calendar).toEqual({
      today: '2027-01-09',
      predictions: [expect.objectContaining({ date: '2027-01-09' })],
      lockedDates: expect.arrayContaining(['2027-01-10', '2027-02-07']),
      closureHistory: [],
    });
    expect(calendar.lockedDates).toHaveLength(29);
  });

  it('is unlocked for exactly the 24 hours of a reward pass', async ({ server, member }) => {
    await claimReward(member);

    server.clock.advanceTo('2027-01-10T11:59:59+09:00');
    expect((await getCalendar(member)).predictions).toHaveLength(30);
    server.clock.advanceTo('2027-01-10T12:00+09:00');
    expect((await getCalendar(member)).predictions).toHaveLength(1);
  });

  it('does not exist for an unknown rest area', async ({ server }) => {
    expect(await server.guest.get('/rest-areas/nowhere/predictions')).toMatchObject({ status: 404 });
  });
});
