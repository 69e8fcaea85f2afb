import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Level } from '@/lib/predictions';
import { radii } from '@/lib/theme';

interface LevelDotsProps {
  level: Level | null;
  color: string;
}

/** One dot for Empty up to four for Full, and a dash for no data, so that a level is readable without its colour. */
export function LevelDots({ level, color }: LevelDotsProps): ReactElement {
  return (
    <View style={styles.dots}>
      {Array.from({ length: (level ?? 0) + 1 }, (_, index) => (
        <View key={index} style={[level === null ? styles.dash : styles.dot, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: 4, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
  dash: { width: 10, height: 1.5 },
});
