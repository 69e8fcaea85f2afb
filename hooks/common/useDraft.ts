import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { EMPTY_DRAFT, type Draft, type DraftContent, type DraftKey } from '@/stores/draftStore';

interface DraftHandle {
  /** Undefined until something is entered, and after the draft is cleared. */
  draft: Draft | undefined;
  content: DraftContent;
  updateDraft: (changes: Partial<DraftContent>) => void;
  /** Reads the stored draft, which can be newer than the last render. */
  getDraft: () => Draft | undefined;
  /** Call it after the server's acknowledgement, with the key that was sent. */
  clearSentDraft: (idempotencyKey: string) => void;
}

/** The member's draft for one form. It survives a restart and an expired session. */
export function useDraft(userId: string, key: DraftKey): DraftHandle {
  const { draftStore } = useRuntime();
  const draft = useStore(draftStore, (state) => state.draftsByUserId[userId]?.[key]);
  return {
    draft,
    content: draft ?? EMPTY_DRAFT,
    updateDraft: (changes) => draftStore.getState().updateDraft(userId, key, changes),
    getDraft: () => draftStore.getState().draftsByUserId[userId]?.[key],
    clearSentDraft: (idempotencyKey) => draftStore.getState().clearSentDraft(userId, key, idempotencyKey),
  };
}
