import { expect, onTestFinished, vi } from 'vitest';
import { startWorker } from '../../src/jobs/worker.js';
import { generatePredictionsJob } from '../../src/predictions/jobs.js';
import { addHistory, getCalendar } from '../support/predictions.js';
import { it } from '../support/server.js';

/** Leaves the scheduler's record as a server that was stopped three days ago would. */
function simulateDowntime(server) {
  return server.queryRows(
    `INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
     VALUES ('generate-predictions', now() - interval '9 days', now() - interval '3 days')`,
  );
}

it('makes up a missed 03:00 run once when two workers start', async ({ server }) => {
  await addHistory(server, { '2027-01-02T21:00': ['full'] });
  await simulateDowntime(server);
  const runJob = vi.spyOn(generatePredictionsJob, 'run');
  onTestFinished(() => runJob.mockRestore());

  const workers = [startWorker(server.services), startWorker(server.services)];
  await expect.poll(async () => (await getCalendar(server.guest)).predictions[0].peakLevel).toBe(3);
  await Promise.all(workers.map((worker) => worker.stop()));
  await server.runQueuedJobs();

  expect(runJob).toHaveBeenCalledOnce();
});

it('is scheduled for 03:00 in Japan', async ({ server }) => {
  await simulateDowntime(server);
  const worker = startWorker(server.services);

  await expect
    .poll(() =>
      server.queryRows(
        `SELECT to_char(last_execution AT TIME ZONE 'Asia/Tokyo', 'HH24:MI') AS time
         FROM graphile_worker._private_known_crontabs
         WHERE identifier = 'generate-predictions' AND last_execution > now() - interval '2 days'`,
      ),
    )
    .toEqual([{ time: '03:00' }]);
  await worker.stop();
});
