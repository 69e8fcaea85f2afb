import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadScreen } from '@/components/comments/ThreadScreen';

export default function ThreadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} postId={id} />;
}
