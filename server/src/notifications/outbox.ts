import type { Transaction } from '../db/database.js';
import { enqueueJob } from '../jobs/job.js';
import type { StatusTransition } from '../rest-areas/status.js';
import { isAlertingChange, type PreviousState } from './alert-rules.js';
import { findUnknownPeriod, insertOutboxEntry, upsertUnknownPeriod } from './outbox-queries.js';

export const SEND_ALERTS_JOB_NAME = 'send-alerts';

async function loadPreviousState(
  tx: Transaction,
  { restAreaId, previousStatus }: StatusTransition,
): Promise<PreviousState> {
  if (previousStatus !== 'unknown') return { lastKnownStatus: previousStatus, unknownSince: null };
  return (await findUnknownPeriod(tx, restAreaId)) ?? { lastKnownStatus: null, unknownSince: null };
}

/** Runs in the transaction that changed the status, so its cost must not depend on the number of followers. */
export async function enqueueAlert(tx: Transaction, transition: StatusTransition): Promise<void> {
  const { restAreaId, previousStatus, status, changedAt } = transition;
  if (status === 'unknown' && previousStatus !== 'unknown') {
    return upsertUnknownPeriod(tx, restAreaId, { lastKnownStatus: previousStatus, unknownSince: changedAt });
  }

  const previous = await loadPreviousState(tx, transition);
  if (isAlertingChange({ ...previous, status, changedAt })) {
    await insertOutboxEntry(tx, restAreaId, changedAt);
    await enqueueJob(tx, SEND_ALERTS_JOB_NAME);
  }
}
