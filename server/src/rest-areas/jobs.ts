import { SECOND_MS } from '../common/time.js';
import type { Job } from '../jobs/job.js';
import { announceWeightChanges } from './changes.js';

export const announceStatusChangesJob: Job = {
  name: 'announce-status-changes',
  intervalMs: 2 * SECOND_MS,
  run: announceWeightChanges,
};
