import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/hooks/common/useTheme';

/** Replaces the content of a deleted post or comment. */
export function RemovedLabel(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.label}>
      <Icon name="trash-outline" size={15} color={colors.textSecondary} />
      <Text tone="textSecondary">{t('posts.removed')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
