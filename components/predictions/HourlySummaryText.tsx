import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { formatHourRange, formatLevel, summarizeHours, type HourlySummary, type HourRange } from '@/lib/predictions';
import { spacing } from '@/lib/theme';

interface HourlySummaryTextProps {
  hourly: (number | null)[];
}

function formatRanges(ranges: HourRange[], t: TFunction): string {
  return ranges.map(formatHourRange).join(t('predictions.summary.separator'));
}

function formatSummary(summary: HourlySummary, t: TFunction): string[] {
  switch (summary.type) {
    case 'noData':
      return [t('predictions.summary.noData')];
    case 'constant': {
      const level = formatLevel(summary.level, t);
      return [t(summary.hasEveryHour ? 'predictions.summary.allDay' : 'predictions.summary.someHours', { level })];
    }
    case 'varying':
      return [
        t('predictions.summary.busiest', { hours: formatRanges(summary.busiest, t) }),
        t('predictions.summary.quietest', { hours: formatRanges(summary.quietest, t) }),
      ];
  }
}

/** The busiest and the quietest hours in words. */
export function HourlySummaryText({ hourly }: HourlySummaryTextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      {formatSummary(summarizeHours(hourly), t).map((phrase) => (
        <Text key={phrase} size="small" tone="textSecondary" style={styles.phrase}>
          {phrase}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  phrase: { flexShrink: 1 },
});
