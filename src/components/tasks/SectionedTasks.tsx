import type { FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useMemo, useRef, useState } from "react";

import { useDrag, useDragOrder } from "../../hooks/tasks/useDragOrder";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useCore } from "../../hooks/useCore";
import { useNotificationsOff } from "../../hooks/useReminderPermission";
import { reorderTasks } from "../../services/tasks/handling";
import type { ListedTask } from "../../services/tasks/listedTasks";
import { readSectionIds, type SectionKey, type TaskSection, type TaskView } from "../../services/tasks/sections";
import { List } from "../List";
import { DragCell } from "./DragParts";
import { SectionHeader } from "./SectionHeader";
import { TaskMenu } from "./TaskMenu";
import { TaskRow } from "./TaskRow";

type Item = { id: string; section: TaskSection; task?: ListedTask; group?: SectionKey };

type Props = {
  sections: TaskSection[];
  view: TaskView;
  selected: ReadonlySet<string> | null;
  onSelect(id: string): void;
  onToggleSection(key: SectionKey): void;
  onMore(shown: number): void;
};

/** Keeps a dragged row drawn while the list scrolls on under it. */
const DRAW_DISTANCE = { dragging: 4000, usual: 250 };

/** The list would fill the screen two rows at a time, measuring after each pair. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };

/** Memoised, so that typing a search draws the list again only when its rows arrive. */
export const SectionedTasks = memo(function SectionedTasks({
  sections,
  view,
  selected,
  onSelect,
  onToggleSection,
  onMore
}: Props) {
  const core = useCore();
  const { reschedule } = useTaskActions();
  const notificationsOff = useNotificationsOff();
  const [menuTask, setMenuTask] = useState<ListedTask | null>(null);
  const list = useRef<FlashListRef<Item>>(null);
  const items = useMemo(() => sections.flatMap(itemsOf), [sections]);
  const drag = useDragOrder(list, items, (ids) => reorderTasks(core, ids));
  const dragging = useDrag((state) => state.drag !== null);
  const { today, sort, search, listId, tagId, priority } = view;
  const draggable = sort === "manual";

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sort, search, listId, tagId, priority]);

  const moveOverdue = {
    label: "Move all to today",
    onPress: async () => reschedule(await readSectionIds(core, view, ["overdue"]), today)
  };

  function renderItem({ section, task }: Item) {
    const { key } = section;
    if (!task) {
      const action = key === "overdue" && !selected ? moveOverdue : undefined;
      return <SectionHeader section={section} onToggle={() => onToggleSection(key)} action={action} />;
    }
    return (
      <TaskRow
        {...{ task, today, notificationsOff, onSelect }}
        overdue={key === "overdue"}
        knownDay={key === "today" ? today : undefined}
        knownList={Boolean(listId)}
        selected={selected?.has(task.id)}
        drag={draggable && key !== "done" ? drag : undefined}
        onMenu={setMenuTask}
      />
    );
  }

  const peers = sections.find(({ key, tasks }) => key !== "done" && tasks.some(({ id }) => id === menuTask?.id));
  return (
    <>
      <List
        ref={list}
        {...{ items, renderItem }}
        overrideProps={FIRST_BATCH}
        getItemType={({ task }) => (task ? "task" : "header")}
        onMore={() => onMore(items.length - sections.length)}
        drawDistance={dragging ? DRAW_DISTANCE.dragging : DRAW_DISTANCE.usual}
        CellRendererComponent={draggable ? DragCell : undefined}
      />
      {menuTask && (
        <TaskMenu
          task={menuTask}
          peers={draggable ? peers?.tasks : undefined}
          onSelect={() => onSelect(menuTask.id)}
          onClose={() => setMenuTask(null)}
        />
      )}
    </>
  );
});

function itemsOf(section: TaskSection): Item[] {
  return [
    { id: section.key, section },
    ...section.tasks.map((task) => ({ id: task.id, section, task, group: section.key }))
  ];
}
