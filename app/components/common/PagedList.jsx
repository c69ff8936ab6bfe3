import { FlashList } from '@shopify/flash-list';
import { use, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from './Button';
import { COLUMN, WIDE_COLUMN, WideListContext } from './column';
import FailedRead from './FailedRead';
import GroupTitle from './GroupTitle';
import Loaded from './Loaded';
import useRefreshControl from './useRefreshControl';
import { CORNER, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

const NONE = [];
const byId = (item) => item.id;

/** Items as list entries: a heading wherever the group changes, and each row knowing if it opens or closes a card. */
function entriesOf(items, groupOf, keyOf, untitled) {
  const groups = items.map((item) => groupOf?.(item) ?? '');
  return items.flatMap((item, index) => {
    const key = keyOf(item);
    const row = { key, item, first: groups[index] !== groups[index - 1], last: groups[index] !== groups[index + 1] };
    return row.first && groups[index] && !untitled ? [{ key: `heading ${key}`, heading: groups[index] }, row] : [row];
  });
}

/**
 * A long list inside `<Page scroll={false}>`, drawn as one card a group. `query` (a `useRemote` or `useRemotePages`
 * read) gives it loading and error states, pull to refresh and more pages; `items` overrides the query's own.
 * `groupOf(item)` names an item's heading, such as its day; `untitled` keeps the cards and drops the headings.
 */
export default function PagedList({
  query,
  items = query.items ?? NONE,
  renderRow,
  groupOf,
  untitled,
  keyOf = byId,
  header,
  footer,
  empty,
}) {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(query?.refetch);
  const column = use(WideListContext) ? WIDE_COLUMN : COLUMN;
  const refused = query?.error?.status === 403;
  const entries = useMemo(
    () => (refused ? NONE : entriesOf(items, groupOf, keyOf, untitled)),
    [refused, items, groupOf, keyOf, untitled],
  );
  const loadMore = () => query?.hasNextPage && !query.isFetching && query.fetchNextPage();

  const card = { backgroundColor: colors.card, borderColor: colors.border };
  const renderEntry = ({ item: entry }) => (
    <View style={column}>
      {entry.heading ? (
        <View style={styles.heading}>
          <GroupTitle>{entry.heading}</GroupTitle>
        </View>
      ) : (
        <View style={[styles.row, card, entry.first && styles.first, entry.last && styles.last]}>
          {renderRow(entry.item)}
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => (entry.heading ? 'heading' : 'row')}
      // New rows arrive at the top and must be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={<View style={[column, styles.header, Boolean(header) && styles.filled]}>{header}</View>}
      ListEmptyComponent={<View style={column}>{query ? <Loaded query={query}>{() => empty}</Loaded> : empty}</View>}
      ListFooterComponent={
        <View style={[column, styles.footer]}>
          {query?.isFetchNextPageError ? (
            <FailedRead error={query.error} onRetry={query.fetchNextPage} />
          ) : (
            query?.hasNextPage && (
              <Button
                small
                kind="plain"
                label="Show more"
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingTop: SPACE.xs },
  filled: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  heading: { paddingBottom: SPACE.sm },
  // The divider is a row's top edge, because the list may place the next row over its last pixel.
  row: { borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: CORNER.xl, borderTopRightRadius: CORNER.xl },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.xl,
    borderBottomRightRadius: CORNER.xl,
    marginBottom: SPACE.md,
  },
  footer: { gap: SPACE.md, paddingBottom: SPACE.xxl },
});
