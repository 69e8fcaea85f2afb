import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportQueueItem } from '@/api/generated';
import { MediaImage } from '@/components/common/MediaImage';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ReportChip } from '@/components/status/ReportChip';
import { useRelativeTime } from '@/hooks/common/useClock';
import { useOverlay } from '@/hooks/common/useOverlay';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useRestAreaName } from '@/hooks/rest-areas/useRestArea';
import { getReportValue } from '@/lib/status';
import { formatAuthorName } from '@/lib/text';
import { radii, spacing } from '@/lib/theme';

interface ReportedContentProps {
  item: ReportQueueItem;
}

/** The post or comment as it was when it was first reported. */
export function ReportedContent({ item }: ReportedContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openOverlay } = useOverlay();
  const { author, text, photoUrl, thumbnailUrl } = item;
  const reportValue = getReportValue(item);
  const restAreaName = useRestAreaName(item.restAreaId);
  const age = useRelativeTime(item.createdAt);
  const details = [item.targetType === 'comment' && t('admin.queue.comment'), restAreaName, age].filter(Boolean);

  function openPhoto(url: string): void {
    openOverlay(
      <Sheet title={t('admin.queue.photo')}>
        <MediaImage
          url={url}
          isPrivate
          contentFit="contain"
          accessibilityLabel={t('admin.queue.photo')}
          style={styles.photo}
        />
      </Sheet>,
    );
  }

  return (
    <View style={styles.content}>
      <Text size="small" tone="textSecondary">
        <Text size="small" weight="bold">
          {formatAuthorName(author, t)}
        </Text>
        {` · ${details.join(' · ')}`}
      </Text>
      {reportValue && <ReportChip value={reportValue} />}
      {text !== '' && <Text selectable>{text}</Text>}
      {photoUrl !== null && (
        <Touchable
          aria-label={t('admin.queue.photo')}
          onPress={() => openPhoto(photoUrl)}
          style={styles.thumbnailButton}
        >
          <MediaImage url={thumbnailUrl ?? photoUrl} isPrivate style={styles.thumbnail} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.surfaceTinted },
  thumbnailButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
  thumbnail: { width: 160, height: 110, borderRadius: radii.button, backgroundColor: colors.border },
  photo: { width: '100%', aspectRatio: 1 },
}));
