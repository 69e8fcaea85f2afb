import type { ReactElement } from 'react';

import { MenuPreview } from '@/components/posts/MenuPreview';
import { useReportTarget } from '@/hooks/moderation/useReportContent';

interface ReportTargetPreviewProps {
  postId: string;
  commentId: string | undefined;
}

/** Quotes the text that is being reported. */
export function ReportTargetPreview({ postId, commentId }: ReportTargetPreviewProps): ReactElement | null {
  const target = useReportTarget(postId, commentId);
  return target?.text ? <MenuPreview author={target.author} text={target.text} /> : null;
}
