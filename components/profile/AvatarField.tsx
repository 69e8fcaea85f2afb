import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Author } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import type { MenuItem } from '@/components/common/MenuSheet';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { usePhotoPicker } from '@/components/photos/usePhotoPicker';
import { useRuntime } from '@/context/RuntimeContext';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

const AVATAR_SIZE = 104;
const BADGE_SIZE = 36;

interface AvatarFieldProps {
  /** The member as the form would save them, without the picked photo. */
  user: Author;
  /** A picked photo that has not been saved. The field deletes its file when it is replaced or the form closes. */
  photoUri: string | null;
  uploadProgress: number | null;
  onPhotoPicked: (uri: string) => void;
  onRemovePress: () => void;
}

export function AvatarField({
  user,
  photoUri,
  uploadProgress,
  onPhotoPicked,
  onRemovePress,
}: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { services, runInBackground } = useRuntime();
  const { openSourceMenu } = usePhotoPicker(({ uri }) => onPhotoPicked(uri));
  const hasPhoto = photoUri !== null || user.avatarUrl !== null;
  const label = t(hasPhoto ? 'profile.form.changePhoto' : 'photos.add');
  const removeItem: MenuItem = {
    icon: 'trash-outline',
    label: t('photos.remove'),
    isDestructive: true,
    onPress: onRemovePress,
  };

  useEffect(() => {
    if (photoUri === null) return;
    return () => runInBackground(services.photos.deletePhoto({ uri: photoUri }));
  }, [photoUri, services, runInBackground]);

  return (
    <Touchable
      aria-label={label}
      disabled={uploadProgress !== null}
      onPress={() => openSourceMenu(hasPhoto ? [removeItem] : [])}
      style={styles.field}
    >
      <View>
        {photoUri === null ? (
          <Avatar user={user} size={AVATAR_SIZE} />
        ) : (
          <Image
            source={{ uri: photoUri }}
            cachePolicy="none"
            accessibilityLabel={t('photos.attached')}
            style={styles.photo}
          />
        )}
        <View style={styles.badge}>
          <Icon name="camera" size={17} color={colors.onAccent} />
        </View>
      </View>
      <Text weight="bold" tone="accent">
        {label}
      </Text>
      {uploadProgress !== null && (
        <View style={styles.progress}>
          <ProgressBar progress={uploadProgress} accessibilityLabel={t('photos.uploading')} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  photo: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  progress: { width: AVATAR_SIZE },
}));
