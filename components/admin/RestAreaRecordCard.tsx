import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RestAreaRecord } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

interface RestAreaRecordCardProps {
  record: RestAreaRecord;
}

export function RestAreaRecordCard({ record }: RestAreaRecordCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { id, name, nameJa, sortOrder, active } = record;
  const [primaryName, secondaryName] = i18n.language === 'ja' ? [nameJa, name] : [name, nameJa];
  return (
    <Card onPress={() => router.navigate({ pathname: '/admin/rest-areas/[id]', params: { id } })} style={styles.card}>
      <View style={styles.order}>
        <Text weight="bold" tone={active ? 'accent' : 'textSecondary'}>
          {sortOrder}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text weight="bold" tone={active ? 'text' : 'textSecondary'}>
          {primaryName}
        </Text>
        <Text size="small" tone="textSecondary">
          {secondaryName}
        </Text>
      </View>
      {!active && <Chip size="small" icon="eye-off" label={t('admin.restAreas.inactive')} />}
      <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  order: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceTinted,
  },
  labels: { flex: 1 },
}));
