import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated';
import { Chip, type ChipSize } from '@/components/common/Chip';
import { ReportChip } from '@/components/status/ReportChip';
import { getReportValue } from '@/lib/status';
import { spacing } from '@/lib/theme';

interface PostChipsProps {
  post: Post;
  size?: ChipSize;
}

/** The status that a post reports, and its "Under review" mark. */
export function PostChips({ post, size }: PostChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const reportValue = getReportValue(post);
  const isUnderReview = post.state === 'underReview';
  if (reportValue === null && !isUnderReview) return null;
  return (
    <View style={styles.chips}>
      {reportValue && <ReportChip value={reportValue} size={size} />}
      {isUnderReview && <Chip label={t('posts.underReview')} tone="warning" icon="hourglass-outline" size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
