import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { createUser } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/queries';
import { renderRoute } from '@/testing/router';
import { createTestRuntime, stubApi } from '@/testing/runtime';

import { EditProfileScreen } from '../EditProfileScreen';

const PHOTO = { uri: 'file:///avatar.jpg' };

function renderForm(user = createUser()) {
  const photos = { ...createFakeServices().photos, pickPhoto: async () => ({ type: 'picked', photo: PHOTO }) as const };
  const runtime = createTestRuntime({ user, services: { photos } });
  renderRoute('/profile/edit', { 'profile/edit': EditProfileScreen }, runtime);
  return runtime;
}

async function pickPhoto() {
  await pressButton('Add a photo');
  await pressButton('Library');
  await screen.findByRole('button', { name: 'Change photo' });
}

it('stores the saved nickname and goes back without a confirmation', async () => {
  const runtime = renderForm();
  stubApi(runtime, 'updateMe', createUser({ nickname: 'みお' }));

  await fillField('Nickname', 'みお');
  await pressButton('Save');

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(runtime.sessionStore.getState().user?.nickname).toBe('みお');
});

it.each([
  ['M', 'Use at least 2 characters.'],
  ['👨‍👩‍👧', 'Use at least 2 characters.'],
  ['\u3000\u3000', 'Use at least 2 characters.'],
  ['a'.repeat(21), 'That’s too long. The limit is 20 characters.'],
])('refuses the nickname %j', async (nickname, expectedMessage) => {
  const runtime = renderForm();

  await fillField('Nickname', nickname);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(runtime.api.updateMe).not.toHaveBeenCalled();
});

it('leaves an unchanged avatar out of the update', async () => {
  const runtime = renderForm(createUser({ avatarUrl: '/media/old' }));
  const updateMe = stubApi(runtime, 'updateMe', createUser());

  await pressButton('Save');

  await waitFor(() => expect(updateMe).toHaveBeenCalledWith({ body: { nickname: 'Mio' } }));
});

it('uploads a picked photo as the avatar', async () => {
  const runtime = renderForm();
  stubApi(runtime, 'uploadMedia', { url: '/media/new' });
  const updateMe = stubApi(runtime, 'updateMe', createUser());

  await pickPhoto();
  await pressButton('Save');

  await waitFor(() => expect(updateMe).toHaveBeenCalledWith({ body: { nickname: 'Mio', avatarUrl: '/media/new' } }));
});

it('removes the avatar', async () => {
  const runtime = renderForm(createUser({ avatarUrl: '/media/old' }));
  const updateMe = stubApi(runtime, 'updateMe', createUser());

  await pressButton('Change photo');
  await pressButton('Remove photo');
  await pressButton('Save');

  await waitFor(() => expect(updateMe).toHaveBeenCalledWith({ body: { nickname: 'Mio', avatarUrl: null } }));
});

it('keeps the typed nickname when the save fails', async () => {
  renderForm();

  await fillField('Nickname', 'Night owl');
  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach Aiteru/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Night owl');
});

it('keeps the typed nickname when the member cancels leaving', async () => {
  renderForm();

  await fillField('Nickname', 'Night owl');
  await pressButton('Back');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Night owl');
});

it('deletes the file of a picked photo when the member discards the form', async () => {
  const runtime = renderForm();

  await pickPhoto();
  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(runtime.services.photos.deletePhoto).toHaveBeenCalledWith(PHOTO));
});
