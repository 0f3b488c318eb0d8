import { useState } from "react";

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
  const today = useToday();
  const time = useTimeOfDay();
  const sort = useSettings((settings) => settings.taskSort);
  const groups = useQuery(readGroups).data;
  // A list or tag that has been deleted stops filtering.
  const list = groups?.lists.find(({ id }) => id === wanted.listId);
  const tag = groups?.tags.find(({ id }) => id === wanted.tagId);
  const filter = { ...wanted, listId: list?.id, tagId: tag?.id };
  const view: TaskView = { ...filter, today, time, sort, collapsed };

  // Only a new filter starts the paging again: the clock and folding must not lose the place in a long list.
  const filterKey = JSON.stringify([filter, sort]);
  const [paging, setPaging] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE_SIZE;
  const query = useQuery(readSections, view, limit);

  return {
    view,
    groups,
    query: { ...query, data: useAfterTicks(query.data) },
    loadMore: (shown: number) => shown >= limit && setPaging({ filterKey, limit: limit * 2 }),
    filtered: Boolean(list ?? tag ?? filter.priority ?? filter.search?.trim()),
    /** What a new task starts with, so that it shows under the filter. */
    presets: { list: list?.name ?? null, tags: tag ? [tag.name] : [], priority: filter.priority ?? "low" },
    changeFilter: (changes: TaskFilter) => setWanted({ ...wanted, ...changes }),
    clearFilter: () => setWanted({}),
    toggleSection: (key: SectionKey) =>
      setCollapsed(collapsed.includes(key) ? collapsed.filter((other) => other !== key) : [...collapsed, key])
  };
}
