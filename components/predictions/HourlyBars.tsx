import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { levelColors } from '@/lib/colors';
import { HOURS_PER_DAY, parseLevel } from '@/lib/predictions';

const AXIS_HOURS = [0, 6, 12, 18, 23];
const LABEL_WIDTH = 48;
const LABEL_HEIGHT = 20;
const MAX_LABEL_FONT_SCALE = 1.2;

/** The share of the chart's height, by level. */
const BAR_HEIGHT_RATIOS = [0.25, 0.5, 0.75, 1] as const;

interface HourlyBarsProps {
  hourly: (number | null)[];
  height: number;
  /** Null for a day other than today. */
  currentHour: number | null;
  selectedHour: number | null;
}

/** The drawing only: its parent supplies the touch handling and the accessibility label. */
export function HourlyBars({ hourly, height, currentHour, selectedHour }: HourlyBarsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderLabel(hour: number, label: string, isEmphasized: boolean): ReactElement {
    return (
      <Text
        key={hour}
        size="caption"
        weight={isEmphasized ? 'bold' : 'regular'}
        tone={isEmphasized ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[styles.label, { left: `${((hour + 0.5) / HOURS_PER_DAY) * 100}%` }]}
      >
        {label}
      </Text>
    );
  }

  function renderBar(value: number | null, hour: number): ReactElement {
    const level = parseLevel(value);
    const isSelected = hour === selectedHour;
    const isPast = currentHour !== null && hour < currentHour;
    const levelStyle = level !== null && {
      height: height * BAR_HEIGHT_RATIOS[level],
      backgroundColor: levelColors[level],
    };
    return (
      <View key={hour} style={[styles.column, isSelected && styles.selectedColumn]}>
        <View style={[styles.bar, levelStyle, isPast && !isSelected && styles.pastBar]} />
      </View>
    );
  }

  return (
    <View aria-hidden>
      <View style={styles.labelRow}>
        {currentHour !== null && renderLabel(currentHour, t('predictions.now'), true)}
      </View>
      <View style={[styles.bars, { minHeight: height }]}>{hourly.map(renderBar)}</View>
      <View style={styles.labelRow}>{AXIS_HOURS.map((hour) => renderLabel(hour, String(hour), false))}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelRow: { height: LABEL_HEIGHT, justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  bars: { flexDirection: 'row' },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: 1,
    paddingVertical: 2,
    borderRadius: 5,
  },
  selectedColumn: { zIndex: 1, backgroundColor: colors.surfaceTinted, boxShadow: `0 0 0 1.5px ${colors.text}` },
  bar: { height: 3, borderRadius: 4, backgroundColor: colors.inputBorder },
  pastBar: { opacity: 0.5 },
}));
