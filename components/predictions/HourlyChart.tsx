import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Prediction } from '@/api/generated';
import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { ReportChip } from '@/components/status/ReportChip';
import { formatHourRange, formatLevel, HOURS_PER_DAY, parseLevel } from '@/lib/predictions';
import { CONGESTION_LEVELS } from '@/lib/status';
import { spacing } from '@/lib/theme';

import { HourlyBars } from './HourlyBars';

const CHART_HEIGHT = 84;

/** A drag selects hours once it has moved this far sideways; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HourlyChartProps {
  prediction: Prediction;
  /** Null for a day other than today. */
  currentHour: number | null;
}

/** A bar is too narrow to be a touch target, so the whole chart takes taps and drags, and is one adjustable control. */
export function HourlyChart({ prediction, currentHour }: HourlyChartProps): ReactElement {
  const { t } = useTranslation();
  const chartWidth = useRef(1);
  const [pickedHour, setPickedHour] = useState<number | null>(null);
  const { hourly, peakLevel } = prediction;
  const selectedHour = pickedHour ?? currentHour ?? hourly.indexOf(peakLevel);
  const level = parseLevel(hourly[selectedHour]);
  const hourLabel = formatHourRange({ startHour: selectedHour, endHour: selectedHour + 1 });

  function selectHour(hour: number): void {
    setPickedHour(Math.min(Math.max(hour, 0), HOURS_PER_DAY - 1));
  }

  function handleTouch({ x }: { x: number }): void {
    selectHour(Math.floor((x / chartWidth.current) * HOURS_PER_DAY));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectHour(selectedHour + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch).withTestId('hourly-chart-tap'),
  );

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          // iOS does not map role="slider" to the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t('predictions.chartLabel')}
          aria-valuetext={`${hourLabel}, ${formatLevel(level, t)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => {
            chartWidth.current = nativeEvent.layout.width;
          }}
        >
          <HourlyBars hourly={hourly} height={CHART_HEIGHT} currentHour={currentHour} selectedHour={selectedHour} />
        </View>
      </GestureDetector>
      <View style={styles.value}>
        <Text weight="bold">{hourLabel}</Text>
        {level === null ? <Chip label={formatLevel(level, t)} /> : <ReportChip value={CONGESTION_LEVELS[level]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
