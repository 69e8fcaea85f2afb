import type { Job } from '../jobs/job.js';
import { deleteExpiredAccountRecords } from './service.js';

export const deleteExpiredAccountRecordsJob: Job = {
  name: 'delete-expired-account-records',
  cron: '20 * * * *',
  run: deleteExpiredAccountRecords,
};
