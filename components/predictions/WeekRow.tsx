import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate, CalendarWeek } from '@/lib/calendar';

interface WeekRowProps {
  week: CalendarWeek;
  renderDay: (date: CalendarDate) => ReactNode;
}

export function WeekRow({ week, renderDay }: WeekRowProps): ReactElement {
  return (
    <View style={styles.week}>
      {week.map((date, weekday) => (
        <View key={weekday} style={styles.cell}>
          {date !== null && renderDay(date)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { minHeight: 28, flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center' },
});
