import { useTranslation } from 'react-i18next';

import { useNowSelector } from '@/hooks/common/useClock';
import { formatRestriction } from '@/lib/restriction';
import { getAgeMs } from '@/lib/time';

import { useUser } from './useUser';

/** Null unless the signed-in member is restricted now. */
export function useRestrictionMessage(): string | null {
  const { t } = useTranslation();
  const user = useUser();
  return useNowSelector((nowMs) => {
    if (user?.isPermanentlyRestricted) return formatRestriction(null, nowMs, t);
    if (!user?.restrictedUntil || getAgeMs(user.restrictedUntil, nowMs) >= 0) return null;
    return formatRestriction(user.restrictedUntil, nowMs, t);
  });
}

export function useIsRestricted(): boolean {
  return useRestrictionMessage() !== null;
}
