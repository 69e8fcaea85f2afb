import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/hooks/common/useTheme';
import { getDayOfMonth, type CalendarDate } from '@/lib/calendar';
import type { Tone } from '@/lib/colors';
import type { Level } from '@/lib/predictions';
import { MIN_TOUCH_SIZE, radii } from '@/lib/theme';

import { LevelDots } from './LevelDots';

const TILE_MARGIN = 2;

export const WEEK_HEIGHT = MIN_TOUCH_SIZE + 2 * TILE_MARGIN;

/** Seven columns share the width of the narrowest phone. */
export const MAX_GRID_FONT_SCALE = 1.3;

interface DayTileProps {
  date: CalendarDate;
  level: Level | null;
  tone: Tone;
  isHoliday?: boolean;
  isSelected?: boolean;
}

export function DayTile({ date, level, tone, isHoliday = false, isSelected = false }: DayTileProps): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = isSelected && { boxShadow: `0 0 0 2px ${colors.text}` };
  return (
    <View style={[styles.tile, { backgroundColor: tone.background }, selectedStyle]}>
      <Text weight="bold" color={tone.label} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {getDayOfMonth(date)}
      </Text>
      <LevelDots level={level} color={tone.label} />
      {isHoliday && (
        <View style={styles.holidayMark}>
          <Icon name="flag" size={9} color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: TILE_MARGIN,
    borderRadius: radii.button,
  },
  holidayMark: { position: 'absolute', top: 2, right: 2 },
});
