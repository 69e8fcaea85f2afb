import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { PhotoAlbum } from '@/hooks/photos/useAlbumPhotos';

export default function PhotoRoute(): ReactElement {
  const { id, ...album } = useLocalSearchParams<{ id: string } & Partial<PhotoAlbum>>();
  return (
    <>
      {/* The system's swipe back would intercept the swipe to the previous photo. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PhotoViewer key={id} initialPostId={id} album={album} />
    </>
  );
}
