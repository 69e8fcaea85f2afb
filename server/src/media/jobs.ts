import { addMilliseconds } from '../common/time.js';
import type { Job } from '../jobs/job.js';
import { UPLOAD_LIFETIME_MS } from './attachment.js';
import { selectUnusedMediaIds } from './queries.js';
import { eraseMedia } from './service.js';

export const deleteUnusedMediaJob: Job = {
  name: 'delete-unused-media',
  cron: '40 * * * *',
  async run(services) {
    const createdUntil = addMilliseconds(services.clock.now(), -UPLOAD_LIFETIME_MS);
    await eraseMedia(services, await selectUnusedMediaIds(services.db, createdUntil));
  },
};
