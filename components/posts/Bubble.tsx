import * as Haptics from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Author } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useUser } from '@/hooks/auth/useUser';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { brandColors } from '@/lib/colors';
import { formatAuthorName } from '@/lib/text';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

import { RemovedLabel } from './RemovedLabel';

interface BubbleProps {
  author: Author | null;
  text: string;
  isRemoved: boolean;
  /** Shown above the text. A control among them passes `onLongPress` on, so the whole bubble opens the menu. */
  renderAttachments?: (onLongPress: () => void) => ReactNode;
  /** The time and the counts, beneath the bubble. */
  meta: ReactNode;
  onMenuPress: () => void;
  testID: string;
}

/** A post or a comment: the user's own on the right in navy, anyone else's on the left with their avatar. */
export function Bubble({
  author,
  text,
  isRemoved,
  renderAttachments,
  meta,
  onMenuPress,
  testID,
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const user = useUser();
  const isOwn = user !== null && user.id === author?.id;

  function handleLongPress(): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onMenuPress();
  }

  return (
    <View testID={testID} style={styles.row}>
      {!isOwn && <Avatar user={author} />}
      <View style={[styles.column, isOwn ? styles.ownColumn : styles.otherColumn]}>
        {!isOwn && (
          <Text size="small" weight="bold" tone="textSecondary" numberOfLines={1} style={styles.nickname}>
            {formatAuthorName(author, t)}
          </Text>
        )}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={isRemoved ? undefined : handleLongPress}
          style={({ pressed }) => [
            styles.bubble,
            isOwn ? styles.ownBubble : styles.otherBubble,
            isRemoved && styles.removedBubble,
            pressed && !isRemoved && styles.pressedBubble,
          ]}
        >
          {isRemoved ? <RemovedLabel /> : renderAttachments?.(handleLongPress)}
          {text !== '' && <Text color={isOwn ? brandColors.white : undefined}>{text}</Text>}
        </Pressable>
        <View style={[styles.meta, isOwn && styles.ownMeta]}>
          {meta}
          {!isRemoved && (
            <IconButton
              icon="ellipsis-horizontal"
              size={16}
              color={colors.textSecondary}
              accessibilityLabel={t('posts.moreActions')}
              onPress={onMenuPress}
              style={styles.menuButton}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  ownColumn: { alignItems: 'flex-end', paddingLeft: 2 * spacing.xl },
  otherColumn: { alignItems: 'flex-start', paddingRight: spacing.xl },
  nickname: { maxWidth: '100%', marginBottom: 2 },
  bubble: {
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  ownBubble: { borderBottomRightRadius: 0, backgroundColor: colors.ownBubble },
  otherBubble: { borderBottomLeftRadius: 0, backgroundColor: colors.surface },
  removedBubble: { backgroundColor: colors.surfaceTinted, boxShadow: 'none' },
  pressedBubble: { opacity: 0.8 },
  // The buttons keep their full touch height by overlapping the bubble's padding.
  meta: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
  },
  ownMeta: { justifyContent: 'flex-end' },
  menuButton: { marginRight: -spacing.md },
}));
