import type { Job } from '../jobs/job.js';
import { deleteUnusedMedia } from './service.js';

export const deleteUnusedMediaJob: Job = {
  name: 'delete-unused-media',
  cron: '40 * * * *',
  run: deleteUnusedMedia,
};
