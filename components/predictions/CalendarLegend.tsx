import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/hooks/common/useTheme';
import { formatLevel, LEVELS } from '@/lib/predictions';
import { radii, spacing } from '@/lib/theme';

import { LevelDots } from './LevelDots';

/** Each day's accessibility label says the same in words. */
export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  const { levelTones } = useTheme().colors;
  return (
    <View aria-hidden style={styles.legend}>
      {LEVELS.map((level) => (
        <View key={level} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: levelTones[level].background }]}>
            <LevelDots level={level} color={levelTones[level].label} />
          </View>
          <Text size="caption" tone="textSecondary">
            {formatLevel(level, t)}
          </Text>
        </View>
      ))}
      <View style={styles.entry}>
        <View style={styles.swatch}>
          <Icon name="flag" size={12} />
        </View>
        <Text size="caption" tone="textSecondary">
          {t('predictions.holiday')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: spacing.xs },
  entry: { alignItems: 'center', gap: 2 },
  swatch: { width: 34, height: 14, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
