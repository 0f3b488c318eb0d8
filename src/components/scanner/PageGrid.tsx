import { useEffect, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { attempt } from "../../hooks/feedback";
import type { DraftPage } from "../../services/database/schema";
import { withMoved } from "../../services/scanner/draftEdits";
import { space } from "../../theme/metrics";
import { Touchable } from "../Touchable";
import { fitInside, type Size } from "./Measured";
import { PageTile, tileLabel } from "./PageTile";

type Props = {
  pages: DraftPage[];
  room: Size;
  selectedId: string;
  onSelect(page: DraftPage): void;
  onMove(page: DraftPage, to: number): Promise<unknown>;
};

type Grid = { columns: number; count: number; cell: Size };

const PAGE_SHAPE = { width: 3, height: 4 };
const GAP = space.sm;
const SLIDE = { duration: 160 };

/** All the pages at once, sized to fit, so that a drag never has to scroll. */
export function PageGrid({ pages, room, selectedId, onSelect, onMove }: Props) {
  // The order under the finger stands until the stored order is another than the one it began from.
  const [drag, setDrag] = useState<{ id: string; to: number; from: string } | null>(null);
  const storedOrder = pages.map(({ id }) => id).join();
  if (drag && drag.from !== storedOrder) setDrag(null);
  const order = drag ? withMoved(pages, drag.id, drag.to) : pages;
  const grid = gridFor(pages.length, room);

  async function drop(page: DraftPage, to: number) {
    if (pages[to] === page || (await attempt(() => onMove(page, to).then(() => true))) !== true) setDrag(null);
  }

  return (
    <View role="radiogroup" aria-label="Pages" style={{ width: grid.columns * grid.cell.width, height: room.height }}>
      {pages.map((page) => (
        <Tile
          key={page.id}
          page={page}
          index={order.indexOf(page)}
          grid={grid}
          selected={page.id === selectedId}
          onSelect={() => onSelect(page)}
          onHover={(to) => to !== order.indexOf(page) && setDrag({ id: page.id, to, from: storedOrder })}
          onDrop={(to) => drop(page, to)}
        />
      ))}
    </View>
  );
}

type TileProps = {
  page: DraftPage;
  index: number;
  grid: Grid;
  selected: boolean;
  onSelect(): void;
  onHover(index: number): unknown;
  onDrop(index: number): unknown;
};

function Tile({ page, index, grid: { columns, count, cell }, selected, onSelect, onHover, onDrop }: TileProps) {
  const homeX = (index % columns) * cell.width;
  const homeY = Math.floor(index / columns) * cell.height;
  const x = useSharedValue(homeX);
  const y = useSharedValue(homeY);
  const [liftedAt, setLiftedAt] = useState<{ x: number; y: number } | null>(null);

  useEffect(() => {
    if (liftedAt) return;
    x.set(withTiming(homeX, SLIDE));
    y.set(withTiming(homeY, SLIDE));
  }, [liftedAt, homeX, homeY, x, y]);

  const start = liftedAt ?? { x: homeX, y: homeY };
  function slotAt({ translationX, translationY }: { translationX: number; translationY: number }) {
    const column = clamp(Math.round((start.x + translationX) / cell.width), 0, columns - 1);
    const row = Math.max(0, Math.round((start.y + translationY) / cell.height));
    return Math.min(count - 1, row * columns + column);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(6)
    .onStart(() => {
      setLiftedAt(start);
      onSelect();
    })
    .onUpdate((event) => {
      x.set(start.x + event.translationX);
      y.set(start.y + event.translationY);
      onHover(slotAt(event));
    })
    .onEnd((event) => onDrop(slotAt(event)))
    .onFinalize(() => setLiftedAt(null));

  const place = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[{ position: "absolute", left: 0, padding: GAP / 2, zIndex: liftedAt ? 1 : 0 }, place]}>
        <Touchable role="radio" aria-label={tileLabel(page, index)} aria-checked={selected} onPress={onSelect}>
          <PageTile
            page={page}
            index={index}
            selected={selected}
            size={{ width: cell.width - GAP, height: cell.height - GAP }}
          />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

function gridFor(count: number, room: Size): Grid {
  const grids = [2, 3, 4, 5, 6, 7, 8].map((columns) => {
    const share = { width: room.width / columns, height: room.height / Math.ceil(count / columns) };
    return { columns, count, cell: fitInside(PAGE_SHAPE, share) };
  });
  return grids.reduce((best, grid) => (grid.cell.width > best.cell.width ? grid : best));
}
