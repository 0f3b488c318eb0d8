import { useState } from "react";

import type { Folder, NoteCategory } from "../../services/database/schema";
import type { NoteFilter } from "../../services/notes/noteQueries";
import { Chip, ChipRow } from "../Chip";
import { SearchField } from "../Field";
import { Menu } from "../Menu";

type Props = {
  filter: NoteFilter;
  folders: Folder[];
  categories: NoteCategory[];
  onChange(changes: Partial<NoteFilter>): void;
};

const UNFILED = { id: null, name: "Unfiled", color: undefined };

export function NoteFilters({ filter, folders, categories, onChange }: Props) {
  const [choosing, setChoosing] = useState(false);
  const folderChoices = [{ id: undefined, name: "All" }, ...folders, UNFILED];
  const categoryChoices = [{ id: undefined, name: "All categories", color: undefined }, ...categories, UNFILED];
  const category = categoryChoices.find(({ id }) => id === filter.categoryId);
  const narrowed = filter.categoryId !== undefined;
  return (
    <>
      <SearchField label="Search notes" value={filter.query} onChange={(query) => onChange({ query })} />
      <ChipRow>
        <Chip
          role="button"
          aria-label={`Category: ${category?.name}`}
          label={(narrowed && category?.name) || "Category"}
          icon="pricetag-outline"
          endIcon="chevron-down"
          selected={narrowed}
          onPress={() => setChoosing(true)}
        />
        {folderChoices.map(({ id, name }) => (
          <Chip
            key={String(id)}
            role="radio"
            label={name}
            selected={id === filter.folderId}
            onPress={() => onChange({ folderId: id })}
          />
        ))}
      </ChipRow>
      {choosing && (
        <Menu
          title="Show a category"
          onClose={() => setChoosing(false)}
          items={categoryChoices.map(({ id, name, color }) => ({
            label: name,
            color,
            icon: id === null ? "file-tray-outline" : "pricetags-outline",
            selected: id === filter.categoryId,
            onPress: () => onChange({ categoryId: id })
          }))}
        />
      )}
    </>
  );
}
