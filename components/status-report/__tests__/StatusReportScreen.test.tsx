import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RequestError } from '@/api/errors';
import type { Runtime } from '@/context/createRuntime';
import { createPost, createRestArea, createUser } from '@/testing/fixtures';
import { createTestRuntime, renderWithRuntime, stubApi, stubApiError } from '@/testing/runtime';

import { StatusReportScreen } from '../StatusReportScreen';

const user = createUser();

function renderForm(runtime: Runtime, restArea = createRestArea()) {
  return renderWithRuntime(<StatusReportScreen restArea={restArea} />, runtime);
}

function submitFullReport(note = '') {
  fireEvent.press(screen.getByRole('radio', { name: 'Full' }));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
  fireEvent.press(screen.getByRole('button', { name: 'Post report' }));
}

afterEach(() => jest.restoreAllMocks());

it('posts the chosen level with the note', async () => {
  const runtime = createTestRuntime({ user });
  const createPostStub = stubApi(runtime, 'createPost', createPost());
  renderForm(runtime);

  submitFullReport('Queue to the loop');

  await screen.findByText('Thanks! Your report is live.');
  expect(createPostStub.mock.calls[0][0].body).toMatchObject({
    congestion: 'full',
    openState: null,
    text: 'Queue to the loop',
  });
});

it('asks for a status when none is chosen', () => {
  renderForm(createTestRuntime({ user }));

  fireEvent.press(screen.getByRole('button', { name: 'Post report' }));

  expect(screen.getByText('Choose a status first.')).toBeOnTheScreen();
});

it('names the limit while the note is over 200 characters', () => {
  renderForm(createTestRuntime({ user }));

  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'a'.repeat(201));

  expect(screen.getByText('That’s too long. The limit is 200 characters.')).toBeOnTheScreen();
});

it('does not post a note over 200 characters', async () => {
  const runtime = createTestRuntime({ user });
  renderForm(runtime);

  await act(async () => submitFullReport('a'.repeat(201)));

  expect(runtime.api.createPost).not.toHaveBeenCalled();
});

it('keeps the note after a refusal', async () => {
  const runtime = createTestRuntime({ user });
  stubApiError(runtime, 'createPost', new RequestError({ code: 'RATE_LIMITED', message: '', retryAfterSeconds: 290 }));
  renderForm(runtime);

  submitFullReport('Queue to the loop');

  await screen.findByText('You can report here again in 5 min');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Queue to the loop');
});

it('retries an unanswered request with the same idempotency key', async () => {
  const runtime = createTestRuntime({ user });
  const createPostStub = jest.mocked(runtime.api.createPost);
  renderForm(runtime);
  submitFullReport();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(createPostStub).toHaveBeenCalledTimes(2));
  const [firstKey, secondKey] = createPostStub.mock.calls.map(([{ body }]) => body.idempotencyKey);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

it('drops the choice of a draft older than 10 minutes', () => {
  const runtime = createTestRuntime({ user });
  runtime.draftStore.getState().updateDraft(user.id, 'status:daikoku', { reportValue: 'full' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * 60_000);

  renderForm(runtime);

  expect(screen.getByRole('radio', { name: 'Full' })).not.toBeChecked();
});

it('lists Open and Closed first while the rest area is closed', () => {
  renderForm(createTestRuntime({ user }), createRestArea({ status: 'closed' }));

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Open');
});

it.each([
  ['offline', { user, isOffline: true }],
  ['restricted', { user: createUser({ isPermanentlyRestricted: true }) }],
])('disables posting while %s', (_description, options) => {
  renderForm(createTestRuntime(options));

  expect(screen.getByRole('button', { name: 'Post report' })).toBeDisabled();
});

it('gives the remaining wait as soon as it opens', () => {
  const runtime = createTestRuntime({ user });
  runtime.reportCooldownStore.getState().setCooldown('daikoku', runtime.clockStore.getState().nowMs + 240_000);

  renderForm(runtime);

  expect(screen.getByText('You can report here again in 4 min')).toBeOnTheScreen();
});

it('uploads the photo again when the upload of an earlier attempt has expired', async () => {
  const runtime = createTestRuntime({ user });
  runtime.draftStore.getState().updateDraft(user.id, 'status:daikoku', { photo: { uri: 'file:///photo.jpg' } });
  stubApi(runtime, 'uploadMedia', { url: '/media/new' }).mockResolvedValueOnce({ data: { url: '/media/expired' } });
  renderForm(runtime);
  submitFullReport();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  const createPostStub = stubApi(runtime, 'createPost', createPost()).mockRejectedValueOnce(
    new RequestError({ code: 'INVALID_PHOTO', message: '' }),
  );

  fireEvent.press(retryButton);

  await screen.findByText('Thanks! Your report is live.');
  expect(createPostStub.mock.calls.map(([{ body }]) => body.photoUrl)).toEqual(['/media/expired', '/media/new']);
});
