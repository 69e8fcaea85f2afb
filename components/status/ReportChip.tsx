import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, type ChipSize } from '@/components/common/Chip';
import type { ReportValue } from '@/lib/status';

import { STATUS_APPEARANCE } from './statusAppearance';

interface ReportChipProps {
  value: ReportValue;
  size?: ChipSize;
}

/** What one status post reported. */
export function ReportChip({ value, size }: ReportChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Chip label={t(`status.report.${value}`)} size={size} {...STATUS_APPEARANCE[value]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
