import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";

import type { Core } from "../services/core";
import { useCore } from "./useCore";

export type Query<T> = { data: T | undefined; error: unknown; retry(): void };

const PAGE_SIZE = 40;

/**
 * Runs a reading service, and again whenever a table it read is written; a hidden screen catches up when it is shown.
 * `read` must be a module-level function and `args` plain JSON. The last result stays while new arguments load.
 */
export function useQuery<Args extends unknown[], T>(
  read: (core: Core, ...args: Args) => Promise<T>,
  ...args: Args
): Query<T> {
  const core = useCore();
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState<{ data?: T; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);
  const argsKey = JSON.stringify(args);

  useEffect(() => {
    const tables = new Set<string>();
    const traced = { ...core, db: core.db.tracing(tables) };
    let mounted = true;
    let running = false;
    let stale = false;

    async function refresh() {
      running = true;
      stale = false;
      const next = await read(traced, ...args).then(
        (data) => ({ data }),
        (error: unknown) => ({ error })
      );
      running = false;
      if (!mounted) return;
      setResult(next);
      refreshIfStale();
    }

    function refreshIfStale() {
      if (stale && !running && (navigation?.isFocused() ?? true)) void refresh();
    }

    const stopFocus = navigation?.addListener("focus", refreshIfStale);
    const stopChanges = core.db.onChange((changed) => {
      stale ||= [...changed].some((table) => tables.has(table));
      refreshIfStale();
    });
    void refresh();
    return () => {
      mounted = false;
      stopFocus?.();
      stopChanges();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- argsKey stands for args
  }, [core, navigation, read, argsKey, attempt]);

  return { data: result.data, error: result.error, retry: () => setAttempt(attempt + 1) };
}

/** For lists: `read` gets a row limit that grows as the user scrolls, and starts again when `filter` changes. */
export function usePagedQuery<Filter, T>(
  read: (core: Core, filter: Filter, limit: number) => Promise<T>,
  filter: Filter
) {
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE_SIZE;
  return {
    ...useQuery(read, filter, limit),
    /** Asks for more, unless the rows shown are already all there are. */
    loadMore(shown: number) {
      if (shown >= limit) setPaging({ filterKey, limit: limit * 2 });
    }
  };
}
