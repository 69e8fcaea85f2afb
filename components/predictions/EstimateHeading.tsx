import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Prediction } from '@/api/generated';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { spacing } from '@/lib/theme';

import { HourlySummaryText } from './HourlySummaryText';

interface EstimateHeadingProps {
  title: string;
  prediction: Prediction;
  hasChevron?: boolean;
}

export function EstimateHeading({ title, prediction, hasChevron = false }: EstimateHeadingProps): ReactElement {
  const { t, i18n } = useTranslation();
  const holidayName = i18n.language === 'ja' ? prediction.holidayName : prediction.holidayNameEn;
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <SectionTitle>{title}</SectionTitle>
        </View>
        <Chip size="small" label={t(prediction.peakLevel === null ? 'predictions.noData' : 'predictions.estimate')} />
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </View>
      {holidayName !== null && (
        <View style={styles.row}>
          <Icon name="flag" size={13} />
          <Text size="small" weight="semibold" tone="accent" style={styles.fill}>
            {t('predictions.holidayNote', { holidayName })}
          </Text>
        </View>
      )}
      <HourlySummaryText hourly={prediction.hourly} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
