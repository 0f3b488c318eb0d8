import { askForNewCategory } from "../../hooks/notes/categoryActions";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { listCategories } from "../../services/notes/noteQueries";
import { Select } from "../Menu";

export function CategorySelect(select: { value: string | null; onChange(categoryId: string | null): unknown }) {
  const core = useCore();
  const categories = useQuery(listCategories).data ?? [];
  return (
    <Select
      {...select}
      label="Category"
      icon="pricetag-outline"
      options={[
        { value: null, label: "Unfiled", icon: "file-tray-outline" },
        ...categories.map(({ id, name, color }) => ({ value: id, label: name, color }))
      ]}
      extra={{ label: "New category", icon: "add", onPress: () => askForNewCategory(core, select.onChange) }}
    />
  );
}
