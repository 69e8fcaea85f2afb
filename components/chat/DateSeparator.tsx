import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useNowSelector } from '@/hooks/common/useClock';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { spacing } from '@/lib/theme';
import { DAY_MS, formatJapanTime, isSameJapanDay, isSameJapanYear } from '@/lib/time';

interface DateSeparatorProps {
  createdAt: string;
}

function formatDay(createdAt: string, nowMs: number, t: TFunction): string {
  if (isSameJapanDay(createdAt, nowMs)) return t('chat.today');
  if (isSameJapanDay(createdAt, nowMs - DAY_MS)) return t('chat.yesterday');
  const isCurrentYear = isSameJapanYear(createdAt, nowMs);
  return formatJapanTime(createdAt, t(isCurrentYear ? 'chat.datePattern' : 'chat.yearDatePattern'), t);
}

export function DateSeparator({ createdAt }: DateSeparatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = useNowSelector((nowMs) => formatDay(createdAt, nowMs, t));
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <Text role="heading" size="small" tone="textSecondary">
        {label}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
