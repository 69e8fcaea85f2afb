import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { useRuntime } from '@/context/RuntimeContext';
import { useIsOnline } from '@/hooks/common/useConnection';
import { useDraft } from '@/hooks/common/useDraft';
import { useErrorMessage } from '@/hooks/common/useErrorMessage';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { countCharacters, type TextLimits } from '@/lib/text';
import type { LocalPhoto } from '@/services/types';
import type { Draft, DraftKey } from '@/stores/draftStore';

export interface OutgoingMessage {
  text: string;
  photoUrl: string | null;
  idempotencyKey: string;
}

export interface ComposerOptions {
  draftKey: DraftKey;
  limits: TextLimits;
  /** Resolves once the server has the message. */
  sendMessage: (message: OutgoingMessage) => Promise<unknown>;
}

interface Composer {
  text: string;
  photo: LocalPhoto | null;
  characterCount: number;
  uploadProgress: number | null;
  isSending: boolean;
  /** False for a blank or overlong draft, while sending, and without a connection. */
  canSend: boolean;
  /** Why the draft was not sent; null when no attempt has failed since the last edit. */
  failureMessage: string | null;
  setText: (text: string) => void;
  setPhoto: (photo: LocalPhoto | null) => void;
  sendDraft: () => Promise<void>;
}

/** A message stays in its persisted draft, under one idempotency key, until the server is known to have it. */
export function useComposer(userId: string, { draftKey, limits, sendMessage }: ComposerOptions): Composer {
  const { t } = useTranslation();
  const { draftStore, sessionActions, reportUnexpectedError, runInBackground } = useRuntime();
  const { draft, content, updateDraft, getDraft, clearSentDraft } = useDraft(userId, draftKey);
  const { uploadProgress, sendWithPhoto } = usePhotoUpload();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; idempotencyKey?: string } | null>(null);
  // Taps can arrive faster than `isSending` renders.
  const isSendingRef = useRef(false);

  /** A broadcast of the message clears its draft too, and then no acknowledgement is needed. */
  function deliverDraft({ text, photo, idempotencyKey }: Draft): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const unsubscribe = draftStore.subscribe(() => {
        if (getDraft() === undefined) resolve(undefined);
      });
      sendWithPhoto(photo, (photoUrl) => sendMessage({ text, photoUrl, idempotencyKey }))
        .then(resolve, reject)
        .finally(unsubscribe);
    });
  }

  /** Keeps whatever was typed while `sentDraft` was in flight. */
  function removeSentContent(sentDraft: Draft): void {
    clearSentDraft(sentDraft.idempotencyKey);
    const text = getDraft()?.text;
    if (text === undefined) return;
    updateDraft({ text: text.startsWith(sentDraft.text) ? text.slice(sentDraft.text.length) : text, photo: null });
  }

  async function sendDraft(): Promise<void> {
    const sentDraft = getDraft();
    if (!sentDraft || isSendingRef.current) return;
    isSendingRef.current = true;
    setIsSending(true);
    setFailure(null);
    try {
      await deliverDraft(sentDraft);
      removeSentContent(sentDraft);
    } catch (error) {
      setFailure({ error, idempotencyKey: getDraft()?.idempotencyKey });
      if (hasErrorCode(error, 'RESTRICTED')) runInBackground(sessionActions.refreshUser());
      reportUnexpectedError(error);
    } finally {
      isSendingRef.current = false;
      setIsSending(false);
    }
  }

  function setText(text: string): void {
    // An IME reports the same text again when it confirms a conversion, which must not replace the key.
    if (text !== (getDraft()?.text ?? '')) updateDraft({ text });
  }

  const characterCount = countCharacters(content.text);
  const hasContent = characterCount > 0 || content.photo !== null;
  const hasFailed = failure !== null && draft !== undefined && failure.idempotencyKey === draft.idempotencyKey;
  return {
    text: content.text,
    photo: content.photo,
    characterCount,
    uploadProgress,
    isSending,
    canSend: isOnline && !isSending && hasContent && characterCount <= limits.maxLength,
    failureMessage: hasFailed ? t('chat.notSent', { reason: getErrorMessage(failure.error) }) : null,
    setText,
    setPhoto: (photo) => updateDraft({ photo }),
    sendDraft,
  };
}
