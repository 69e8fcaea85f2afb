import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { CONGESTION_LEVELS, OPEN_STATES, type ReportValue } from '@/lib/status';
import { spacing } from '@/lib/theme';

import { ReportOption } from './ReportOption';

const DEFAULT_SECTIONS = [
  { title: 'congestionQuestion', values: CONGESTION_LEVELS },
  { title: 'openStateAlternative', values: OPEN_STATES },
] as const;

const CLOSED_SECTIONS = [
  { title: 'openStateQuestion', values: OPEN_STATES },
  { title: 'congestionAlternative', values: CONGESTION_LEVELS },
] as const;

interface ReportChoicesProps {
  isClosed: boolean;
  selectedValue: ReportValue | null;
  onValuePress: (value: ReportValue) => void;
}

export function ReportChoices({ isClosed, selectedValue, onValuePress }: ReportChoicesProps): ReactElement {
  const { t } = useTranslation();
  // The layout is fixed when the form opens, so that a live status change moves no option during a tap.
  const [wasClosed] = useState(isClosed);
  return (
    <View role="radiogroup" style={styles.sections}>
      {wasClosed && <Notice tone="neutral" icon="information-circle" message={t('statusReport.closureHint')} />}
      {(wasClosed ? CLOSED_SECTIONS : DEFAULT_SECTIONS).map(({ title, values }) => (
        <Fragment key={title}>
          <SectionTitle>{t(`statusReport.${title}`)}</SectionTitle>
          <View style={styles.options}>
            {values.map((value) => (
              <ReportOption
                key={value}
                value={value}
                isSelected={value === selectedValue}
                onPress={() => onValuePress(value)}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 10 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
