import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useSubscriptionOffer } from '@/hooks/premium/usePremium';
import { radii, spacing } from '@/lib/theme';

interface SubscribeOptionProps {
  isPrimary: boolean;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function SubscribeOption({ isPrimary, ...buttonProps }: SubscribeOptionProps): ReactElement {
  const { t } = useTranslation();
  const { data: offer, isError, refetch } = useSubscriptionOffer();

  if (offer === null) return <Notice tone="neutral" icon="storefront" message={t('premium.purchase.unavailable')} />;
  if (offer === undefined) {
    if (!isError) return <Skeleton height={52} borderRadius={radii.button} />;
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <Notice icon="storefront" message={t('premium.purchase.offerFailed')} action={action} />;
  }
  return (
    <View style={styles.option}>
      <Button
        label={t('premium.purchase.action', { price: offer.formattedPrice })}
        variant={isPrimary ? 'primary' : 'secondary'}
        {...buttonProps}
      />
      <Text size="caption" tone="textSecondary" align="center">
        {t('premium.purchase.terms')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.xs },
});
