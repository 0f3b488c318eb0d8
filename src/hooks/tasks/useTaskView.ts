import { useCallback, useState } from "react";

import { readGroups } from "../../services/tasks/groups";
import { readSections, type SectionKey, type TaskFilter, type TaskView } from "../../services/tasks/sections";
import { useTimeOfDay, useToday } from "../useClock";
import { useQuery } from "../useQuery";
import { useSettings } from "../useSettings";
import { useAfterTicks } from "./ticks";

const PAGE_SIZE = 30;

/** What the Tasks tab shows: its filters, its sort, which sections are folded, and the rows that result. */
export function useTaskView() {
  const [wanted, setWanted] = useState<TaskFilter>({});
  const [collapsed, setCollapsed] = useState<SectionKey[]>(["done"]);
  // Not usePagedQuery: there a new minute or a folded section would start the paging again, and lose the place.
  const [limit, setLimit] = useState(PAGE_SIZE);
  const today = useToday();
  const time = useTimeOfDay();
  const sort = useSettings((settings) => settings.taskSort);
  const groups = useQuery(readGroups).data;
  // A list or tag that has been deleted stops filtering.
  const list = groups?.lists.find(({ id }) => id === wanted.listId);
  const tag = groups?.tags.find(({ id }) => id === wanted.tagId);
  const view: TaskView = { ...wanted, listId: list?.id, tagId: tag?.id, today, time, sort, collapsed };
  const query = useQuery(readSections, view, limit);

  function setFilter(filter: TaskFilter) {
    setWanted(filter);
    setLimit(PAGE_SIZE);
  }

  return {
    view,
    groups,
    query: { ...query, data: useAfterTicks(query.data) },
    /** What a new task starts with, so that it shows under the filter. */
    presets: { list: list?.name ?? null, tags: tag ? [tag.name] : [], priority: view.priority ?? "low" },
    changeFilter: (changes: TaskFilter) => setFilter({ ...wanted, ...changes }),
    clearFilter: () => setFilter({}),
    loadMore: useCallback((shown: number) => setLimit((rows) => (shown >= rows ? rows * 2 : rows)), []),
    toggleSection: useCallback(
      (key: SectionKey) =>
        setCollapsed((keys) => (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key])),
      []
    )
  };
}
