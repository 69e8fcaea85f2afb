import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Author, ReportQueueItem } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { RowGroup } from '@/components/common/RowGroup';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { ReportRow } from './ReportRow';

interface ReportListProps {
  item: ReportQueueItem;
  restrictedUserIds: string[];
  onRestrictPress: (reporter: Author) => void;
}

/** The reporters and their notes, collapsed until the administrator needs them. */
export function ReportList({ item, restrictedUserIds, onRestrictPress }: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const noteCount = item.reports.filter(({ note }) => note !== '').length;
  return (
    <View style={styles.list}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Text size="small" weight="bold" tone="accent" style={styles.toggleLabel}>
          {noteCount > 0 ? t('admin.queue.reportersAndNotes', { count: noteCount }) : t('admin.queue.reporters')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isExpanded && (
        <RowGroup variant="plain">
          {item.reports.map((report) => (
            <ReportRow
              key={report.id}
              report={report}
              isTextChanged={report.text !== item.text}
              isReporterRestricted={report.reporter !== null && restrictedUserIds.includes(report.reporter.id)}
              onRestrictPress={onRestrictPress}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
  toggle: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  toggleLabel: { flexShrink: 1 },
});
