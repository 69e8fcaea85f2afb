import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { STATUS_APPEARANCE } from '@/components/status/statusAppearance';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { levelColors } from '@/lib/colors';
import { CONGESTION_LEVELS, type ReportValue } from '@/lib/status';
import { spacing } from '@/lib/theme';

interface ReportOptionProps {
  value: ReportValue;
  isSelected: boolean;
  onPress: () => void;
}

export function ReportOption({ value, isSelected, onPress }: ReportOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const label = t(`status.report.${value}`);
  const title = (
    <Text size="large" weight="bold" style={styles.title}>
      {label}
    </Text>
  );

  function renderContent(): ReactElement {
    if (value === 'open' || value === 'closed') {
      const color = value === 'open' ? colors.tones.success.label : colors.text;
      return (
        <View style={styles.openState}>
          <Icon name={STATUS_APPEARANCE[value].icon} size={26} color={color} />
          {title}
        </View>
      );
    }
    const level = CONGESTION_LEVELS.indexOf(value);
    return (
      <>
        <View style={styles.cars}>
          {levelColors.map((_, index) => (
            <Icon key={index} name="car" size={22} color={index <= level ? levelColors[level] : colors.border} />
          ))}
        </View>
        {title}
        <Text size="small" tone="textSecondary">
          {t(`statusReport.levelHint.${value}`)}
        </Text>
      </>
    );
  }

  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {renderContent()}
      {isSelected && (
        <View style={styles.check}>
          <Icon name="checkmark" size={14} color={colors.onAccent} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flexGrow: 1, flexBasis: '40%', gap: 0, padding: spacing.md, borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
  title: { flexShrink: 1 },
  openState: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cars: { flexDirection: 'row', gap: 2, marginBottom: spacing.xs },
  check: {
    position: 'absolute',
    top: -1,
    right: -1,
    padding: spacing.xs,
    borderTopRightRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.accent,
  },
}));
