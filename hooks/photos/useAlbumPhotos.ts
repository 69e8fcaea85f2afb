import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Post, RestAreaPhoto } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useIsPostShown } from '@/hooks/posts/usePost';
import { useRestArea } from '@/hooks/rest-areas/useRestArea';
import { isPostFiltered } from '@/stores/filterStore';
import { getPosts } from '@/stores/postStore';

/** The photos that the viewer pages through: a rest area's latest ones, or those in its chat. */
export interface PhotoAlbum {
  source: 'latest' | 'chat';
  restAreaId: string;
}

export interface AlbumPhoto extends Omit<RestAreaPhoto, 'userId'> {
  isPrivate?: boolean;
}

function getPostPhotos({ id, photoUrl, thumbnailUrl, createdAt, state }: Post): AlbumPhoto[] {
  if (photoUrl === null || thumbnailUrl === null) return [];
  return [{ postId: id, url: photoUrl, thumbnailUrl, createdAt, isPrivate: state === 'underReview' }];
}

/** Without an album, the photo of `postId` alone. A photo leaves the result when its post is no longer shown. */
export function useAlbumPhotos(postId: string, { source, restAreaId = '' }: Partial<PhotoAlbum>): AlbumPhoto[] {
  const { postStore, filterStore } = useRuntime();
  const filters = useStore(filterStore);
  const isPostShown = useIsPostShown();
  const latestPhotos = useRestArea(restAreaId)?.photos;
  const posts = useStore(
    postStore,
    useShallow((state) =>
      getPosts(state, source === 'chat' ? (state.rooms[restAreaId]?.postIds ?? []) : [postId]).filter(
        (post) => post.photoUrl !== null && isPostShown(post),
      ),
    ),
  );
  return source === 'latest'
    ? (latestPhotos ?? []).filter((photo) => !isPostFiltered(filters, photo.postId, photo.userId))
    : posts.flatMap(getPostPhotos);
}
