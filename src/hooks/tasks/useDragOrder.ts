import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useMemo, useRef, type RefObject } from "react";
import { create } from "zustand";

import { attempt } from "../feedback";

type Drag = { from: number; to: number; offset: number; height: number; dropped: boolean };
type Row = { id: string; group?: string };

export type DragControls = { start(id: string): void; move(travel: number): void; end(dropped: boolean): void };

const EDGE = 56;
const SCROLL_STEP = 10;
const FRAME_MS = 16;

export const useDrag = create<{ drag: Drag | null }>(() => ({ drag: null }));

/** How far the row at `index` stands from its place while another is dragged past it. */
export function shiftOf(drag: Drag | null, index: number) {
  if (!drag) return 0;
  if (index === drag.from) return drag.offset;
  if (index > drag.from && index <= drag.to) return -drag.height;
  return index < drag.from && index >= drag.to ? drag.height : 0;
}

/** Drags a row among its neighbours of the same `group`, scrolling at the edges. `save` gets the ids that moved. */
export function useDragOrder<Item extends Row>(
  list: RefObject<FlashListRef<Item> | null>,
  items: Item[],
  save: (ids: string[]) => Promise<unknown>
): DragControls {
  const latest = useRef({ items, save });
  const finger = useRef({ travel: 0, startScroll: 0, timer: undefined as ReturnType<typeof setInterval> | undefined });

  useLayoutEffect(() => {
    const changed = latest.current.items !== items;
    latest.current = { items, save };
    if (changed && useDrag.getState().drag?.dropped) useDrag.setState({ drag: null });
  });

  return useMemo(() => {
    const layoutOf = (index: number) => list.current?.getLayout(index) ?? { y: 0, height: 0 };
    const middleOf = (index: number) => layoutOf(index).y + layoutOf(index).height / 2;
    const scrolled = () => list.current?.getAbsoluteLastScrollOffset() ?? 0;

    function follow() {
      const { drag } = useDrag.getState();
      if (!drag || !list.current) return clearInterval(finger.current.timer);
      const rows = latest.current.items;
      const offset = finger.current.travel + scrolled() - finger.current.startScroll;
      const middle = middleOf(drag.from) + offset;
      const step = Math.sign(offset);
      const isNeighbour = (index: number) => rows[index]?.group === rows[drag.from]?.group;
      const hasPassed = (index: number) => (middle - middleOf(index)) * step > -layoutOf(index).height / 2;
      let to = drag.from;
      while (step !== 0 && isNeighbour(to + step) && hasPassed(to + step)) to += step;
      useDrag.setState({ drag: { ...drag, to, offset } });

      const onScreen = middle - scrolled();
      const push = onScreen < EDGE ? -1 : onScreen > list.current.getWindowSize().height - EDGE ? 1 : 0;
      if (push !== 0 && Math.abs(finger.current.travel) > EDGE / 2 && isNeighbour(to + push)) {
        list.current.scrollToOffset({ offset: Math.max(0, scrolled() + push * SCROLL_STEP), animated: false });
      }
    }

    return {
      start(id) {
        const from = latest.current.items.findIndex((item) => item.id === id);
        useDrag.setState({ drag: { from, to: from, offset: 0, height: layoutOf(from).height, dropped: false } });
        finger.current = { travel: 0, startScroll: scrolled(), timer: setInterval(follow, FRAME_MS) };
      },
      move(travel) {
        finger.current.travel = travel;
      },
      async end(dropped) {
        follow();
        clearInterval(finger.current.timer);
        const { drag } = useDrag.getState();
        if (!drag || !dropped || drag.to === drag.from) return useDrag.setState({ drag: null });
        const { from, to, height } = drag;
        // The rows stay where they were dropped until the list has read the new order.
        const offset = layoutOf(to).y - layoutOf(from).y + (to > from ? layoutOf(to).height - height : 0);
        useDrag.setState({ drag: { ...drag, offset, dropped } });
        const ids = latest.current.items.map(({ id }) => id);
        ids.splice(to, 0, ...ids.splice(from, 1));
        const saved = await attempt(() => latest.current.save(ids.slice(Math.min(from, to), Math.max(from, to) + 1)));
        if (!saved) useDrag.setState({ drag: null });
      }
    };
  }, [list]);
}
