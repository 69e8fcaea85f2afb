import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Status, StatusReport } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { IconLine } from '@/components/common/IconLine';
import { RestrictionNotice } from '@/components/common/RestrictionNotice';
import { Text } from '@/components/common/Text';
import { useIsRestricted } from '@/hooks/auth/useOwnRestriction';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useStatusConfirmation } from '@/hooks/rest-areas/useStatusConfirmation';
import { spacing } from '@/lib/theme';

interface StatusConfirmationProps {
  restAreaId: string;
  status: Exclude<Status, 'unknown'>;
  supportingReport: StatusReport;
  onChangedPress: () => void;
}

export function StatusConfirmation({
  restAreaId,
  status,
  supportingReport,
  onChangedPress,
}: StatusConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isRestricted = useIsRestricted();
  const { remainingCooldown, isConfirming, confirmStatus } = useStatusConfirmation(restAreaId, supportingReport);

  if (isRestricted) return <RestrictionNotice />;
  if (remainingCooldown !== null) {
    return <IconLine icon="heart">{t('restAreas.confirm.cooldown', { wait: remainingCooldown })}</IconLine>;
  }
  return (
    <View style={styles.row}>
      <Text weight="semibold">{t(`restAreas.confirm.question.${status}`)}</Text>
      <View style={styles.answers}>
        <Button
          variant="secondary"
          size="compact"
          label={t(`restAreas.confirm.yes.${status}`)}
          isLoading={isConfirming}
          disabled={isOffline}
          onPress={confirmStatus}
          style={styles.answer}
        />
        <Button
          variant="secondary"
          size="compact"
          label={t('restAreas.confirm.changed')}
          onPress={onChangedPress}
          style={styles.answer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, columnGap: spacing.md },
  answers: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1, flexShrink: 1 },
});
