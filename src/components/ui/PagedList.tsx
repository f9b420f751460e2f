import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '@/api/usePagedQuery';
import { createStylesHook, radii, spacing, useColors } from '@/theme';

import { OfflineBanner } from './Banner';
import { Button } from './Button';
import { Column } from './Layout';
import { Divider } from './List';
import { QueryFallback } from './QueryBoundary';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: PagedQuery<unknown>;
  /** `query.data`, or a list derived from it. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins the items into one card, like `ListGroup`. `cards` spaces them apart. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  offlineMessage?: string;
  /** Replaces the refetch that a pull starts. */
  onRefresh?: () => Promise<unknown>;
}

/** A recycling list with every state, pull to refresh and paging. Put it in a `Screen` with `scrolls={false}`. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, items, renderItem, layout = 'rows', header, empty, skeleton, offlineMessage } = props;
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(props.onRefresh ?? query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchingNextPage)
      return <ActivityIndicator aria-label="Loading more" color={colors.accent} />;
    return query.isFetchNextPageError ? (
      <Button variant="link" label="More didn’t load. Retry" onPress={loadNextPage} />
    ) : null;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          <View style={styles.cardItem}>{renderItem(item)}</View>
        ) : (
          <View
            style={[
              styles.rowItem,
              index === 0 && styles.firstRow,
              index + 1 === items?.length && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            {renderItem(item)}
          </View>
        )
      }
      ListHeaderComponent={
        <Column style={styles.header}>
          <OfflineBanner message={offlineMessage} />
          {header}
          <View />
        </Column>
      }
      ListEmptyComponent={<>{items ? empty : <QueryFallback query={query} skeleton={skeleton} />}</>}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      // New items arrive at the top, and should push the rest down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingTop: spacing.xs },
  cardItem: { paddingBottom: spacing.md },
  rowItem: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
