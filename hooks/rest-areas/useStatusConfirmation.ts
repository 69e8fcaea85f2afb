import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { StatusReport } from '@/api/generated';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { useToast } from '@/hooks/common/useToast';
import { usePostStatus } from '@/hooks/status-report/usePostStatus';
import { useReportCooldown } from '@/hooks/status-report/useReportCooldown';
import { getReportValue, type ReportValue } from '@/lib/status';

interface StatusConfirmation {
  /** The remaining wait after the member's own report, such as "9 min", or null when there is none. */
  remainingCooldown: string | null;
  isConfirming: boolean;
  confirmStatus: () => void;
}

/** The one-tap answer to "Still full?", which repeats the value of `supportingReport`. */
export function useStatusConfirmation(restAreaId: string, supportingReport: StatusReport): StatusConfirmation {
  const requireMember = useRequireMember();
  const { showToast } = useToast();
  const { postStatus, getRefusalMessage } = usePostStatus(restAreaId);
  const remainingCooldown = useReportCooldown(restAreaId);

  // A repeated tap confirms the same report, so it reuses the key and counts as a retry.
  const attempt = useRef<{ reportedAt: string; idempotencyKey: string } | null>(null);
  const { isPending, mutate } = useMutation({
    mutationFn(value: ReportValue) {
      if (attempt.current?.reportedAt !== supportingReport.createdAt) {
        attempt.current = { reportedAt: supportingReport.createdAt, idempotencyKey: randomUUID() };
      }
      return postStatus(value, { idempotencyKey: attempt.current.idempotencyKey });
    },
    onError: (error) => showToast({ type: 'error', message: getRefusalMessage(error) }),
  });

  function confirmStatus(): void {
    const value = getReportValue(supportingReport);
    if (value !== null) requireMember(() => mutate(value));
  }

  return { remainingCooldown, isConfirming: isPending, confirmStatus };
}
