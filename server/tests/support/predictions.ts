import { randomUUID } from 'node:crypto';
import { insertSamplePosts, type SamplePost } from '../../dev/sample-data/queries.js';
import type { PredictionCalendar } from '../../src/predictions/schemas.js';
import { expectSuccess, type TestClient } from './client.js';
import type { TestServer } from './server.js';

/** Stores past Daikoku reports, keyed by Japan time as in `2027-01-02T21:00`. */
export async function addHistory(server: TestServer, statusesByTime: Record<string, SamplePost['status'][]>) {
  const { id: userId } = await server.createMember();
  const posts = Object.entries(statusesByTime).flatMap(([time, statuses]) =>
    statuses.map((status) => ({
      restAreaId: 'daikoku',
      userId,
      status,
      idempotencyKey: randomUUID(),
      createdAt: new Date(`${time}+09:00`),
    })),
  );
  await server.services.db.runTransaction((tx) => insertSamplePosts(tx, posts));
}

export function getCalendar(client: TestClient, restAreaId = 'daikoku') {
  return expectSuccess<PredictionCalendar>(client.get(`/rest-areas/${restAreaId}/predictions`));
}
