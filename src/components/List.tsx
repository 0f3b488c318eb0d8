import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { END_CLEARANCE, space } from "../theme/metrics";

type Props<Item> = Omit<FlashListProps<Item>, "data" | "renderItem"> & {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement | null;
  /** `loadMore` from `usePagedQuery`. */
  onMore?(shown: number): void;
  header?: ReactElement | null;
  empty?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
};

// About a screenful in one pass. The default of two rows, then four, then eight measures the page each time.
const FIRST_DRAW = { initialDrawBatchSize: 10 };

/** Draws only the rows in view. Use it in a `Page` with `scroll={false}`. */
export function List<Item extends { id: string }>({ items, renderItem, onMore, header, empty, ...props }: Props<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderItem(item, index)}</View>}
      onEndReached={() => onMore?.(items.length)}
      onEndReachedThreshold={2}
      drawDistance={250}
      overrideProps={FIRST_DRAW}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      ListEmptyComponent={empty}
      // A row added at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The keyboard hides a search's last rows. A browser would take any scroll for a drag.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: END_CLEARANCE },
  cell: { padding: space.xs }
});
