import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useTheme } from '@/hooks/common/useTheme';
import { useRefreshRestAreas } from '@/hooks/rest-areas/useRefreshRestAreas';
import type { RestAreaOrder } from '@/hooks/rest-areas/useRestAreaOrder';
import { useRestAreas } from '@/hooks/rest-areas/useRestAreas';
import { getDistanceKm } from '@/lib/distance';
import { spacing } from '@/lib/theme';

import { LocationNotice } from './LocationNotice';
import { RestAreaRow } from './RestAreaRow';
import { THUMBNAIL_SIZE } from './RestAreaThumbnail';

const SKELETON_ROW_COUNT = 7;

interface RestAreaListProps {
  order: RestAreaOrder;
}

export function RestAreaList({ order }: RestAreaListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const state = useRestAreas();
  const { isRefreshing, refreshRestAreas } = useRefreshRestAreas();

  if (state.status !== 'ready') {
    return (
      <ScrollContent hasBottomBar>
        {state.status === 'error' ? (
          <ErrorState error={state.error} onRetryPress={state.retryLoad} />
        ) : (
          <SkeletonList rowCount={SKELETON_ROW_COUNT} imageSize={THUMBNAIL_SIZE} />
        )}
      </ScrollContent>
    );
  }

  return (
    <FlashList
      data={order.sortRestAreas(state.restAreas)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RestAreaRow restArea={item} distanceKm={order.coordinates && getDistanceKm(order.coordinates, item)} />
      )}
      // A new sort order must show its first row, not follow the row that was on top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refreshRestAreas} tintColor={colors.accent} />
      }
      ListHeaderComponent={<LocationNotice order={order} />}
      ListEmptyComponent={
        <EmptyState
          icon="map"
          title={t('restAreas.empty.title')}
          message={t('restAreas.empty.message')}
          action={{ label: t('restAreas.empty.action'), onPress: refreshRestAreas }}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
