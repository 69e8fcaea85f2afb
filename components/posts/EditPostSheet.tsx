import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useDraft } from '@/hooks/common/useDraft';
import { useErrorMessage } from '@/hooks/common/useErrorMessage';
import { useOverlay } from '@/hooks/common/useOverlay';
import { usePostActions } from '@/hooks/posts/usePostActions';
import { getTextError, TEXT_LIMITS, type TextLimits } from '@/lib/text';

interface EditPostSheetProps {
  post: Post;
  userId: string;
}

function getTextLimits({ kind, photoUrl }: Post): TextLimits {
  if (kind === 'status') return TEXT_LIMITS.statusNote;
  return photoUrl === null ? { ...TEXT_LIMITS.message, minLength: 1 } : TEXT_LIMITS.message;
}

/** The edit is a draft, so closing the sheet loses nothing. */
export function EditPostSheet({ post, userId }: EditPostSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const { editPost } = usePostActions();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { draft, updateDraft, clearSentDraft } = useDraft(userId, `edit:${post.id}`);
  const text = draft?.text ?? post.text;
  const limits = getTextLimits(post);
  const textError = getTextError(text, limits, t);
  const saveMutation = useMutation({
    async mutationFn() {
      await editPost(post.id, text);
      if (draft) clearSentDraft(draft.idempotencyKey);
    },
  });

  return (
    <Sheet title={t('posts.editTitle')}>
      <TextField
        label={t('posts.editLabel')}
        value={text}
        onChangeText={(nextText) => updateDraft({ text: nextText })}
        error={textError}
        maxCharacters={limits.maxLength}
        multiline
        autoFocus
      />
      {post.kind === 'status' && (
        <Text size="small" tone="textSecondary">
          {t('posts.editStatusHint')}
        </Text>
      )}
      {saveMutation.isError && <Notice tone="danger" message={getErrorMessage(saveMutation.error)} />}
      <Button
        label={t('common.save')}
        isLoading={saveMutation.isPending}
        disabled={isOffline || textError !== undefined || text === post.text}
        onPress={() => saveMutation.mutate(undefined, { onSuccess: closeOverlay })}
      />
    </Sheet>
  );
}
