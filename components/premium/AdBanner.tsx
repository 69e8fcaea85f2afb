import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/context/RuntimeContext';
import { useIsPremium } from '@/hooks/premium/usePremium';
import { spacing } from '@/lib/theme';

/** Takes no space for a premium member, nor while the vendor has no ad. */
export function AdBanner(): ReactElement | null {
  const { Banner } = useRuntime().services.bannerAds;
  const [hasAd, setHasAd] = useState(false);
  if (useIsPremium()) return null;
  return (
    <View
      testID="ad-banner"
      onLayout={({ nativeEvent }) => setHasAd(nativeEvent.layout.height > 0)}
      style={[styles.banner, hasAd && styles.margins]}
    >
      <Banner />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center' },
  margins: { marginVertical: spacing.sm },
});
