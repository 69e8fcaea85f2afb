import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContentReportScreen } from '@/components/moderation/ContentReportScreen';

export default function ContentReportRoute(): ReactElement {
  const { id, commentId } = useLocalSearchParams<{ id: string; commentId?: string }>();
  return <ContentReportScreen postId={id} commentId={commentId} />;
}
