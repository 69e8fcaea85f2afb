import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Author } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { spacing } from '@/lib/theme';

interface UserCardProps {
  user: Author;
  description?: string;
  action: Pick<ComponentProps<typeof Button>, 'label' | 'accessibilityLabel' | 'onPress' | 'isLoading'>;
}

/** A member in a list, with one action. */
export function UserCard({ user, description, action }: UserCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Avatar user={user} size={44} />
      <View style={styles.labels}>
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
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  labels: { flex: 1 },
  action: { minWidth: 72 },
});
