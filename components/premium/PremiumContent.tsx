import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useUser } from '@/hooks/auth/useUser';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useSubscriptionOffer } from '@/hooks/premium/usePremium';
import { usePremiumActions, type PremiumAction } from '@/hooks/premium/usePremiumActions';

import { BenefitsCard } from './BenefitsCard';
import { PremiumStatusCard } from './PremiumStatusCard';
import { RewardAdOption } from './RewardAdOption';
import { SubscribeOption } from './SubscribeOption';

interface PremiumContentProps {
  /** True when the screen shows a main action of its own, so that Subscribe is secondary. */
  hasMainAction?: boolean;
}

export function PremiumContent({ hasMainAction = false }: PremiumContentProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSubscriber = useUser()?.subscriptionActive === true;
  const hasStore = useSubscriptionOffer().data !== null;
  const { runningAction, hasPendingClaim, runAction } = usePremiumActions();

  function getButtonProps(action: PremiumAction): { isLoading: boolean; disabled: boolean; onPress: () => void } {
    return {
      isLoading: runningAction === action,
      disabled: isOffline || hasPendingClaim || runningAction !== null,
      onPress: () => runAction(action),
    };
  }

  return (
    <>
      <PremiumStatusCard />
      <BenefitsCard />
      {hasPendingClaim && runningAction === null && (
        <Notice
          icon="time"
          message={t('premium.outcomes.pending')}
          action={{ label: t('common.retry'), onPress: () => runAction('confirm') }}
        />
      )}
      {!isSubscriber && (
        <>
          <SubscribeOption isPrimary={!hasMainAction} {...getButtonProps('subscribe')} />
          <RewardAdOption {...getButtonProps('watchAd')} />
          {hasStore && (
            <Button label={t('premium.restore.action')} variant="plain" size="compact" {...getButtonProps('restore')} />
          )}
        </>
      )}
    </>
  );
}
