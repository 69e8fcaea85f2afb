import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { REPORT_VALUES } from '@/lib/status';
import type { LocalPhoto } from '@/services/types';

import { createPersistOptions, type PersistedStore } from './persistence';

const draftSchema = v.object({
  text: v.string(),
  photo: v.nullable(v.object({ uri: v.string() })),
  /** The choice in a status report. */
  reportValue: v.nullable(v.picklist(REPORT_VALUES)),
  /** Replaced on every change, so that only an unchanged draft counts as a retry. */
  idempotencyKey: v.string(),
  updatedAtMs: v.number(),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftContent = Pick<Draft, 'text' | 'photo' | 'reportValue'>;

/** The form and its target: a rest area id, or a post id for a comment or an edit. */
export type DraftKey = `${'status' | 'chat' | 'comment' | 'edit'}:${string}`;

export const EMPTY_DRAFT: DraftContent = { text: '', photo: null, reportValue: null };

export interface DraftState {
  draftsByUserId: Record<string, Record<string, Draft>>;
  updateDraft(userId: string, key: DraftKey, changes: Partial<DraftContent>): void;
  /** Clears the draft unless it has changed since it was sent with `idempotencyKey`. */
  clearSentDraft(userId: string, key: DraftKey, idempotencyKey: string): void;
  clearUserDrafts(userId: string): void;
}

export type DraftStore = PersistedStore<DraftState>;

/** `onPhotoReleased` receives each local photo that no draft refers to any more. */
export function createDraftStore(onPhotoReleased: (photo: LocalPhoto) => void): DraftStore {
  return createStore<DraftState>()(
    persist(
      (set, get): DraftState => {
        function getUserDrafts(userId: string): Record<string, Draft> {
          return get().draftsByUserId[userId] ?? {};
        }

        function setUserDrafts(userId: string, drafts: Record<string, Draft>): void {
          const previousDrafts = Object.entries(getUserDrafts(userId));
          const { [userId]: _replacedDrafts, ...otherUsersDrafts } = get().draftsByUserId;
          const hasDrafts = Object.keys(drafts).length > 0;
          set({ draftsByUserId: hasDrafts ? { ...otherUsersDrafts, [userId]: drafts } : otherUsersDrafts });
          for (const [key, { photo }] of previousDrafts) {
            if (photo && photo.uri !== drafts[key]?.photo?.uri) onPhotoReleased(photo);
          }
        }

        return {
          draftsByUserId: {},

          updateDraft(userId, key, changes) {
            const drafts = getUserDrafts(userId);
            const content = { ...EMPTY_DRAFT, ...drafts[key], ...changes };
            const draft = { ...content, idempotencyKey: randomUUID(), updatedAtMs: Date.now() };
            setUserDrafts(userId, { ...drafts, [key]: draft });
          },

          clearSentDraft(userId, key, idempotencyKey) {
            const { [key]: draft, ...otherDrafts } = getUserDrafts(userId);
            if (draft?.idempotencyKey === idempotencyKey) setUserDrafts(userId, otherDrafts);
          },

          clearUserDrafts: (userId) => setUserDrafts(userId, {}),
        };
      },
      createPersistOptions({
        name: 'drafts',
        // Drafts are the user's own data, not a cache: a new version needs a migration from this one.
        version: 1,
        schema: v.object({ draftsByUserId: v.record(v.string(), v.record(v.string(), draftSchema)) }),
        select: ({ draftsByUserId }: DraftState) => ({ draftsByUserId }),
      }),
    ),
  );
}
