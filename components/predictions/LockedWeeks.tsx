import { BlurTargetView, BlurView } from 'expo-blur';
import { router } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import type { CalendarDate, CalendarWeek } from '@/lib/calendar';
import { radii, spacing } from '@/lib/theme';

import { DayTile, WEEK_HEIGHT } from './DayTile';
import { WeekRow } from './WeekRow';

const BLUR_INTENSITY = 14;

interface LockedWeeksProps {
  weeks: CalendarWeek[];
  today: CalendarDate;
  /** The unblurred days of the first week, drawn above the blur. */
  children: ReactNode;
}

/** The days after today as blurred placeholders that hold no data, under the unlock prompt. */
export function LockedWeeks({ weeks, today, children }: LockedWeeksProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const blurTarget = useRef<View>(null);
  const tone = { background: colors.inputBorder, label: colors.text };

  function renderPlaceholder(date: CalendarDate): ReactNode {
    return date > today && <DayTile date={date} level={null} tone={tone} />;
  }

  return (
    <View style={{ minHeight: weeks.length * WEEK_HEIGHT }}>
      <View aria-hidden style={styles.placeholders}>
        <BlurTargetView ref={blurTarget} style={styles.blurTarget}>
          {weeks.map((week, index) => (
            <View key={index} style={styles.week}>
              <WeekRow week={week} renderDay={renderPlaceholder} />
            </View>
          ))}
        </BlurTargetView>
        <BlurView
          blurTarget={blurTarget}
          blurMethod="dimezisBlurView"
          intensity={BLUR_INTENSITY}
          tint={scheme}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.tint} />
      </View>
      {children}
      <View style={styles.promptArea}>
        <Card style={styles.prompt}>
          <View style={styles.promptTitle}>
            <Icon name="lock-closed" size={18} color={colors.text} />
            <Text weight="bold" style={styles.promptText}>
              {t('predictions.unlock.title')}
            </Text>
          </View>
          <Button
            size="compact"
            label={t('predictions.unlock.action')}
            onPress={() => router.navigate('/unlock?from=calendar')}
          />
        </Card>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholders: { ...StyleSheet.absoluteFillObject, borderRadius: radii.button, overflow: 'hidden' },
  blurTarget: { flex: 1, backgroundColor: colors.surface },
  // The blur's own tint would stand out from the card as a rectangle.
  tint: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.surface, opacity: 0.6 },
  week: { height: WEEK_HEIGHT },
  promptArea: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  prompt: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  promptTitle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  promptText: { flexShrink: 1 },
}));
