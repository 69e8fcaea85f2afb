import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useErrorMessage } from '@/hooks/common/useErrorMessage';
import type { ListQuery } from '@/hooks/common/useListQuery';
import { useTheme } from '@/hooks/common/useTheme';
import { spacing } from '@/lib/theme';

interface QueryListProps<Item> {
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ComponentProps<typeof EmptyState>;
  /** The loading state. The default suits one-line rows. */
  skeleton?: ReactElement;
}

/** A screen's list of cards, with its loading, empty and error states, pull to refresh and paging. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  skeleton = <SkeletonList />,
}: QueryListProps<Item>): ReactElement {
  const { items, error, refetch, nextPage } = query;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  const refreshControl = (
    <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.accent} />
  );

  if (items === undefined || items.length === 0) {
    const stateWithoutError = items ? <EmptyState {...emptyState} /> : skeleton;
    return (
      <ScrollContent refreshControl={refreshControl}>
        {error ? <ErrorState error={error} onRetryPress={() => void refetch()} /> : stateWithoutError}
      </ScrollContent>
    );
  }

  return (
    <>
      {error && !isOffline && (
        <Notice
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: handleRefresh }}
          style={styles.notice}
        />
      )}
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        // New items are added at the top, and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onEndReached={nextPage?.loadItems}
        ListFooterComponent={
          nextPage && (
            <Button
              label={t('common.showMore')}
              variant="plain"
              isLoading={nextPage.isLoading}
              onPress={nextPage.loadItems}
            />
          )
        }
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
