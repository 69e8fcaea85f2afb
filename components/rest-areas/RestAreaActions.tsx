import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

const DESTINATIONS = [
  { name: 'chat', icon: 'chatbubbles' },
  { name: 'calendar', icon: 'calendar' },
] as const;

/** Three buttons share the width of the narrowest phone. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface RestAreaActionsProps {
  restAreaId: string;
  onReportPress: () => void;
}

export function RestAreaActions({ restAreaId, onReportPress }: RestAreaActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Button icon="megaphone" label={t('statusReport.title')} onPress={onReportPress} style={styles.report} />
      {DESTINATIONS.map(({ name, icon }) => (
        <Touchable
          key={name}
          onPress={() => router.navigate(`/rest-areas/${restAreaId}/${name}`)}
          style={styles.destination}
        >
          <Icon name={icon} />
          <Text size="caption" weight="bold" tone="accent" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {t(`restAreas.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  report: { flex: 1, paddingHorizontal: spacing.sm },
  destination: {
    minWidth: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceTinted,
  },
}));
