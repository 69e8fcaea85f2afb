import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { useRuntime } from '@/context/RuntimeContext';
import { brandColors } from '@/lib/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';
import type { LocalPhoto } from '@/services/types';

interface DraftPhotoProps {
  photo: LocalPhoto;
  uploadProgress: number | null;
  onRemovePress: () => void;
}

/** The photo attached to a draft, with its Remove button or its upload progress. */
export function DraftPhoto({ photo, uploadProgress, onRemovePress }: DraftPhotoProps): ReactElement {
  const { t } = useTranslation();
  const uri = useRuntime().services.photos.getPreviewUri(photo);
  return (
    <View style={styles.frame}>
      <Image
        source={{ uri }}
        cachePolicy="none"
        accessibilityLabel={t('photos.attached')}
        style={StyleSheet.absoluteFill}
      />
      {uploadProgress === null ? (
        <Touchable aria-label={t('photos.remove')} onPress={onRemovePress} style={styles.removeTarget}>
          <View style={styles.removeBadge}>
            <Icon name="close" size={16} color={brandColors.white} />
          </View>
        </Touchable>
      ) : (
        <View style={styles.progress}>
          <ProgressBar
            progress={uploadProgress}
            accessibilityLabel={t('photos.uploading')}
            color={brandColors.mint}
            trackColor={brandColors.navyTinted}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 72, height: 72, alignItems: 'flex-end', borderRadius: radii.button, overflow: 'hidden' },
  removeTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'flex-end', padding: spacing.xs },
  removeBadge: { padding: 3, borderRadius: radii.pill, backgroundColor: brandColors.scrim },
  progress: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: brandColors.scrim,
  },
});
