import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestArea, RestAreaPhoto } from '@/api/generated';
import { MediaImage } from '@/components/common/MediaImage';
import { Text } from '@/components/common/Text';
import { useNowSelector } from '@/hooks/useClock';
import { useRestAreaPhotos } from '@/hooks/useRestArea';
import { createThemedStyles } from '@/hooks/useTheme';
import { brandColors } from '@/lib/colors';
import { radii } from '@/lib/theme';
import { formatShortAge } from '@/lib/time';

export const THUMBNAIL_SIZE = 58;

interface RestAreaThumbnailProps {
  restArea: RestArea;
}

function LatestPhoto({ photo }: { photo: RestAreaPhoto }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isLoaded, setIsLoaded] = useState(false);
  const age = useNowSelector((nowMs) => formatShortAge(photo.createdAt, nowMs, t));
  return (
    <>
      <MediaImage
        testID="rest-area-thumbnail"
        url={photo.thumbnailUrl}
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
      {isLoaded && (
        <Text
          size="caption"
          weight="bold"
          color={brandColors.white}
          align="center"
          allowFontScaling={false}
          style={styles.age}
        >
          {age}
        </Text>
      )}
    </>
  );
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
  age: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: brandColors.scrim },
}));
