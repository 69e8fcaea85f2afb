import { createDraftStore } from '../draftStore';

const KEY = 'chat:daikoku';

function createStoreWithDraft() {
  const onPhotoReleased = jest.fn();
  const store = createDraftStore(onPhotoReleased);
  store.getState().updateDraft('user-1', KEY, { text: 'First', photo: { uri: 'file:///1.jpg' } });
  const getDraft = () => store.getState().draftsByUserId['user-1']?.[KEY];
  return { ...store.getState(), getDraft, sentKey: getDraft()?.idempotencyKey ?? '', onPhotoReleased };
}

it('replaces the idempotency key when the draft changes', () => {
  const { updateDraft, getDraft, sentKey } = createStoreWithDraft();

  updateDraft('user-1', KEY, { text: 'Second' });

  expect(getDraft()?.idempotencyKey).not.toBe(sentKey);
});

it('clears an acknowledged draft', () => {
  const { clearSentDraft, getDraft, sentKey } = createStoreWithDraft();

  clearSentDraft('user-1', KEY, sentKey);

  expect(getDraft()).toBeUndefined();
});

it('keeps a draft that changed after it was sent', () => {
  const { updateDraft, clearSentDraft, getDraft, sentKey } = createStoreWithDraft();
  updateDraft('user-1', KEY, { text: 'Second' });

  clearSentDraft('user-1', KEY, sentKey);

  expect(getDraft()?.text).toBe('Second');
});

it('releases a photo that is replaced', () => {
  const { updateDraft, onPhotoReleased } = createStoreWithDraft();

  updateDraft('user-1', KEY, { photo: { uri: 'file:///2.jpg' } });

  expect(onPhotoReleased.mock.calls).toEqual([[{ uri: 'file:///1.jpg' }]]);
});
