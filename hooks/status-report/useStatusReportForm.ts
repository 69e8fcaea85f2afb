import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/errors';
import { useRuntime } from '@/context/RuntimeContext';
import { useDraft } from '@/hooks/common/useDraft';
import { useExclusiveMutation } from '@/hooks/common/useExclusiveMutation';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { REPORT_INTERVAL_MS, type ReportValue } from '@/lib/status';
import { getTextError, TEXT_LIMITS } from '@/lib/text';
import type { Draft, DraftContent } from '@/stores/draftStore';

import { usePostStatus } from './usePostStatus';
import { useReportCooldown } from './useReportCooldown';

interface StatusReportForm {
  content: DraftContent;
  noteError: string | undefined;
  submitError: string | null;
  /** The remaining rate-limit wait, shown before the first submission. */
  cooldownMessage: string | null;
  /** True after a failure in which the server did not answer. */
  canRetry: boolean;
  isSubmitting: boolean;
  uploadProgress: number | null;
  updateContent: (changes: Partial<DraftContent>) => void;
  submitReport: () => void;
}

export function useStatusReportForm(userId: string, restAreaId: string): StatusReportForm {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const { draftStore } = useRuntime();
  const draftKey = `status:${restAreaId}` as const;
  const { content, updateDraft, getDraft, clearSentDraft } = useDraft(userId, draftKey);
  const { uploadProgress, sendWithPhoto } = usePhotoUpload();
  const { postStatus, getRefusalMessage } = usePostStatus(restAreaId);
  const remainingCooldown = useReportCooldown(restAreaId);
  const [submitError, setSubmitError] = useState<string | null>(null);

  // The note and photo of an old draft are kept, but its status no longer describes the car park.
  useEffect(() => {
    const { draftsByUserId, updateDraft: updateStoredDraft } = draftStore.getState();
    const draft = draftsByUserId[userId]?.[draftKey];
    if (draft?.reportValue && Date.now() - draft.updatedAtMs > REPORT_INTERVAL_MS) {
      updateStoredDraft(userId, draftKey, { reportValue: null });
    }
  }, [draftStore, userId, draftKey]);

  const { isIdle, isPending, error, mutate } = useExclusiveMutation({
    async mutationFn({ reportValue, text, photo, idempotencyKey }: Draft & { reportValue: ReportValue }) {
      await sendWithPhoto(photo, (photoUrl) => postStatus(reportValue, { text, photoUrl, idempotencyKey }));
      clearSentDraft(idempotencyKey);
    },
    onError: (failure) => setSubmitError(getRefusalMessage(failure)),
  });

  function submitReport(): void {
    const draft = getDraft();
    if (!draft?.reportValue) {
      setSubmitError(t('statusReport.choiceRequired'));
      return;
    }
    const textError = getTextError(draft.text, TEXT_LIMITS.statusNote, t);
    setSubmitError(textError ?? null);
    // This callback, unlike the mutation's own, is skipped when the user has already left the form.
    if (!textError) mutate({ ...draft, reportValue: draft.reportValue }, { onSuccess: navigateBack });
  }

  return {
    content,
    noteError: getTextError(content.text, TEXT_LIMITS.statusNote, t),
    submitError,
    cooldownMessage:
      remainingCooldown !== null && isIdle ? t('statusReport.rateLimited', { wait: remainingCooldown }) : null,
    canRetry: submitError !== null && error instanceof NetworkError,
    isSubmitting: isPending,
    uploadProgress,
    updateContent(changes) {
      setSubmitError(null);
      updateDraft(changes);
    },
    submitReport,
  };
}
