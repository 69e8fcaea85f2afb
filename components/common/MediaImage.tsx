import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';

import { useRuntime } from '@/context/RuntimeContext';
import { useMediaSource } from '@/hooks/common/useMediaSource';
import { TRANSITION_MS } from '@/lib/theme';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  /** A server-relative media URL. */
  url: string;
  /** Sends the session token, which a photo that is not public needs. */
  isPrivate?: boolean;
}

/** An image that failed to load is requested again on the next connection. */
export function MediaImage({ url, isPrivate = false, onError, ...props }: MediaImageProps): ReactElement {
  const { connectionStore } = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!hasFailed) return;
    return connectionStore.subscribe(({ status }) => {
      if (status !== 'online') return;
      setHasFailed(false);
      setRetryCount((count) => count + 1);
    });
  }, [hasFailed, connectionStore]);

  return (
    <Image
      key={retryCount}
      source={useMediaSource(url, isPrivate)}
      recyclingKey={url}
      cachePolicy={isPrivate ? 'none' : 'memory-disk'}
      transition={TRANSITION_MS}
      accessibilityLabel=""
      onError={(event) => {
        setHasFailed(true);
        onError?.(event);
      }}
      {...props}
    />
  );
}
