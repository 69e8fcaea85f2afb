import { screen, waitFor } from '@testing-library/react-native';

import { RequestError } from '@/api/errors';
import ContentReportRoute from '@/app/posts/[id]/report';
import { createUser } from '@/testing/fixtures';
import { fillField, pressButton, pressButtonRepeatedly, pressRadio } from '@/testing/queries';
import { renderRoute } from '@/testing/router';
import { createTestRuntime, stubApi, stubApiError } from '@/testing/runtime';

function renderForm({ query = '', user = createUser(), isOffline = false } = {}) {
  const runtime = createTestRuntime({ user, isOffline });
  renderRoute(`/posts/post-1/report${query}`, { 'posts/[id]/report': ContentReportRoute }, runtime);
  return runtime;
}

async function sendReport(note = '') {
  await pressRadio(/Spam/);
  await fillField('Note (optional)', note);
  await pressButton('Send report');
}

it('sends the reason and the note, then goes back', async () => {
  const reportPost = stubApi(renderForm(), 'reportPost', undefined);

  await sendReport('Third time today');

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(reportPost).toHaveBeenCalledWith({
    path: { id: 'post-1' },
    body: { reason: 'spam', note: 'Third time today' },
  });
});

it('sends one report on a double tap', async () => {
  const reportPost = stubApi(renderForm(), 'reportPost', undefined);
  await pressRadio(/Spam/);

  await pressButtonRepeatedly('Send report', 2);

  await screen.findByText(/Report sent/);
  expect(reportPost).toHaveBeenCalledTimes(1);
});

it('hides a reported post for the reporter', async () => {
  const runtime = renderForm();
  stubApi(runtime, 'reportPost', undefined);

  await sendReport();

  await screen.findByText(/Report sent/);
  expect(runtime.filterStore.getState().hiddenPostIds).toEqual(['post-1']);
});

it('hides a reported comment and not its post', async () => {
  const runtime = renderForm({ query: '?commentId=comment-1' });
  stubApi(runtime, 'reportComment', undefined);

  await sendReport();

  await screen.findByText(/Report sent/);
  expect(runtime.filterStore.getState()).toMatchObject({ hiddenPostIds: [], hiddenCommentIds: ['comment-1'] });
});

it('refuses a note of 201 characters', async () => {
  const runtime = renderForm();

  await sendReport('あ'.repeat(201));

  expect(await screen.findByText(/The limit is 200 characters/)).toBeOnTheScreen();
  expect(runtime.api.reportPost).not.toHaveBeenCalled();
});

it('shows a refusal and hides nothing', async () => {
  const runtime = renderForm();
  stubApiError(runtime, 'reportPost', new RequestError({ code: 'ALREADY_REPORTED', message: 'duplicate report' }));

  await sendReport();

  expect(await screen.findByText('You’ve already reported this.')).toBeOnTheScreen();
  expect(runtime.filterStore.getState().hiddenPostIds).toEqual([]);
});

it('disables Send until a reason is chosen', () => {
  renderForm();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it.each([
  ['offline', { isOffline: true }],
  ['restricted', { user: createUser({ isPermanentlyRestricted: true }) }],
])('disables Send while the member is %s', async (_state, options) => {
  renderForm(options);

  await pressRadio(/Spam/);

  await screen.findByRole('radio', { checked: true });
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});
