import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '@/api/generated';
import { Chip, type ChipSize } from '@/components/common/Chip';
import { ReportChip } from '@/components/status/ReportChip';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { getReportValue } from '@/lib/status';
import { radii, spacing } from '@/lib/theme';

interface PostChipsProps {
  post: Post;
  size?: ChipSize;
}

/** The status that a post reports, and its "Under review" mark. */
export function PostChips({ post, size }: PostChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportValue = getReportValue(post);
  const isUnderReview = post.state === 'underReview';
  if (reportValue === null && !isUnderReview) return null;
  return (
    <View style={styles.chips}>
      {reportValue && (
        <View style={reportValue === 'closed' && styles.outline}>
          <ReportChip value={reportValue} size={size} />
        </View>
      )}
      {isUnderReview && <Chip label={t('posts.underReview')} tone="warning" icon="hourglass-outline" size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // The Closed chip has the colour of the user's own bubble.
  outline: { borderWidth: 1, borderColor: colors.surface, borderRadius: radii.pill },
}));
