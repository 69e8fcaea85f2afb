import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

const BENEFITS = [
  { name: 'calendar', icon: 'calendar' },
  { name: 'alerts', icon: 'notifications' },
  { name: 'noAds', icon: 'eye-off' },
] as const;

export function BenefitsCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.benefit}>
          <View style={styles.icon}>
            <Icon name={icon} size={22} />
          </View>
          <View style={styles.labels}>
            <Text weight="bold">{t(`premium.benefits.${name}.title`)}</Text>
            <Text size="small" tone="textSecondary">
              {t(`premium.benefits.${name}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: 11, borderRadius: radii.card, backgroundColor: colors.surfaceTinted },
  labels: { flex: 1 },
}));
