import { addMilliseconds, findEarliest, MINUTE_MS } from '../common/time.js';
import type { Congestion, OpenState, Status } from './schemas.js';

/** A report counts up to and including this age. */
export const STATUS_WINDOW_MS = 60 * MINUTE_MS;
/** A report has its full weight below this age, and half of it from then on. */
export const FULL_WEIGHT_MS = 15 * MINUTE_MS;

const STATUS_BY_CONGESTION = { empty: 'open', normal: 'open', crowded: 'crowded', full: 'full' } as const;
const STATUSES_BY_DESCENDING_SEVERITY = ['full', 'crowded', 'open'] as const;

/** The reports of one rest area that have the same value and the same weight. */
export interface ReportGroup {
  congestion: Congestion | null;
  openState: OpenState | null;
  reportCount: number;
  /** Of the newest report. */
  createdAt: Date;
  oldestCreatedAt: Date;
}

export interface DerivedStatus {
  status: Status;
  /** The number of reports inside the window. */
  reportCount: number;
  oldestReportAt: Date | null;
  /** The group of the newest report that supports `status`. */
  supportingReport: ReportGroup | undefined;
  /** Without new reports, the result is the same at any time before this one. */
  nextWeightChangeAt: Date | null;
}

export interface StatusTransition {
  restAreaId: string;
  previousStatus: Status;
  status: Status;
  changedAt: Date;
}

function getWeight({ createdAt }: ReportGroup, now: Date): number {
  const ageMs = now.getTime() - createdAt.getTime();
  if (ageMs < FULL_WEIGHT_MS) return 1;
  return ageMs <= STATUS_WINDOW_MS ? 0.5 : 0;
}

function getWeightChangeAt(group: ReportGroup, now: Date): Date {
  return addMilliseconds(group.oldestCreatedAt, getWeight(group, now) === 1 ? FULL_WEIGHT_MS : STATUS_WINDOW_MS + 1);
}

function getReportedStatus({ congestion, openState }: ReportGroup): Status | null {
  return congestion ? STATUS_BY_CONGESTION[congestion] : openState;
}

function determineStatus(groups: ReportGroup[], now: Date): Status {
  const sumWeights = (isIncluded: (group: ReportGroup) => boolean): number =>
    groups.filter(isIncluded).reduce((sum, group) => sum + group.reportCount * getWeight(group, now), 0);

  if (groups.length === 0) return 'unknown';
  const closedWeight = sumWeights((group) => group.openState === 'closed');
  const openWeight = sumWeights((group) => group.openState === 'open');
  if (closedWeight > openWeight) return 'closed';

  const candidates = STATUSES_BY_DESCENDING_SEVERITY.map((status) => ({
    status,
    weight: sumWeights((group) => getReportedStatus(group) === status),
  }));
  return candidates.reduce((best, candidate) => (candidate.weight > best.weight ? candidate : best)).status;
}

export function deriveStatus(groups: ReportGroup[], now: Date): DerivedStatus {
  const countedGroups = groups
    .filter((group) => getWeight(group, now) > 0)
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
  const status = determineStatus(countedGroups, now);
  return {
    status,
    reportCount: countedGroups.reduce((sum, group) => sum + group.reportCount, 0),
    oldestReportAt: findEarliest(countedGroups.map((group) => group.oldestCreatedAt)),
    supportingReport: countedGroups.find((group) => getReportedStatus(group) === status),
    nextWeightChangeAt: findEarliest(countedGroups.map((group) => getWeightChangeAt(group, now))),
  };
}
