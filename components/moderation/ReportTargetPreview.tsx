import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MenuPreview } from '@/components/posts/MenuPreview';
import { useRuntime } from '@/context/RuntimeContext';

interface ReportTargetPreviewProps {
  postId: string;
  commentId: string | undefined;
}

/** Quotes what is being reported, when the phone holds it. */
export function ReportTargetPreview({ postId, commentId }: ReportTargetPreviewProps): ReactElement | null {
  const post = useStore(useRuntime().postStore, ({ postsById }) => postsById.get(postId));
  return post?.text && commentId === undefined ? <MenuPreview author={post.author} text={post.text} /> : null;
}
