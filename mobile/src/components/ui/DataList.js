import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Button from './Button';
import EmptyState from './EmptyState';
import ListCell from './ListCell';
import LoadError from './LoadError';
import LoadingState from './LoadingState';
import Stack from './Stack';

// FlashList otherwise anchors the first row, which hides a row that arrives live above it.
const UNANCHORED = { disabled: true };

/** FlashList's default. It applies after the first frame, which renders only the visible rows. */
const DRAW_DISTANCE = 250;

/** In list heights. It applies once the user scrolls past the first page, so opening reads one. */
const PREFETCH_THRESHOLD = 3;

function getItemKey(item) {
  return item.id;
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** Renders a useLiveList result. `items` replaces its rows when the screen filters or groups them. */
export default function DataList({
  list,
  items = list.items,
  header,
  empty,
  skeletonShape,
  ...flashListProps
}) {
  const { t } = useTranslation('ui');
  const [drawDistance, setDrawDistance] = useState(0);
  const [endThreshold, setEndThreshold] = useState(0.5);
  const { status, error, hasMore, loadMore, refresh, isRefreshing } = list;
  const hasFailed = status === 'error' || status === 'denied';
  const emptyState =
    status === 'loading' ? (
      <LoadingState shape={skeletonShape} />
    ) : (
      empty && <EmptyState {...empty} />
    );

  function loadNextPage() {
    setEndThreshold(PREFETCH_THRESHOLD);
    loadMore();
  }

  const listHeader = (
    <Stack gap="lg" style={(header || hasFailed) && styles.header}>
      {header}
      {hasFailed && <LoadError error={error} onRetry={refresh} hasData={items.length > 0} />}
    </Stack>
  );
  // These buttons serve browsers, keyboards and screen readers, which have no pull gesture.
  const listFooter = (
    <Stack align="center" style={styles.footer}>
      {hasMore ? (
        <Button
          title={t('showMore')}
          variant="ghost"
          icon="chevron-down"
          compact
          onPress={loadMore}
        />
      ) : (
        <Button
          title={t('refresh')}
          variant="ghost"
          icon="refresh"
          compact
          loading={isRefreshing}
          onPress={refresh}
        />
      )}
    </Stack>
  );

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={hasFailed ? null : emptyState}
        ListFooterComponent={status === 'ready' ? listFooter : null}
        drawDistance={drawDistance}
        onLoad={() => setDrawDistance(DRAW_DISTANCE)}
        onEndReached={hasMore ? loadNextPage : undefined}
        onEndReachedThreshold={endThreshold}
        onRefresh={refresh}
        refreshing={Boolean(isRefreshing)}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...flashListProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends over Screen's padding, so that rows scroll to its edges and shadows are not clipped.
  container: { flex: 1, marginHorizontal: -spacing.xl, marginTop: -spacing.lg },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.xxxl },
  header: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.md },
});
