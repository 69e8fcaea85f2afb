import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError, RequestError } from '@/api/errors';
import { useRuntime } from '@/context/RuntimeContext';
import { formatRestriction } from '@/lib/restriction';
import { formatDuration, SECOND_MS } from '@/lib/time';

function formatError(error: unknown, nowMs: number, t: TFunction): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (!(error instanceof RequestError)) return t('errors.unexpected');

  const { code, maxLength, restrictedUntil = null, retryAfterSeconds = 0 } = error.body;
  if (code === 'RESTRICTED') return formatRestriction(restrictedUntil, nowMs, t);
  return t(`errors.${code}`, { maxLength, wait: formatDuration(retryAfterSeconds * SECOND_MS, t) });
}

/** Returns the function that turns any error into a sentence in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { clockStore } = useRuntime();
  return useCallback((error) => formatError(error, clockStore.getState().nowMs, t), [clockStore, t]);
}
