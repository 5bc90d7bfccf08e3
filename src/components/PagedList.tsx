import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../libs/hooks/useIsOffline';
import { spacing, useTheme } from '../libs/theme';
import { Button } from './Button';
import { Text } from './Text';
import { useShowToast } from './ToastProvider';

type PagedQuery = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<{ isError: boolean }>;
};

type PagedListProps<Row> = Omit<FlashListProps<Row>, 'onRefresh' | 'ListFooterComponent'> & {
  ref?: Ref<FlashListRef<Row>>;
  query: PagedQuery;
  /** Reloads the screen's other queries on pull to refresh. */
  onRefresh?: () => void;
};

/** The rows of an infinite query, with pull to refresh and the next page loading at the end. */
export function PagedList<Row>({ query, onRefresh, ...listProps }: PagedListProps<Row>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  // The query's own isRefetching would also show the spinner for background refetches.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    onRefresh?.();
    const { isError } = await query.refetch();
    setIsRefreshing(false);
    if (isError) {
      showToast({ message: t('loadError.refresh'), tone: 'danger' });
    }
  };

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // FlashList would otherwise keep a newly added first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      ListFooterComponent={<NextPageStatus query={query} />}
      refreshControl={
        <RefreshControl
          // Offline, a refetch stays paused until the connection returns.
          refreshing={isRefreshing && !isOffline}
          onRefresh={handleRefresh}
          tintColor={colors.textSecondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

function NextPageStatus({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('loading')}
        color={colors.textSecondary}
        style={styles.status}
      />
    );
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.status}>
      <Text role="alert" color="textSecondary" align="center">
        {t('loadError.nextPage')}
      </Text>
      <Button
        label={t('actions.retry')}
        variant="secondary"
        size="small"
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
