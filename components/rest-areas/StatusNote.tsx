import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RestArea } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { openThread } from '@/components/posts/postNavigation';
import { useNowSelector } from '@/hooks/common/useClock';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useStatusNote } from '@/hooks/rest-areas/useStatusNote';
import { getReportValue } from '@/lib/status';
import { formatAuthorName } from '@/lib/text';
import { radii, spacing } from '@/lib/theme';
import { formatRelativeTime } from '@/lib/time';

interface StatusNoteProps {
  restArea: RestArea;
}

/** The reason behind the status in a driver's words, such as a queue or the police. It opens that report's thread. */
export function StatusNote({ restArea }: StatusNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const post = useStatusNote(restArea);
  const age = useNowSelector((nowMs) => (post ? formatRelativeTime(post.createdAt, nowMs, t) : null));
  const reportValue = post && getReportValue(post);
  if (!post || !reportValue) return null;
  return (
    <Touchable onPress={() => openThread(post.id)} style={styles.note}>
      <View style={styles.content}>
        <Text numberOfLines={2}>{post.text}</Text>
        <Text size="caption" tone="textSecondary" numberOfLines={1}>
          {[t(`status.report.${reportValue}`), age, formatAuthorName(post.author, t)].join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  content: { flex: 1 },
}));
