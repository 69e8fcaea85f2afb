import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { useNowSelector } from '@/hooks/common/useClock';
import { formatDuration } from '@/lib/time';

/** The remaining wait after the member's own report, such as "9 min", or null when there is none. */
export function useReportCooldown(restAreaId: string): string | null {
  const { t } = useTranslation();
  const endsAtMs = useStore(useRuntime().reportCooldownStore, (state) => state.endsAtMsByRestAreaId[restAreaId] ?? 0);
  return useNowSelector((nowMs) => (endsAtMs > nowMs ? formatDuration(endsAtMs - nowMs, t) : null));
}
