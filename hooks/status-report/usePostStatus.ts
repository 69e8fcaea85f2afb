import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { NewPost } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useErrorMessage } from '@/hooks/common/useErrorMessage';
import { useToast } from '@/hooks/common/useToast';
import { getReportFields, REPORT_INTERVAL_MS, type ReportValue } from '@/lib/status';
import { formatDuration, SECOND_MS } from '@/lib/time';

interface StatusPoster {
  postStatus: (value: ReportValue, fields: Pick<NewPost, 'idempotencyKey' | 'text' | 'photoUrl'>) => Promise<void>;
  getRefusalMessage: (error: unknown) => string;
}

/** What the report form and the one-tap confirmation share. */
export function usePostStatus(restAreaId: string): StatusPoster {
  const { t } = useTranslation();
  const { api, reportCooldownStore, clockStore, runInBackground } = useRuntime();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();

  return {
    async postStatus(value, fields) {
      await api.createPost({
        path: { id: restAreaId },
        body: { kind: 'status', ...getReportFields(value), ...fields },
      });
      reportCooldownStore.getState().setCooldown(restAreaId, clockStore.getState().nowMs + REPORT_INTERVAL_MS);
      runInBackground(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
      showToast({ type: 'success', message: t('statusReport.posted') });
    },

    getRefusalMessage(error) {
      if (!hasErrorCode(error, 'RATE_LIMITED')) return getErrorMessage(error);
      return t('statusReport.rateLimited', {
        wait: formatDuration((error.body.retryAfterSeconds ?? 0) * SECOND_MS, t),
      });
    },
  };
}
