import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { formatRelativeTime, type Instant } from '@/lib/time';

/** Re-renders only when a clock tick changes the selected value, which must be a primitive. */
export function useNowSelector<Selected extends string | number | boolean | null>(
  select: (nowMs: number) => Selected,
): Selected {
  return useStore(useRuntime().clockStore, ({ nowMs }) => select(nowMs));
}

export function useRelativeTime(instant: Instant): string {
  const { t } = useTranslation();
  return useNowSelector((nowMs) => formatRelativeTime(instant, nowMs, t));
}
