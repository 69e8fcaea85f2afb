import type { Transaction } from '../db/database.js';
import { enqueueAlert } from '../notifications/outbox.js';
import { publishEvents } from '../realtime/events.js';
import type { Services } from '../services.js';
import {
  selectRestAreaIdsWithWeightChange,
  lockRestArea,
  reserveChangeTimestamps,
  updateAnnouncedStatus,
} from './change-queries.js';
import { selectReportGroups } from './queries.js';
import { deriveStatus, type StatusTransition } from './status.js';

/**
 * Every change of a derived status passes through here exactly once across all processes, inside the transaction of
 * its cause (a post, moderation or time), which holds the rest area's lock.
 */
function handleStatusTransition(services: Services, tx: Transaction, transition: StatusTransition): Promise<void> {
  tx.afterCommit(() => services.logger.info(transition, 'status changed'));
  return enqueueAlert(tx, transition);
}

/**
 * Call after a write that can alter the rest area's list item, with a change timestamp from the same transaction.
 * Deriving at that timestamp keeps the transitions in order even if the clocks of two processes differ.
 */
export async function recordRestAreaChange(
  services: Services,
  tx: Transaction,
  restAreaId: string,
  changedAt: Date,
): Promise<void> {
  const derived = deriveStatus(await selectReportGroups(tx, [restAreaId], changedAt), changedAt);
  const previousStatus = await updateAnnouncedStatus(tx, restAreaId, derived);
  const hasNewStatus = derived.status !== previousStatus;
  if (hasNewStatus) {
    await handleStatusTransition(services, tx, { restAreaId, previousStatus, status: derived.status, changedAt });
  }
  await publishEvents(tx, [{ type: 'restAreaChanged', restAreaId, hasNewStatus }]);
  // The notification can arrive after the response, and the writer's next read must already see the change.
  tx.afterCommit(() => services.restAreaCache.invalidate());
}

/** Records a change that involves no post, and therefore has no change timestamp yet. */
export async function refreshRestArea(services: Services, tx: Transaction, restAreaId: string): Promise<void> {
  const changedAt = await reserveChangeTimestamps(tx, restAreaId, services.clock.now());
  await recordRestAreaChange(services, tx, restAreaId, changedAt);
}

export async function announceWeightChanges(services: Services): Promise<void> {
  const now = services.clock.now();
  for (const restAreaId of await selectRestAreaIdsWithWeightChange(services.db, now)) {
    await services.db.runTransaction(async (tx) => {
      // Another process may have announced this change since the unlocked read.
      const nextWeightChangeAt = (await lockRestArea(tx, restAreaId))?.nextWeightChangeAt;
      if (nextWeightChangeAt && nextWeightChangeAt <= now) await refreshRestArea(services, tx, restAreaId);
    });
  }
}
