import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { AD_COLORS, useSystemColors } from '../components/useSystemColors';
import { useDevSettings } from '../devSettings';

import { fakeSystemSettings } from './fakeSystemSettings';

export function FakeBanner(): ReactElement | null {
  const colors = useSystemColors();
  const hasAd = useDevSettings((settings) => settings.hasAdVendor && settings.hasBannerAd);
  if (!hasAd) return null;
  return (
    <Pressable
      role="button"
      testID="banner-ad"
      onPress={fakeSystemSettings.open}
      style={({ pressed }) => [
        styles.banner,
        { backgroundColor: colors.row, borderColor: colors.border },
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.logo}>
        <Ionicons aria-hidden name="car-sport" size={20} color={AD_COLORS.foreground} />
      </View>
      <View style={styles.copy}>
        <Text numberOfLines={1} style={[styles.title, { color: colors.text }]}>
          Test ad
        </Text>
        <Text numberOfLines={1} style={[styles.hint, { color: colors.hint }]}>
          Tap for the test settings
        </Text>
      </View>
      <Text style={[styles.badge, { color: colors.hint, borderColor: colors.hint }]}>Ad</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The standard banner size of ad vendors.
  banner: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: 320,
    maxWidth: '100%',
    minHeight: 50,
    paddingHorizontal: 10,
    borderRadius: 8,
    borderWidth: StyleSheet.hairlineWidth,
  },
  pressed: { opacity: 0.7 },
  logo: { padding: 7, borderRadius: 8, backgroundColor: AD_COLORS.background },
  copy: { flex: 1 },
  title: { fontSize: 14, fontWeight: '700' },
  hint: { fontSize: 12 },
  badge: { paddingHorizontal: 5, borderRadius: 4, borderWidth: 1, fontSize: 12 },
});
