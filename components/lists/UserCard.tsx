import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Author } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { spacing } from '@/lib/theme';

/** Where the name would be narrower than this at font scale 1, the action moves beneath it. */
const MIN_LABEL_WIDTH = 100;

interface UserCardProps {
  user: Author;
  description?: string;
  action: Pick<ComponentProps<typeof Button>, 'label' | 'accessibilityLabel' | 'onPress' | 'isLoading'>;
}

/** A member in a list, with one action. */
export function UserCard({ user, description, action }: UserCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <Avatar user={user} size={44} />
      <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <Text weight="bold">{user.nickname}</Text>
        {description !== undefined && (
          <Text size="small" tone="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <Button variant="secondary" size="compact" style={styles.action} {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: spacing.md,
  },
  labels: { flexGrow: 1 },
  action: { minWidth: 72 },
});
