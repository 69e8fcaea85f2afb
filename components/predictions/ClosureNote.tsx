import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClosureHistory } from '@/api/generated';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useNowSelector } from '@/hooks/common/useClock';
import { useTheme } from '@/hooks/common/useTheme';
import { formatWeekday, type CalendarDate } from '@/lib/calendar';
import { isClosureWeekdayRelevant, roundTime } from '@/lib/closureHistory';
import { spacing } from '@/lib/theme';

interface ClosureNoteProps {
  history: ClosureHistory;
  date: CalendarDate;
}

/** Renders nothing unless the weekday of `history` applies to `date`. */
export function ClosureNote({ history, date }: ClosureNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRelevant = useNowSelector((nowMs) => isClosureWeekdayRelevant(history.weekday, date, nowMs));
  if (!isRelevant) return null;
  return (
    <>
      <Divider />
      <View style={styles.note}>
        <Icon name="remove-circle" color={colors.text} />
        <Text style={styles.text}>
          <Trans
            i18nKey="predictions.closureHistory"
            values={{
              ...history,
              weekday: formatWeekday(history.weekday, 'dddd', t),
              time: roundTime(history.medianTime),
            }}
            components={{ bold: <Text weight="bold" /> }}
          />
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
