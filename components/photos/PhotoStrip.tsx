import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { RestArea } from '@/api/generated';
import { SectionTitle } from '@/components/common/SectionTitle';
import { openPhotoViewer } from '@/components/posts/postNavigation';
import { useRestAreaPhotos } from '@/hooks/rest-areas/useRestArea';
import { spacing } from '@/lib/theme';

import { PhotoTile } from './PhotoTile';

interface PhotoStripProps {
  restArea: RestArea;
}

/** It scrolls from edge to edge, across the side margins of `ScrollContent`. */
export function PhotoStrip({ restArea }: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  const photos = useRestAreaPhotos(restArea);
  if (photos.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle>{t('photos.latest')}</SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {photos.map((photo) => (
          <PhotoTile
            key={photo.postId}
            photo={photo}
            onPress={() => openPhotoViewer(photo.postId, { source: 'latest', restAreaId: restArea.id })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  strip: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
