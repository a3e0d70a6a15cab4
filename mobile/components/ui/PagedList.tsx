import { useScrollToTop } from "@react-navigation/native";
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import { useCallback, useRef, type ReactElement, type ReactNode, type RefObject } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { getItemId } from "@/lib/query/pages";

import { FloatingButton } from "./FloatingButton";
import { PagedListFooter } from "./PagedListFooter";
import { MissingDataState, NoResultsState } from "./QueryStates";
import type { Action } from "./types";

const SKELETON_ROW_COUNT = 4;
const CELL_PADDING = spacing.gap / 2;
// FlashList would otherwise keep its offset and hide a new first item above the viewport.
const NO_POSITION_ANCHOR = { disabled: true };

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "data" | "renderItem"> {
  query: PagedQuery<Item, unknown>;
  renderItem: ListRenderItem<Item>;
  /** The placeholder of one item. */
  skeleton: ReactNode;
  empty: ReactNode;
  /** Set only while a filter is active: an empty list then offers Clear filters in place of `empty`. */
  onClearFilters?: () => void;
  header?: ReactNode;
  /** Removes the gutter around `header`, for a gallery. */
  isHeaderFullBleed?: boolean;
  /** Shown as a floating button, unless the empty or no-results state offers its own action. */
  addAction?: Action;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

function getItemKey(item: unknown, index: number): string {
  return getItemId(item) ?? String(index);
}

/** A cursor-paginated list with all its states. Give it a `key` per filter, so it starts at the top. */
export function PagedList<Item>({
  query,
  renderItem,
  skeleton,
  empty,
  onClearFilters,
  header,
  isHeaderFullBleed = false,
  addAction,
  listRef,
  numColumns = 1,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? defaultRef;
  useScrollToTop(ref);
  const refreshControl = useRefreshControl(query.refetch);
  const isEmpty = query.firstPage !== undefined && query.items.length === 0;
  const floatingAction = isEmpty ? undefined : addAction;
  const buttonHeight = floatingAction ? sizes.floatingButton + spacing.gap : 0;
  const paddingBottom = useBottomInset() + spacing.gutter + buttonHeight;
  const renderCell = useCallback<ListRenderItem<Item>>(
    (info) => <View style={styles.cell}>{renderItem(info)}</View>,
    [renderItem],
  );

  function renderState(): ReactNode {
    if (isEmpty && onClearFilters) return <NoResultsState onClear={onClearFilters} />;
    if (isEmpty) return <View style={[styles.state, styles.cell]}>{empty}</View>;
    const cells = Array.from({ length: SKELETON_ROW_COUNT * numColumns }, (_, index) => (
      <View key={index} style={[styles.cell, { width: `${100 / numColumns}%` }]}>
        {skeleton}
      </View>
    ));
    return <MissingDataState query={query} skeleton={<View style={styles.grid}>{cells}</View>} />;
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={query.items}
        renderItem={renderCell}
        keyExtractor={getItemKey}
        numColumns={numColumns}
        refreshControl={refreshControl}
        onEndReached={query.isFetchNextPageError ? undefined : query.fetchNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          header ? (
            <View style={isHeaderFullBleed ? styles.fullBleed : styles.cell}>{header}</View>
          ) : null
        }
        ListEmptyComponent={<View style={styles.state}>{renderState()}</View>}
        ListFooterComponent={<PagedListFooter query={query} />}
        contentContainerStyle={[
          styles.content,
          query.items.length === 0 && styles.state,
          { paddingBottom },
        ]}
        {...listProps}
      />
      {floatingAction && <FloatingButton icon="add" {...floatingAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter - CELL_PADDING,
    paddingTop: spacing.card - CELL_PADDING,
  },
  fullBleed: {
    marginHorizontal: CELL_PADDING - spacing.gutter,
    marginTop: CELL_PADDING - spacing.card,
  },
  state: { flexGrow: 1 },
  cell: { padding: CELL_PADDING },
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
