import { router } from 'expo-router';

import type { PhotoAlbum } from '@/hooks/photos/useAlbumPhotos';

export function openThread(postId: string): void {
  router.navigate({ pathname: '/posts/[id]', params: { id: postId } });
}

/** Without `album`, the viewer shows this post's photo alone. */
export function openPhotoViewer(postId: string, album?: PhotoAlbum): void {
  router.navigate({ pathname: '/posts/[id]/photo', params: { id: postId, ...album } });
}
