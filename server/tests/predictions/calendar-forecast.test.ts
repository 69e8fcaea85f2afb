import { describe, expect, onTestFinished, vi } from 'vitest';
import { addHistory, getCalendar } from '../support/predictions.js';
import { buySubscription } from '../support/premium.js';
import { it } from '../support/server.js';

// The clock starts on Saturday 2027-01-09 at 12:00 in Japan.

/** Runs the nightly job, and returns a subscriber's predictions by date. */
async function generatePredictions(server) {
  await server.runJob('generate-predictions');
  const subscriber = await server.createMember();
  await buySubscription(subscriber);
  const { predictions } = await getCalendar(subscriber);
  return Object.fromEntries(predictions.map((prediction) => [prediction.date, prediction]));
}

describe('the forecast', () => {
  it('gives each hour a level and a sample count, and the day its peak', async ({ server }) => {
    await addHistory(server, {
      '2027-01-02T00:10': ['empty'],
      '2027-01-02T01:10': ['normal', 'normal'],
      '2027-01-02T02:10': ['crowded', 'crowded', 'full'],
    });

    const predictions = await generatePredictions(server);

    expect(predictions['2027-01-09']).toEqual({
      restAreaId: 'daikoku',
      date: '2027-01-09',
      isHoliday: false,
      holidayName: null,
      holidayNameEn: null,
      hourly: [0, 1, 2, ...Array(21).fill(null)],
      sampleCounts: [1, 2, 3, ...Array(21).fill(0)],
      peakLevel: 2,
      generatedAt: '2027-01-09T03:00:00.000Z',
    });
  });

  it('counts a report exactly 8 weeks old, and none older', async ({ server }) => {
    await addHistory(server, { '2026-11-14T11:59:59.999': ['full'], '2026-11-14T12:00': ['crowded'] });

    const predictions = await generatePredictions(server);

    expect(predictions['2027-01-09'].hourly.slice(11, 13)).toEqual([null, 2]);
  });

  it.for(['Asia/Tokyo', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'splits 23:59 and 00:00 in Japan between two days on a host in %s',
    async (timeZone, { server }) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      await addHistory(server, {
        '2027-01-02T23:59': ['full', 'full', 'full'],
        '2027-01-03T00:00': ['full', 'full', 'full'],
        '2027-01-05T23:30': Array(6).fill('empty'),
        '2027-01-05T00:30': Array(6).fill('empty'),
      });

      const { '2027-01-09': saturday, '2027-01-10': sunday } = await generatePredictions(server);

      expect([saturday.hourly[0], saturday.hourly[23]]).toEqual([1, 3]);
      expect([sunday.hourly[0], sunday.hourly[23]]).toEqual([3, 1]);
    },
  );

  it('forecasts a Monday holiday as a Sunday', async ({ server }) => {
    await addHistory(server, { '2027-01-03T10:00': Array(3).fill('full'), '2027-01-04T10:00': Array(3).fill('empty') });

    const predictions = await generatePredictions(server);

    expect(predictions['2027-01-11']).toMatchObject({
      peakLevel: 3,
      isHoliday: true,
      holidayName: '成人の日',
      holidayNameEn: 'Coming of Age Day',
    });
    expect(predictions['2027-01-18']).toMatchObject({ peakLevel: 0, isHoliday: false });
  });

  it('forecasts a substitute holiday as a Sunday', async ({ server }) => {
    server.clock.advanceTo('2027-03-20T12:00+09:00');
    await addHistory(server, { '2027-03-14T10:00': Array(3).fill('full'), '2027-03-15T10:00': Array(3).fill('empty') });

    const predictions = await generatePredictions(server);

    expect(predictions['2027-03-22']).toMatchObject({ peakLevel: 3, isHoliday: true });
    expect(predictions['2027-03-29']).toMatchObject({ peakLevel: 0, isHoliday: false });
  });

  it('counts only the visible congestion reports of the rest area', async ({ server, member }) => {
    const [author, ...others] = await server.createMembers(4);
    const deleted = await author.addStatus('daikoku', { congestion: 'full' });
    await author.delete(`/posts/${deleted.id}`);
    const underReview = await member.addStatus('daikoku', { congestion: 'full' });
    for (const other of others) await other.reportPost(underReview.id);
    await member.addStatus('shibaura', { congestion: 'full' });
    await others[0].addStatus('daikoku', { openState: 'closed' });
    await others[1].addStatus('daikoku', { congestion: 'empty' });
    server.clock.advanceMinutes(1);

    const { '2027-01-09': today } = await generatePredictions(server);

    expect([today.hourly[12], today.sampleCounts[12]]).toEqual([0, 1]);
  });

  it('becomes No data once every report has left the window', async ({ server }) => {
    await addHistory(server, { '2026-11-14T13:00': ['full'] });
    await server.runJob('generate-predictions');
    server.clock.advanceHours(2);

    const predictions = await generatePredictions(server);

    expect(predictions['2027-01-09']).toMatchObject({ hourly: Array(24).fill(null), peakLevel: null });
  });
});
