import type { Job } from '../jobs/job.js';
import { generatePredictions } from './service.js';

export const generatePredictionsJob: Job = {
  name: 'generate-predictions',
  // 03:00 in Japan.
  cron: '0 18 * * *',
  run: generatePredictions,
};
