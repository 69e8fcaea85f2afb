import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RestArea, RestAreaPhoto } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useNowSelector } from '@/hooks/common/useClock';
import { getSourceAgeMinutes, isStatusExpired } from '@/lib/status';
import { isPostFiltered } from '@/stores/filterStore';

/** Undefined before the list has loaded, and for an unknown or inactive id. */
export function useRestArea(restAreaId: string): RestArea | undefined {
  return useStore(useRuntime().restAreaStore, ({ restAreas }) => restAreas?.find(({ id }) => id === restAreaId));
}

/** The name and the route in the user's language. */
export function useRestAreaLabels(restArea: RestArea): { name: string; route: string } {
  const isJapanese = useTranslation().i18n.language === 'ja';
  return isJapanese
    ? { name: restArea.nameJa, route: restArea.routeJa }
    : { name: restArea.name, route: restArea.route };
}

/** The latest photos without those that the member has hidden or whose author they have blocked. */
export function useRestAreaPhotos(restArea: RestArea): RestAreaPhoto[] {
  return useStore(
    useRuntime().filterStore,
    useShallow((filters) => restArea.photos.filter((photo) => !isPostFiltered(filters, photo.postId, photo.userId))),
  );
}

export function useIsStatusExpired(restArea: RestArea): boolean {
  return useNowSelector((nowMs) => isStatusExpired(restArea, nowMs));
}

/** The reports behind the status, such as "3 reports in 30 min". */
export function useStatusSource(restArea: RestArea): string {
  const { t } = useTranslation();
  const { reportCount, oldestReportAt } = restArea;
  return useNowSelector((nowMs) => {
    if (oldestReportAt === null) return t('status.noRecentReports');
    if (isStatusExpired(restArea, nowMs)) return t('status.lastKnown');
    return t('status.source', { count: reportCount, minutes: getSourceAgeMinutes(oldestReportAt, nowMs) });
  });
}

/** The name in the user's language; undefined for a rest area that is not on the list. */
export function useRestAreaName(restAreaId: string | undefined): string | undefined {
  const nameField = useTranslation().i18n.language === 'ja' ? 'nameJa' : 'name';
  return useStore(
    useRuntime().restAreaStore,
    ({ restAreas }) => restAreas?.find(({ id }) => id === restAreaId)?.[nameField],
  );
}
