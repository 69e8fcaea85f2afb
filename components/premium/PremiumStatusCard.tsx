import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useUser } from '@/hooks/auth/useUser';
import { useNowSelector } from '@/hooks/common/useClock';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { brandColors } from '@/lib/colors';
import { getRemainingMs, REWARD_PASS_MS } from '@/lib/premium';
import { spacing } from '@/lib/theme';
import { formatDuration } from '@/lib/time';

function getPlan(isSubscriber: boolean, remainingPassMs: number): 'subscription' | 'pass' | 'free' {
  if (isSubscriber) return 'subscription';
  return remainingPassMs > 0 ? 'pass' : 'free';
}

/** The subscription, the time left on a pass, or what premium is for. */
export function PremiumStatusCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  // The app's clock can lag the server's by seconds, which would round a new pass up to "24 h 1 min".
  const remainingMs = useNowSelector((nowMs) =>
    Math.min(getRemainingMs(user?.premiumUntil ?? null, nowMs), REWARD_PASS_MS),
  );
  const plan = getPlan(user?.subscriptionActive === true, remainingMs);

  return (
    <Card style={styles.card}>
      <View style={styles.label}>
        <Icon name="star" size={18} color={brandColors.mint} />
        <Text weight="bold" color={brandColors.mint} style={styles.labelText}>
          {t(`premium.plans.${plan}.label`)}
        </Text>
      </View>
      <Text size={plan === 'pass' ? 'display' : 'title'} weight="extraBold" color={brandColors.white}>
        {t(`premium.plans.${plan}.title`, { duration: formatDuration(remainingMs, t) })}
      </Text>
      {plan === 'pass' ? (
        <ProgressBar
          progress={remainingMs / REWARD_PASS_MS}
          accessibilityLabel={t('premium.plans.pass.progress')}
          color={brandColors.mint}
          trackColor={brandColors.violet}
        />
      ) : (
        <Text size="small" color={brandColors.lavender}>
          {t(`premium.plans.${plan}.description`)}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, backgroundColor: colors.tabBar },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelText: { flex: 1 },
}));
