import { Fragment, useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { space } from "../../theme/metrics";
import { IconButton } from "../Button";
import { Inline } from "../Layout";
import { Text } from "../Text";
import { Measured, type Size } from "./Measured";

type Position = { index: number; onChange(index: number): void };

type Props<Page> = Position & { pages: Page[]; renderPage(page: Page, inView: boolean): ReactNode };

/** Pages side by side, swiped one at a time. Only the page in view and its neighbours are drawn. */
export function PagePager<Page extends { id: string }>(props: Props<Page>) {
  return <Measured>{(room) => <Strip key={room.width} {...props} room={room} />}</Measured>;
}

/** The way through the pages without swiping. */
export function PageSwitcher({ index, count, onChange }: Position & { count: number }) {
  return (
    <Inline style={styles.switcher}>
      <IconButton label="Previous page" icon="chevron-back" disabled={index <= 0} onPress={() => onChange(index - 1)} />
      <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.count}>
        {`${index + 1} of ${count}`}
      </Text>
      <IconButton
        label="Next page"
        icon="chevron-forward"
        disabled={index >= count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Inline>
  );
}

function Strip<Page extends { id: string }>({
  pages,
  index,
  onChange,
  renderPage,
  room
}: Props<Page> & { room: Size }) {
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef<number>(null);
  const isPlaced = useRef(false);

  function place() {
    scroller.current?.scrollTo({ x: index * room.width, animated: false });
    swipedTo.current = index;
  }

  useEffect(() => {
    if (swipedTo.current !== index) place();
  });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onContentSizeChange={(width) => {
        // A covered screen has no width in a browser, and forgets where it was scrolled to.
        isPlaced.current = width > 0;
        place();
      }}
      onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
        const nearest = Math.min(pages.length - 1, Math.max(0, Math.round(contentOffset.x / room.width)));
        if (!isPlaced.current || contentSize.width === 0 || nearest === swipedTo.current) return;
        swipedTo.current = nearest;
        onChange(nearest);
      }}
      style={room}
    >
      {/* The slots stay put when a page is deleted, or a browser would scroll after the one it had snapped to. */}
      {pages.map((page, slot) => (
        <View key={slot} style={room}>
          {Math.abs(slot - index) <= 1 && <Fragment key={page.id}>{renderPage(page, slot === index)}</Fragment>}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  switcher: { gap: 0, justifyContent: "center" },
  count: { paddingHorizontal: space.xs, fontVariant: ["tabular-nums"] }
});
