import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestAreaPhoto } from '@/api/generated';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PostThumbnail } from '@/components/posts/PostThumbnail';
import { useRelativeTime } from '@/hooks/common/useClock';
import { brandColors } from '@/lib/colors';
import { radii, spacing } from '@/lib/theme';

interface PhotoTileProps {
  photo: RestAreaPhoto;
  onPress: () => void;
}

export function PhotoTile({ photo, onPress }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const age = useRelativeTime(photo.createdAt);
  return (
    <Touchable aria-label={t('photos.open', { age })} onPress={onPress} style={styles.tile}>
      <PostThumbnail url={photo.thumbnailUrl} style={StyleSheet.absoluteFill} />
      <View style={styles.age}>
        <Text size="caption" weight="bold" color={brandColors.white}>
          {age}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: 148, height: 108, alignItems: 'flex-start', justifyContent: 'flex-end', padding: 6 },
  age: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.button,
    backgroundColor: brandColors.scrim,
  },
});
