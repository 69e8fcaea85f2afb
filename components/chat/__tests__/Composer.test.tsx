import { act, screen } from '@testing-library/react-native';

import { createNumberedPost } from '@/testing/chatFixtures';
import { createDeferred } from '@/testing/deferred';
import { createUser } from '@/testing/fixtures';
import { fillField, pressButton, pressButtonRepeatedly } from '@/testing/queries';
import { renderChat } from '@/testing/renderChat';
import { createTestRuntime } from '@/testing/runtime';

const user = createUser();
const successAck = { ok: true, post: createNumberedPost(1, { text: 'On my way' }) };

/** Types a message whose acknowledgement the test controls. */
async function composeMessage() {
  const runtime = createTestRuntime({ user });
  const socket = await renderChat(runtime);
  const ack = createDeferred();
  socket.sendMessage.mockReturnValueOnce(ack.promise).mockResolvedValue(successAck);
  await fillField('Message', 'On my way');
  return { ...socket, runtime, ack, getRequests: () => socket.sendMessage.mock.calls.map(([request]) => request) };
}

it('keeps the text until the acknowledgement', async () => {
  const { ack } = await composeMessage();

  await pressButton('Send');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');

  await act(async () => ack.resolve(successAck));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('sends once for three taps that arrive before a render', async () => {
  const { sendMessage } = await composeMessage();

  await pressButtonRepeatedly('Send', 3);

  expect(sendMessage).toHaveBeenCalledTimes(1);
});

it('reconnects when no acknowledgement comes', async () => {
  const { ack, runtime } = await composeMessage();
  await pressButton('Send');

  await act(async () => ack.reject(new Error('operation has timed out')));

  expect(runtime.connectionStore.getState().reconnect).toHaveBeenCalledTimes(1);
});

it('retries with the same key after an IME has reported the same text again', async () => {
  const { ack, getRequests } = await composeMessage();
  await pressButton('Send');
  await fillField('Message', 'On my way');
  await act(async () => ack.reject(new Error('operation has timed out')));

  await pressButton('Retry');

  const [request, retriedRequest] = getRequests();
  expect(retriedRequest).toEqual(request);
});

it('finishes sending when the broadcast comes without the acknowledgement', async () => {
  const { getRequests, receiveEvent } = await composeMessage();
  await pressButton('Send');

  const { idempotencyKey } = getRequests()[0];
  await receiveEvent('message:new', { ...successAck.post, userId: user.id, idempotencyKey });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Send' })).not.toBeBusy();
});

it('keeps only what was typed while the message was in flight', async () => {
  const { ack } = await composeMessage();
  await pressButton('Send');
  await fillField('Message', 'On my wayTen minutes');

  await act(async () => ack.resolve(successAck));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Ten minutes');
});

it('shows the wait of a rate limit', async () => {
  const { ack } = await composeMessage();
  await pressButton('Send');

  await act(async () => ack.resolve({ ok: false, code: 'RATE_LIMITED', message: '', retryAfterSeconds: 300 }));

  expect(screen.getByText(/^Not sent\..*Try again in 5 min/)).toBeOnTheScreen();
});

it('disables Send offline', async () => {
  await renderChat(createTestRuntime({ user, isOffline: true }));

  await fillField('Message', 'On my way');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('tells a restricted member why Send is disabled', async () => {
  await renderChat(createTestRuntime({ user: createUser({ isPermanentlyRestricted: true }) }));

  await fillField('Message', 'On my way');

  expect(screen.getByText('Your account is permanently restricted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
