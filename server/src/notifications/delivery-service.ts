import { addMilliseconds, SECOND_MS } from '../common/time.js';
import { hasPremium } from '../premium/entitlement.js';
import { announceWeightChanges } from '../rest-areas/changes.js';
import type { Services } from '../services.js';
import { shouldSendAlert, type KnownStatus } from './alert-rules.js';
import { composeAlertText } from './alert-text.js';
import { lockDueAlerts, releaseAlerts, markAlertsProcessed, type DueAlert } from './delivery-queries.js';
import { fanOutOutbox } from './outbox-queries.js';
import { sendWithTimeout, type PushResult } from './push-gateway.js';
import { deletePushTokens } from './settings-queries.js';

const BATCH_SIZE = 500;
const RETRY_DELAY_MS = 30 * SECOND_MS;

type SendableAlert = DueAlert & { status: KnownStatus };
type SendAttempt = { token: string; result: PushResult } | { token: string; result: 'failed'; error: unknown };

function isSendable(alert: DueAlert, now: Date): alert is SendableAlert {
  const { status } = alert;
  return status !== 'unknown' && shouldSendAlert({ ...alert, isPremium: hasPremium(alert, now) }, status, now);
}

/**
 * The claim is committed before anything is sent: no two processes send the same alert, and a slow gateway holds no
 * lock or connection. A process that is killed between the two steps loses that one batch.
 */
function claimBatch({ db, clock }: Services): Promise<{ dueCount: number; alerts: SendableAlert[] }> {
  return db.runTransaction(async (tx) => {
    const now = clock.now();
    const dueAlerts = await lockDueAlerts(tx, now, BATCH_SIZE);
    const alerts = dueAlerts.filter((alert) => isSendable(alert, now));
    const droppedAlerts = dueAlerts.filter((alert) => !isSendable(alert, now));
    const claims = alerts.map((alert) => ({ ...alert, lastSentAt: now, lastSentStatus: alert.status }));
    if (dueAlerts.length > 0) await markAlertsProcessed(tx, [...claims, ...droppedAlerts]);
    return { dueCount: dueAlerts.length, alerts };
  });
}

function sendAlertToDevices({ pushGateway }: Services, alert: SendableAlert): Promise<SendAttempt[]> {
  const { userId, restAreaId, status, language } = alert;
  const message = { userId, restAreaId, ...composeAlertText(alert, status, language) };
  const attempts = alert.pushTokens.map(async (token): Promise<SendAttempt> => {
    try {
      return { token, result: await sendWithTimeout(pushGateway, { ...message, token }) };
    } catch (error) {
      return { token, result: 'failed', error };
    }
  });
  return Promise.all(attempts);
}

/** An alert counts as delivered once one of the member's devices has it, since a retry would repeat it there. */
async function sendBatch(services: Services, alerts: SendableAlert[]): Promise<{ isGatewayDown: boolean }> {
  const { db, clock, logger } = services;
  const outcomes = await Promise.all(
    alerts.map(async (alert) => ({ alert, attempts: await sendAlertToDevices(services, alert) })),
  );
  const undeliveredAlerts = outcomes
    .filter(({ attempts }) => !attempts.some(({ result }) => result === 'accepted'))
    .map(({ alert }) => alert);
  const attempts = outcomes.flatMap((outcome) => outcome.attempts);
  const unregisteredTokens = attempts.filter(({ result }) => result === 'unregistered').map(({ token }) => token);
  const failures = attempts.filter((attempt) => attempt.result === 'failed');

  const retryAt = addMilliseconds(clock.now(), RETRY_DELAY_MS);
  if (undeliveredAlerts.length > 0) await releaseAlerts(db, undeliveredAlerts, retryAt);
  if (unregisteredTokens.length > 0) await deletePushTokens(db, unregisteredTokens);
  if (failures[0]) logger.warn({ err: failures[0].error, failureCount: failures.length }, 'push gateway failed');
  return { isGatewayDown: failures.length > 0 && failures.length === attempts.length };
}

/** Sends every alert that is due: new ones, those deferred by the cooldown, and retries. Safe to run concurrently. */
export async function sendDueAlerts(services: Services): Promise<void> {
  // Alerts carry the announced status, which must first reflect the current weights of the reports.
  await announceWeightChanges(services);
  await fanOutOutbox(services.db, services.clock.now());

  let hasMore = true;
  while (hasMore) {
    const { dueCount, alerts } = await claimBatch(services);
    const { isGatewayDown } = await sendBatch(services, alerts);
    // During an outage the rest is left to the next run, so that this one does not occupy a worker.
    hasMore = dueCount === BATCH_SIZE && !isGatewayDown;
  }
}
