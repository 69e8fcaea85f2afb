import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { MediaImage } from '@/components/common/MediaImage';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useRelativeTime } from '@/hooks/common/useClock';
import { useMediaSource } from '@/hooks/common/useMediaSource';
import type { AlbumPhoto } from '@/hooks/photos/useAlbumPhotos';
import { brandColors } from '@/lib/colors';
import { radii, spacing } from '@/lib/theme';

import { usePhotoGestures, type SwipeHandlers } from './usePhotoGestures';

interface PhotoPageProps extends SwipeHandlers {
  photo: AlbumPhoto;
  /** Such as "2 of 5"; absent for a single photo. */
  position?: string;
  onPostPress?: () => void;
}

/** One photo with its controls. Each gesture has a button. */
export function PhotoPage({ photo, position, onPostPress, ...handlers }: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const age = useRelativeTime(photo.createdAt);
  const { gesture, photoStyle, isZoomed, toggleZoom } = usePhotoGestures(handlers);
  const thumbnailSource = useMediaSource(photo.thumbnailUrl, false);
  const [hasFailed, setHasFailed] = useState(false);
  const { onPrevious, onNext, onClose } = handlers;
  const imageProps = { isPrivate: photo.isPrivate, contentFit: 'contain', style: StyleSheet.absoluteFill } as const;

  return (
    <View style={styles.page}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t('photos.photo')} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.photo, photoStyle]}>
            {hasFailed ? (
              <MediaImage key="thumbnail" url={photo.thumbnailUrl} {...imageProps} />
            ) : (
              <MediaImage
                url={photo.url}
                // expo-image writes a placeholder to disk whatever the cache policy.
                placeholder={photo.isPrivate ? undefined : thumbnailSource}
                placeholderContentFit="contain"
                allowDownscaling={false}
                onError={() => setHasFailed(true)}
                {...imageProps}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>

      <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton
          icon="close"
          size={28}
          color={brandColors.white}
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
        <Text role="heading" size="large" weight="bold" color={brandColors.white} align="center" style={styles.label}>
          {age}
        </Text>
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          color={brandColors.white}
          accessibilityLabel={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={toggleZoom}
        />
      </View>

      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        {hasFailed && (
          <Notice
            message={t('photos.loadFailed')}
            action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
          />
        )}
        <View style={styles.controls}>
          {position !== undefined && (
            <View style={styles.pill}>
              <IconButton
                icon="chevron-back"
                color={brandColors.white}
                accessibilityLabel={t('photos.previous')}
                disabled={!onPrevious}
                onPress={() => onPrevious?.()}
              />
              <Text weight="bold" color={brandColors.white}>
                {position}
              </Text>
              <IconButton
                icon="chevron-forward"
                color={brandColors.white}
                accessibilityLabel={t('photos.next')}
                disabled={!onNext}
                onPress={() => onNext?.()}
              />
            </View>
          )}
          {onPostPress && (
            <IconButton
              icon="chatbubble-outline"
              size={22}
              color={brandColors.white}
              accessibilityLabel={t('photos.viewPost')}
              onPress={onPostPress}
              style={styles.pill}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'space-between', overflow: 'hidden', backgroundColor: brandColors.night },
  photo: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, backgroundColor: brandColors.scrim },
  label: { flex: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: brandColors.navy,
  },
});
