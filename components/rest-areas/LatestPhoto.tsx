import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RestAreaPhoto } from '@/api/generated';
import { MediaImage } from '@/components/common/MediaImage';
import { Text } from '@/components/common/Text';
import { useNowSelector } from '@/hooks/common/useClock';
import { brandColors } from '@/lib/colors';
import { formatShortAge } from '@/lib/time';

interface LatestPhotoProps {
  photo: RestAreaPhoto;
}

/** Fills its parent. The age appears once the photo has loaded. */
export function LatestPhoto({ photo }: LatestPhotoProps): ReactElement {
  const { t } = useTranslation();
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

const styles = StyleSheet.create({
  age: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: brandColors.scrim },
});
