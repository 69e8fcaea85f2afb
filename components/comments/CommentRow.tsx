import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Comment } from '@/api/generated';
import { MenuSheet } from '@/components/common/MenuSheet';
import { Bubble } from '@/components/posts/Bubble';
import { MenuPreview } from '@/components/posts/MenuPreview';
import { PostTime } from '@/components/posts/PostTime';
import { useDeleteItem } from '@/components/posts/useDeleteItem';
import { useModerationItems } from '@/components/posts/useModerationItems';
import { useUser } from '@/hooks/auth/useUser';
import { useOverlay } from '@/hooks/common/useOverlay';

interface CommentRowProps {
  comment: Comment;
  onDelete: (commentId: string) => void;
}

export const CommentRow = memo(function CommentRow({ comment, onDelete }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, postId, author, text } = comment;
  const { openOverlay } = useOverlay();
  const isOwn = useUser()?.id === comment.userId;
  const getDeleteItem = useDeleteItem(t('comments.deleteQuestion'));
  const getModerationItems = useModerationItems();

  function openMenu(): void {
    const items = isOwn ? [getDeleteItem(() => onDelete(id))] : getModerationItems({ author, postId, commentId: id });
    openOverlay(<MenuSheet preview={<MenuPreview author={author} text={text} />} items={items} />);
  }

  return (
    <Bubble
      testID="comment"
      author={author}
      text={text}
      isRemoved={comment.state === 'deleted'}
      onMenuPress={openMenu}
      meta={<PostTime createdAt={comment.createdAt} />}
    />
  );
});
