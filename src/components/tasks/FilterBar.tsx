import { useState } from "react";

import { useSetting } from "../../hooks/useSettings";
import type { Groups } from "../../services/tasks/groups";
import { PRIORITY_NAMES } from "../../services/tasks/labels";
import type { TaskFilter } from "../../services/tasks/sections";
import { Button } from "../Button";
import { Chip, ChipRow } from "../Chip";
import { Choice } from "../Choice";
import { Sheet } from "../Sheet";
import { PRIORITY_OPTIONS } from "./priorityOptions";

type Props = { groups: Groups; filter: TaskFilter; onChange(changes: TaskFilter): void };

const SORTS = [
  { value: "deadline", label: "Deadline" },
  { value: "priority", label: "Priority" },
  { value: "manual", label: "My order" }
] as const;

const ANY = { value: undefined, label: "Any" };

/** The lists as chips, after a chip for the rarer filters and one for each of those that is on. */
export function FilterBar({ groups, filter, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const tag = groups.tags.find(({ id }) => id === filter.tagId);
  const active = (label: string, cleared: TaskFilter) => (
    <Chip
      role="button"
      selected
      label={label}
      aria-label={`Stop filtering by ${label}`}
      endIcon="close"
      onPress={() => onChange(cleared)}
    />
  );
  return (
    <>
      <ChipRow>
        <Chip label="Filter" aria-label="Filter and sort" icon="options-outline" onPress={() => setOpen(true)} />
        {filter.priority && active(PRIORITY_NAMES[filter.priority], { priority: undefined })}
        {tag && active(`@${tag.name}`, { tagId: undefined })}
        {groups.lists.length > 0 && (
          <Chip label="All" selected={!filter.listId} onPress={() => onChange({ listId: undefined })} />
        )}
        {groups.lists.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            color={color}
            selected={id === filter.listId}
            onPress={() => onChange({ listId: id === filter.listId ? undefined : id })}
          />
        ))}
      </ChipRow>
      {open && <FilterSheet {...{ groups, filter, onChange }} onClose={() => setOpen(false)} />}
    </>
  );
}

function FilterSheet({ groups, filter, onChange, onClose }: Props & { onClose(): void }) {
  const sort = useSetting("taskSort");
  return (
    <Sheet title="Filter and sort" onClose={onClose} action={<Button label="Done" onPress={onClose} />}>
      <Choice
        label="Sort by"
        options={SORTS}
        hint={sort.value === "manual" ? "Drag a task by its handle, or use its menu." : undefined}
        {...sort}
      />
      <Choice
        label="Priority"
        options={[ANY, ...PRIORITY_OPTIONS]}
        value={filter.priority}
        onChange={(priority) => onChange({ priority })}
      />
      {groups.lists.length > 0 && (
        <Choice
          label="List"
          options={[ANY, ...groups.lists.map(({ id, name, color }) => ({ value: id, label: name, color }))]}
          value={filter.listId}
          onChange={(listId) => onChange({ listId })}
        />
      )}
      {groups.tags.length > 0 && (
        <Choice
          label="Tag"
          options={[ANY, ...groups.tags.map(({ id, name }) => ({ value: id, label: `@${name}` }))]}
          value={filter.tagId}
          onChange={(tagId) => onChange({ tagId })}
        />
      )}
    </Sheet>
  );
}
