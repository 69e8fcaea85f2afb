import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Author } from '@/api/generated';
import { Text } from '@/components/common/Text';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { formatAuthorName } from '@/lib/text';
import { radii, spacing } from '@/lib/theme';

interface MenuPreviewProps {
  author: Author | null;
  text: string;
}

/** Quotes the post or comment that a menu acts on. */
export function MenuPreview({ author, text }: MenuPreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().preview}>
      <Text size="small" weight="bold" tone="textSecondary" numberOfLines={1}>
        {formatAuthorName(author, t)}
      </Text>
      {text !== '' && <Text numberOfLines={3}>{text}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { gap: 2, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surfaceTinted },
}));
