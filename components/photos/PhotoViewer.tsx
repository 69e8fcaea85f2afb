import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/errors';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Skeleton } from '@/components/common/Skeleton';
import { openThread } from '@/components/posts/postNavigation';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { useAlbumPhotos, type PhotoAlbum } from '@/hooks/photos/useAlbumPhotos';
import { usePostRequest } from '@/hooks/posts/usePost';
import { radii } from '@/lib/theme';

import { PhotoPage } from './PhotoPage';

interface PhotoViewerProps {
  initialPostId: string;
  album: Partial<PhotoAlbum>;
}

export function PhotoViewer({ initialPostId, album }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  // The photo is tracked by its post, because the album can change while it is open.
  const [postId, setPostId] = useState(initialPostId);
  const { isPending, error, refetch } = usePostRequest(initialPostId);
  const photos = useAlbumPhotos(postId, album);
  const index = photos.findIndex((candidate) => candidate.postId === postId);
  const photo = photos[index];
  const previousPhoto = photos[index - 1];
  const nextPhoto = photos[index + 1];

  function renderPlaceholder(): ReactElement {
    if (isPending) return <Skeleton height={240} borderRadius={radii.card} />;
    if (error instanceof NetworkError) return <ErrorState error={error} onRetryPress={() => void refetch()} />;
    return (
      <EmptyState
        icon="image"
        title={t('photos.unavailable')}
        action={{ label: t('common.close'), onPress: navigateBack }}
      />
    );
  }

  if (!photo) {
    return (
      <Screen header={<Header title={t('photos.photo')} hasBackButton />}>
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      </Screen>
    );
  }
  return (
    <PhotoPage
      key={postId}
      photo={photo}
      position={photos.length > 1 ? t('photos.position', { number: index + 1, total: photos.length }) : undefined}
      onPrevious={previousPhoto && (() => setPostId(previousPhoto.postId))}
      onNext={nextPhoto && (() => setPostId(nextPhoto.postId))}
      onClose={navigateBack}
      onPostPress={album.source && (() => openThread(postId))}
    />
  );
}
