import { confirmDelete } from "../../hooks/feedback";
import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import type { MoneyCategory } from "../../services/database/schema";
import { monthLabel } from "../../services/dateLabels";
import { editableAmount } from "../../services/money/amounts";
import { deleteBudget, saveBudget } from "../../services/money/budgetChanges";
import type { MonthFilter } from "../../services/money/moneyQueries";
import { Button } from "../Button";
import { SectionTitle } from "../Section";
import { Sheet } from "../Sheet";
import { AmountField } from "./AmountField";

type Props = {
  filter: MonthFilter;
  /** Null for a new budget. */
  totalMinor: number | null;
  limits: Map<string, number>;
  categories: MoneyCategory[];
  onClose(): void;
};

export function BudgetSheet({ filter, totalMinor, limits, categories, onClose }: Props) {
  const core = useCore();
  const { month, currency } = filter;
  const editable = (minor?: number | null) => (minor ? editableAmount(minor, currency) : "");
  const form = useForm({
    total: editable(totalMinor),
    limits: Object.fromEntries(categories.map(({ id }) => [id, editable(limits.get(id))]))
  });

  async function save() {
    if (await form.finish((values) => saveBudget(core, filter, values))) onClose();
  }

  async function remove() {
    if (!(await confirmDelete("this budget", "The month's entries stay."))) return;
    await deleteBudget(core, filter);
    onClose();
  }

  return (
    <Sheet
      title={`Budget for ${monthLabel(month)}`}
      dirty={form.dirty}
      onClose={onClose}
      action={<Button label="Save" onPress={save} />}
    >
      <AmountField
        label="Monthly total"
        currency={currency}
        autoFocus={totalMinor === null}
        onSubmitEditing={save}
        {...form.field("total")}
      />
      {categories.length > 0 && <SectionTitle title="Category limits" trailing="Optional" />}
      {categories.map(({ id, name }) => (
        <AmountField
          key={id}
          label={name}
          currency={currency}
          placeholder="No limit"
          value={form.values.limits[id] ?? ""}
          error={form.errors[`limits.${id}`]}
          onChange={(limit) => form.change({ limits: { ...form.values.limits, [id]: limit } })}
        />
      ))}
      {totalMinor !== null && <Button label="Delete budget" variant="danger" onPress={remove} />}
    </Sheet>
  );
}
