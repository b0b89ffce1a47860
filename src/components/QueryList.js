import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import NextPageFooter from './NextPageFooter';
import NoMatchState from './NoMatchState';
import QueryFallback from './QueryFallback';
import SectionLabel from './SectionLabel';
import StaleDataNotice from './StaleDataNotice';

// FlashList would otherwise keep a newly arrived first row scrolled out of view.
const CONTENT_POSITION = { disabled: true };

/**
 * Lists `items` and renders every other state of `query`. `items` may also hold local rows, such
 * as drafts, and headings from `createSectionRow`.
 */
export default function QueryList({
  query,
  items,
  renderItem,
  header,
  emptyState,
  isFiltered = false,
  onClearFilters,
  onRefresh,
  skeleton,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const hasData = query.data !== undefined;

  function renderRow(rowInfo) {
    const { item } = rowInfo;
    if (item.isSectionRow) {
      return <SectionLabel label={item.label} count={item.count} style={styles.sectionRow} />;
    }
    return <View style={styles.row}>{renderItem(rowInfo)}</View>;
  }

  function renderFooter() {
    if (!hasData) {
      return <QueryFallback query={query} skeleton={skeleton} compact={items.length > 0} />;
    }
    if (items.length === 0) {
      return isFiltered ? <NoMatchState onClearFilters={onClearFilters} /> : emptyState;
    }
    return <NextPageFooter query={query} />;
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      keyExtractor={(item) => (item.isSectionRow ? `section:${item.label}` : item.id)}
      getItemType={(item) => (item.isSectionRow ? 'section' : 'item')}
      ListHeaderComponent={
        <>
          {hasData && <StaleDataNotice query={query} style={styles.notice} />}
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListFooterComponent={<>{renderFooter()}</>}
      ListFooterComponentStyle={styles.footer}
      onStartReached={query.dropLaterPages}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  notice: { marginBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
  sectionRow: { paddingBottom: spacing.sm },
  footer: { flexGrow: 1 },
});
