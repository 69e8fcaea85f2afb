import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationPrefs } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { spacing } from '@/lib/theme';

import { TimeField } from './TimeField';

type QuietHours = Pick<NotificationPrefs, 'quietStart' | 'quietEnd'>;

const DEFAULT_QUIET_HOURS: QuietHours = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS: QuietHours = { quietStart: null, quietEnd: null };

interface QuietHoursCardProps {
  prefs: NotificationPrefs;
  onChange: (quietHours: QuietHours) => void;
}

export function QuietHoursCard({ prefs, onChange }: QuietHoursCardProps): ReactElement {
  const { t } = useTranslation();
  const [isPickRefused, setIsPickRefused] = useState(false);
  const { enabled, quietStart, quietEnd } = prefs;
  const hasQuietHours = quietStart !== null && quietEnd !== null;
  useAnnouncement(isPickRefused ? t('alerts.quietHours.sameTime') : undefined);

  function handleChange(quietHours: QuietHours): void {
    const isEmptyPeriod = quietHours.quietStart !== null && quietHours.quietStart === quietHours.quietEnd;
    setIsPickRefused(isEmptyPeriod);
    if (!isEmptyPeriod) onChange(quietHours);
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        label={t('alerts.quietHours.title')}
        description={t('alerts.quietHours.description')}
        value={hasQuietHours}
        disabled={!enabled}
        onValueChange={(isOn) => handleChange(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
      />
      {hasQuietHours && (
        <View style={styles.fields}>
          <TimeField
            label={t('alerts.quietHours.from')}
            pickerTitle={t('alerts.quietHours.startTitle')}
            time={quietStart}
            disabled={!enabled}
            onChange={(time) => handleChange({ quietStart: time, quietEnd })}
          />
          <TimeField
            label={t('alerts.quietHours.until')}
            pickerTitle={t('alerts.quietHours.endTitle')}
            time={quietEnd}
            disabled={!enabled}
            onChange={(time) => handleChange({ quietStart, quietEnd: time })}
          />
        </View>
      )}
      {isPickRefused && (
        <Text role="alert" size="small" weight="semibold" tone="danger">
          {t('alerts.quietHours.sameTime')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  fields: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
});
