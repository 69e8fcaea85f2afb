import { act, screen } from '@testing-library/react-native';

import { createNumberedPost, createPage } from '@/testing/chatFixtures';
import { getMinutesAgo } from '@/testing/fixtures';
import { pressButton } from '@/testing/queries';
import { createTestRuntime, renderWithRuntime, stubApi } from '@/testing/runtime';

import { PhotoViewer } from '../PhotoViewer';

function createPhotoPost(sequence: number, createdAt: string) {
  const photoUrl = `/media/${sequence}`;
  return createNumberedPost(sequence, { photoUrl, thumbnailUrl: `${photoUrl}?size=thumbnail`, createdAt });
}

const firstPost = createPhotoPost(1, getMinutesAgo(26));
const secondPost = createPhotoPost(2, getMinutesAgo(9));

async function renderViewer() {
  const runtime = createTestRuntime();
  stubApi(runtime, 'getPost', firstPost);
  runtime.postStore.getState().replaceRoom('daikoku', createPage([firstPost, secondPost]));
  renderWithRuntime(
    <PhotoViewer initialPostId={firstPost.id} album={{ source: 'chat', restAreaId: 'daikoku' }} />,
    runtime,
  );
  await screen.findByText('1 of 2');
  return runtime.postStore.getState();
}

it('pages to the next photo by its button and shows its age', async () => {
  await renderViewer();

  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: '9 min ago' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

it('stops showing a photo whose post is deleted', async () => {
  const { mergePosts } = await renderViewer();

  act(() =>
    mergePosts([{ ...firstPost, state: 'deleted', photoUrl: null, thumbnailUrl: null, updatedAt: getMinutesAgo(0) }]),
  );

  expect(await screen.findByText('This photo is no longer available')).toBeOnTheScreen();
});

it('offers Retry when a link opens it without a connection', async () => {
  renderWithRuntime(<PhotoViewer initialPostId={firstPost.id} album={{}} />, createTestRuntime());

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
