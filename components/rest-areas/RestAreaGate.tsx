import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useRestAreas } from '@/hooks/rest-areas/useRestAreas';

interface RestAreaGateProps {
  screen: ComponentType<{ restArea: RestArea }>;
}

/** Renders `screen` for the route's `id`, or the loading, error or not-found state that a link can lead to. */
export function RestAreaGate({ screen: RestAreaScreen }: RestAreaGateProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useRestAreas();

  if (state.status === 'ready') {
    const restArea = state.restAreas.find((candidate) => candidate.id === id);
    if (restArea) return <RestAreaScreen key={id} restArea={restArea} />;
    return <NotFoundScreen title={t('restAreas.unlisted.title')} message={t('restAreas.unlisted.message')} />;
  }
  return (
    <Screen header={<Header title={t('common.appName')} hasBackButton />}>
      <ScrollContent>
        {state.status === 'error' ? (
          <ErrorState error={state.error} onRetryPress={state.retryLoad} />
        ) : (
          <SkeletonList />
        )}
      </ScrollContent>
    </Screen>
  );
}
