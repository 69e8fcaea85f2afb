import { useTranslation } from 'react-i18next';

import type { Restriction } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useListQuery, type ListQuery } from '@/hooks/common/useListQuery';
import { formatDateTime } from '@/lib/time';

export function useRestrictions(): ListQuery<Restriction> {
  const { api } = useRuntime();
  return useListQuery(['admin', 'restrictions'], async () => (await api.listRestrictions()).data.restrictions);
}

/** Returns the function that says how long a restriction lasts, such as "Until 2 Jan 00:30". */
export function useRestrictionEndFormatter(): (restriction: Restriction) => string {
  const { t } = useTranslation();
  const { clockStore } = useRuntime();
  return ({ restrictedUntil }) =>
    restrictedUntil === null
      ? t('admin.restrict.permanent')
      : t('admin.restrictions.until', { date: formatDateTime(restrictedUntil, clockStore.getState().nowMs, t) });
}
