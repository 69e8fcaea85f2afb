import type { Job } from '../jobs/job.js';
import { ERASE_DELETED_ACCOUNTS_JOB_NAME, eraseDeletedAccounts } from './deletion-service.js';

/** Enqueued by each deletion. The daily run covers a job that has exhausted its retries. */
export const eraseDeletedAccountsJob: Job = {
  name: ERASE_DELETED_ACCOUNTS_JOB_NAME,
  // 04:30 in Japan.
  cron: '30 19 * * *',
  run: eraseDeletedAccounts,
};
