import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Author, QueuedReport } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { useRelativeTime } from '@/hooks/common/useClock';
import { formatAuthorName } from '@/lib/text';
import { spacing } from '@/lib/theme';

const AVATAR_SIZE = 34;

interface ReportRowProps {
  report: QueuedReport;
  /** True when the author edited the text between the first report and this one. */
  isTextChanged: boolean;
  isReporterRestricted: boolean;
  onRestrictPress: (reporter: Author) => void;
}

export function ReportRow({
  report,
  isTextChanged,
  isReporterRestricted,
  onRestrictPress,
}: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const { reporter, reason, note, text } = report;
  const age = useRelativeTime(report.createdAt);
  return (
    <View style={styles.report}>
      <View style={styles.heading}>
        <Avatar user={reporter} size={AVATAR_SIZE} />
        <View style={styles.labels}>
          <Text size="small" weight="bold">
            {formatAuthorName(reporter, t)}
          </Text>
          <Text size="caption" tone="textSecondary">
            {`${t(`moderation.reasons.${reason}.label`)} · ${age}`}
          </Text>
        </View>
        {isReporterRestricted && <Chip size="small" icon="lock-closed" label={t('admin.queue.restricted')} />}
        {reporter && !isReporterRestricted && (
          <Button
            label={t('admin.restrict.label')}
            accessibilityLabel={t('admin.restrict.title', { nickname: reporter.nickname })}
            variant="plain"
            size="compact"
            onPress={() => onRestrictPress(reporter)}
          />
        )}
      </View>
      {note !== '' && (
        <Text selectable style={styles.detail}>
          {note}
        </Text>
      )}
      {isTextChanged && (
        <Text size="small" tone="textSecondary" style={styles.detail}>
          {t('admin.queue.textAsReported', { text })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  detail: { marginLeft: AVATAR_SIZE + spacing.sm },
});
