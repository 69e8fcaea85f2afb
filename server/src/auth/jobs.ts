import type { Job } from '../jobs/job.js';
import { deleteExpiredSubjectHashes } from '../users/deletion-queries.js';
import { deleteExpiredSessions } from './queries.js';
import { publishRevocations } from './service.js';

export const deleteExpiredAccountRecordsJob: Job = {
  name: 'delete-expired-account-records',
  cron: '20 * * * *',
  run: ({ db, clock }) =>
    db.runTransaction(async (tx) => {
      await publishRevocations(tx, await deleteExpiredSessions(tx, clock.now()));
      await deleteExpiredSubjectHashes(tx, clock.now());
    }),
};
