import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useMediaSource } from '@/hooks/useMediaSource';
import { TRANSITION_MS } from '@/lib/theme';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  /** A server-relative media URL. */
  url: string;
  /** Sends the session token, which a photo that is not public needs. */
  isPrivate?: boolean;
}

export function MediaImage({ url, isPrivate = false, ...props }: MediaImageProps): ReactElement {
  return (
    <Image
      source={useMediaSource(url, isPrivate)}
      recyclingKey={url}
      cachePolicy={isPrivate ? 'none' : 'memory-disk'}
      transition={TRANSITION_MS}
      accessibilityLabel=""
      {...props}
    />
  );
}
