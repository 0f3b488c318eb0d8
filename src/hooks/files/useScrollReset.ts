import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

/** A ref for a `List`, which then starts from its top whenever `filter` changes. */
export function useScrollReset<Item>(filter: unknown) {
  const list = useRef<FlashListRef<Item>>(null);
  const filterKey = JSON.stringify(filter);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);
  return list;
}
