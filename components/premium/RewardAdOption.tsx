import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useRuntime } from '@/context/RuntimeContext';
import { useUser } from '@/hooks/auth/useUser';
import { useNowSelector } from '@/hooks/common/useClock';
import { getRemainingMs } from '@/lib/premium';
import { spacing } from '@/lib/theme';
import { formatJapanTime, isSameJapanDay } from '@/lib/time';

interface RewardAdOptionProps {
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RewardAdOption({ isLoading, disabled, onPress }: RewardAdOptionProps): ReactElement {
  const { t } = useTranslation();
  const { isAvailable } = useRuntime().services.rewardAds;
  const nextRewardAt = useUser()?.nextRewardAt ?? null;
  const cooldownMessage = useNowSelector((nowMs) => {
    const waitMs = getRemainingMs(nextRewardAt, nowMs);
    if (waitMs === 0) return null;
    const isToday = isSameJapanDay(nowMs + waitMs, nowMs);
    const time = formatJapanTime(nowMs + waitMs, 'HH:mm', t);
    return t(isToday ? 'premium.ad.nextToday' : 'premium.ad.nextTomorrow', { time });
  });

  if (!isAvailable) return <Notice tone="neutral" icon="play-circle" message={t('premium.ad.unavailable')} />;
  return (
    <View style={styles.option}>
      <Button
        label={t('premium.ad.action')}
        icon="play-circle"
        variant="secondary"
        isLoading={isLoading}
        disabled={disabled || cooldownMessage !== null}
        onPress={onPress}
      />
      <Text size="caption" tone="textSecondary" align="center">
        {cooldownMessage ?? t('premium.ad.terms')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.xs },
});
