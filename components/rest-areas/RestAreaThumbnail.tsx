import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RestArea } from '@/api/generated';
import { Text } from '@/components/common/Text';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useRestAreaPhotos } from '@/hooks/rest-areas/useRestArea';
import { radii } from '@/lib/theme';

import { LatestPhoto } from './LatestPhoto';

export const THUMBNAIL_SIZE = 58;

interface RestAreaThumbnailProps {
  restArea: RestArea;
}

/** The latest photo with its age, over the parking sign that shows when there is none. */
export function RestAreaThumbnail({ restArea }: RestAreaThumbnailProps): ReactElement {
  const styles = useStyles();
  const [photo] = useRestAreaPhotos(restArea);
  return (
    <View aria-hidden style={styles.frame}>
      <Text size="title" weight="extraBold" tone="accent" allowFontScaling={false}>
        P
      </Text>
      {photo && <LatestPhoto key={photo.postId} photo={photo} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.surfaceTinted,
  },
}));
