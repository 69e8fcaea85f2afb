import { addMilliseconds, findEarliest, MINUTE_MS } from '../common/time.js';
import type { Congestion, OpenState, Status } from './schemas.js';

/** A report counts up to and including this age. */
export const STATUS_WINDOW_MS = 60 * MINUTE_MS;
/** A report has its full weight below this age, and half of it from then on. */
const FULL_WEIGHT_MS = 15 * MINUTE_MS;

const STATUS_BY_CONGESTION = { empty: 'open', normal: 'open', crowded: 'crowded', full: 'full' } as const;
const STATUSES_BY_DESCENDING_SEVERITY = ['full', 'crowded', 'open'] as const;

export interface StatusReportRecord {
  congestion: Congestion | null;
  openState: OpenState | null;
  createdAt: Date;
}

export interface DerivedStatus {
  status: Status;
  /** The reports inside the window, newest first. */
  countedReports: StatusReportRecord[];
  supportingReport: StatusReportRecord | undefined;
  /** Without new reports, the result is the same at any time before this one. */
  nextWeightChangeAt: Date | null;
}

export interface StatusTransition {
  restAreaId: string;
  previousStatus: Status;
  status: Status;
  changedAt: Date;
}

function getWeight({ createdAt }: StatusReportRecord, now: Date): number {
  const ageMs = now.getTime() - createdAt.getTime();
  if (ageMs < FULL_WEIGHT_MS) return 1;
  return ageMs <= STATUS_WINDOW_MS ? 0.5 : 0;
}

function getWeightChangeAt(report: StatusReportRecord, now: Date): Date {
  return addMilliseconds(report.createdAt, getWeight(report, now) === 1 ? FULL_WEIGHT_MS : STATUS_WINDOW_MS + 1);
}

function getReportedStatus({ congestion, openState }: StatusReportRecord): Status | null {
  return congestion ? STATUS_BY_CONGESTION[congestion] : openState;
}

function selectStatus(reports: StatusReportRecord[], now: Date): Status {
  const sumWeights = (isIncluded: (report: StatusReportRecord) => boolean): number =>
    reports.filter(isIncluded).reduce((sum, report) => sum + getWeight(report, now), 0);

  if (reports.length === 0) return 'unknown';
  const closedWeight = sumWeights((report) => report.openState === 'closed');
  const openWeight = sumWeights((report) => report.openState === 'open');
  if (closedWeight > openWeight) return 'closed';

  const candidates = STATUSES_BY_DESCENDING_SEVERITY.map((status) => ({
    status,
    weight: sumWeights((report) => getReportedStatus(report) === status),
  }));
  return candidates.reduce((best, candidate) => (candidate.weight > best.weight ? candidate : best)).status;
}

export function deriveStatus(reports: StatusReportRecord[], now: Date): DerivedStatus {
  const countedReports = reports
    .filter((report) => getWeight(report, now) > 0)
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
  const status = selectStatus(countedReports, now);
  return {
    status,
    countedReports,
    supportingReport: countedReports.find((report) => getReportedStatus(report) === status),
    nextWeightChangeAt: findEarliest(countedReports.map((report) => getWeightChangeAt(report, now))),
  };
}
