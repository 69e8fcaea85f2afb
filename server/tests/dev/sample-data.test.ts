import { describe, expect } from 'vitest';
import { ensureDevAccounts } from '../../dev/accounts.js';
import { seedSampleData } from '../../dev/sample-data/seed.js';
import { getCalendar } from '../support/predictions.js';
import { createTestServer, it as baseIt, type TestServer } from '../support/server.js';

const EXPECTED_STATUSES = {
  daikoku: 'full',
  umihotaru: 'crowded',
  'tatsumi-1': 'closed',
  shibaura: 'open',
  hakozaki: 'unknown',
};

/** One server for the tests that only read the sample data. */
const it = baseIt.extend<{ seededServer: TestServer }>({
  seededServer: [
    // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from this pattern
    async ({}, use) => {
      const server = await createTestServer();
      await seedSampleData(server.services);
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
});

async function getStatuses(server) {
  const { restAreas } = (await server.guest.get('/rest-areas')).body;
  return Object.fromEntries(restAreas.map(({ id, status }) => [id, status]));
}

describe('the sample data', () => {
  it('has mixed statuses', async ({ seededServer }) => {
    expect(await getStatuses(seededServer)).toMatchObject(EXPECTED_STATUSES);
  });

  it('has photos', async ({ seededServer: { guest } }) => {
    const [photo] = (await guest.getRestArea()).photos;

    expect(await guest.get(photo.thumbnailUrl)).toMatchObject({ status: 200 });
  });

  it('has a closure history', async ({ seededServer: { guest } }) => {
    expect((await getCalendar(guest)).closureHistory).toMatchObject([{ weekday: 6, closedDayCount: 6 }]);
  });

  it('has reported posts', async ({ seededServer }) => {
    const admin = await seededServer.createAdmin();

    expect((await admin.get('/admin/reports')).body.totalCount).toBe(3);
  });

  it('is moved to the present by a later run, and not duplicated', async ({ server }) => {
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

  it('stores its photos outside a transaction, which a slow machine would time out', async ({ server }) => {
    const { mediaStore } = server.services;
    const { save } = mediaStore;
    const openTransactionCounts = new Set<number>();
    mediaStore.save = async (...args) => {
      const rows = await server.queryRows(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'`,
      );
      openTransactionCounts.add(rows.length);
      await save(...args);
    };

    await seedSampleData(server.services);

    expect([...openTransactionCounts]).toEqual([0]);
  });

  it('leaves SVG uploads refused', async ({ seededServer }) => {
    const member = await seededServer.createMember();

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
