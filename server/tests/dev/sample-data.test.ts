import { describe, expect } from 'vitest';
import { ensureDevAccounts } from '../../dev/accounts.js';
import { seedSampleData } from '../../dev/sample-data/seed.js';
import { getCalendar } from '../support/predictions.js';
import { it } from '../support/server.js';

const EXPECTED_STATUSES = {
  daikoku: 'full',
  umihotaru: 'crowded',
  'tatsumi-1': 'closed',
  shibaura: 'open',
  hakozaki: 'unknown',
};

async function getStatuses(server) {
  const { restAreas } = (await server.guest.get('/rest-areas')).body;
  return Object.fromEntries(restAreas.map(({ id, status }) => [id, status]));
}

describe('the sample data', () => {
  it('has mixed statuses, photos, closures and reported posts', async ({ server, admin }) => {
    await seedSampleData(server.services);

    const [photo] = (await server.guest.getRestArea()).photos;
    expect(await getStatuses(server)).toMatchObject(EXPECTED_STATUSES);
    expect(await server.guest.get(photo.thumbnailUrl)).toMatchObject({ status: 200 });
    expect((await getCalendar(server.guest)).closureHistory).toMatchObject([{ weekday: 6, closedDayCount: 6 }]);
    expect((await admin.get('/admin/reports')).body.totalCount).toBe(3);
  });

  it('is current again on a later day, without duplicates', async ({ server }) => {
    const countRows = () =>
      server.queryRows(
        `SELECT count(*) FILTER (WHERE kind = 'chat') AS messages, sum(like_count) AS likes,
           sum(comment_count) AS comments, count(*) FILTER (WHERE created_at < '2027-01-01') AS old_reports
         FROM posts`,
      );
    await seedSampleData(server.services);
    const expectedCounts = await countRows();
    server.clock.advanceTo('2027-01-12T04:00+09:00');

    await seedSampleData(server.services);

    expect(await getStatuses(server)).toMatchObject(EXPECTED_STATUSES);
    expect(await countRows()).toEqual(expectedCounts);
  });

  it('leaves SVG uploads refused', async ({ server, member }) => {
    await seedSampleData(server.services);

    const response = await member.uploadFile('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');

    expect(response.status).toBe(415);
  });
});

it('keeps dev:premium subscribed after its first period', async ({ server }) => {
  await ensureDevAccounts(server.services);
  server.clock.advanceDays(31);

  await server.runJob('verify-subscriptions');

  expect((await server.createMember('premium')).user.subscriptionActive).toBe(true);
});
