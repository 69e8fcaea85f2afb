import { deleteExpiredAccountRecordsJob } from '../auth/jobs.js';
import { deleteUnusedMediaJob } from '../media/jobs.js';
import { sendAlertsJob } from '../notifications/jobs.js';
import { generatePredictionsJob } from '../predictions/jobs.js';
import { verifySubscriptionsJob } from '../premium/jobs.js';
import { deleteExpiredQuotaUsesJob } from '../quotas/jobs.js';
import { announceStatusChangesJob } from '../rest-areas/jobs.js';
import { eraseDeletedAccountsJob } from '../users/jobs.js';
import type { Job } from './job.js';

export const jobs: Job[] = [
  announceStatusChangesJob,
  deleteExpiredAccountRecordsJob,
  deleteExpiredQuotaUsesJob,
  deleteUnusedMediaJob,
  eraseDeletedAccountsJob,
  generatePredictionsJob,
  sendAlertsJob,
  verifySubscriptionsJob,
];

export function findJob(name: string): Job | undefined {
  return jobs.find((job) => job.name === name);
}
