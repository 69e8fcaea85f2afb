import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Author, NewRestriction, ReportQueueItem } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useToast } from '@/hooks/common/useToast';

export type ContentReference = Pick<ReportQueueItem, 'targetType' | 'targetId'>;

interface ModerationRequest {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

interface ModerationActions {
  dismissReports: (item: ReportQueueItem) => void;
  removeContent: (content: ContentReference) => void;
  restrictUser: (user: Author, restriction: NewRestriction) => void;
  liftRestriction: (user: Author) => void;
  /** True until the lists show the outcome of the last action. */
  isPending: boolean;
}

export function useModerationActions(): ModerationActions {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest }: ModerationRequest) => sendRequest(),
    onSuccess: (_response, { successMessage }) => showToast({ type: 'success', message: successMessage }),
    onError: showError,
    // Also after a refusal, whose usual cause is that another administrator acted first.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['admin'] }),
  });

  return {
    isPending,
    dismissReports: ({ targetType, targetId }) =>
      mutate({
        sendRequest: () => api.dismissReports({ path: { targetType, targetId } }),
        successMessage: t('admin.dismiss.done'),
      }),
    removeContent: ({ targetType, targetId }) =>
      mutate({
        sendRequest: () => api.removeReportedContent({ path: { targetType, targetId } }),
        successMessage: t(`admin.remove.${targetType}.done`),
      }),
    restrictUser: ({ id, nickname }, body) =>
      mutate({
        sendRequest: () => api.restrictUser({ path: { id }, body }),
        successMessage: t('admin.restrict.done', { nickname }),
      }),
    liftRestriction: ({ id, nickname }) =>
      mutate({
        sendRequest: () => api.liftRestriction({ path: { id } }),
        successMessage: t('admin.lift.done', { nickname }),
      }),
  };
}
