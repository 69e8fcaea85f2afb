import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useFollows } from '@/hooks/alerts/useFollows';
import { useNotificationPrefs } from '@/hooks/alerts/useNotificationPrefs';
import { useRestAreas } from '@/hooks/rest-areas/useRestAreas';
import { spacing } from '@/lib/theme';

import { AlertSettingsSkeleton } from './AlertSettingsSkeleton';
import { FollowCard } from './FollowCard';
import { PushProblemNotice } from './PushProblemNotice';
import { QuietHoursCard } from './QuietHoursCard';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const follows = useFollows();
  const prefs = useNotificationPrefs();
  const list = useRestAreas();

  function handleRetry(): void {
    follows.retryLoad();
    prefs.retryLoad();
  }

  if (list.status === 'error') return <ErrorState error={list.error} onRetryPress={list.retryLoad} />;
  if (!follows.data || !prefs.data || list.status === 'loading') {
    const error = follows.error ?? prefs.error;
    return error ? <ErrorState error={error} onRetryPress={handleRetry} /> : <AlertSettingsSkeleton />;
  }

  const { enabled } = prefs.data;
  const hasFollows = follows.data.length > 0;
  return (
    <>
      <PushProblemNotice hasFollows={hasFollows} />
      <Card style={styles.masterSwitch}>
        <SwitchRow
          label={t('alerts.enabled')}
          value={enabled}
          onValueChange={(isOn) => prefs.submitChange({ enabled: isOn })}
        />
      </Card>
      {follows.data.map((follow) => {
        const restArea = list.restAreas.find(({ id }) => id === follow.restAreaId);
        return (
          restArea && (
            <FollowCard
              key={restArea.id}
              restArea={restArea}
              follow={follow}
              disabled={!enabled}
              onChange={(toggles) => follows.submitChange({ restAreaId: restArea.id, toggles })}
            />
          )
        );
      })}
      {!hasFollows && (
        <Card style={styles.empty}>
          <EmptyState
            icon="notifications"
            title={t('alerts.empty.title')}
            message={t('alerts.empty.message')}
            action={{ label: t('alerts.empty.action'), onPress: () => router.navigate('/') }}
          />
        </Card>
      )}
      <QuietHoursCard prefs={prefs.data} onChange={prefs.submitChange} />
      <Text size="caption" tone="textSecondary" align="center">
        {t('alerts.limit')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  masterSwitch: { paddingVertical: spacing.sm },
  empty: { padding: 0 },
});
