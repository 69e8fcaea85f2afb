import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { MediaImage } from '@/components/common/MediaImage';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { radii } from '@/lib/theme';

interface PostThumbnailProps {
  url: string;
  isPrivate?: boolean;
  /** Must give the size, so that the layout does not shift when the image loads. */
  style: StyleProp<ViewStyle>;
}

/** The icon beneath the image shows while it loads, and offline when it is not cached. */
export function PostThumbnail({ url, isPrivate, style }: PostThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[useStyles().frame, style]}>
      <Icon name="image-outline" size={26} color={colors.textSecondary} />
      <MediaImage url={url} isPrivate={isPrivate} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.surfaceTinted,
  },
}));
