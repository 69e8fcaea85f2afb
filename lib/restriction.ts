import type { TFunction } from 'i18next';

import { formatDateTime } from './time';

/** A null `restrictedUntil` is a permanent restriction. */
export function formatRestriction(restrictedUntil: string | null, nowMs: number, t: TFunction): string {
  return restrictedUntil === null
    ? t('errors.restrictedPermanently')
    : t('errors.RESTRICTED', { date: formatDateTime(restrictedUntil, nowMs, t) });
}
