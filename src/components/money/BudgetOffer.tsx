import { useCore } from "../../hooks/useCore";
import { monthLabel } from "../../services/dateLabels";
import { shiftMonth } from "../../services/dates";
import { formatAmount } from "../../services/money/amounts";
import { reuseEarlierBudget } from "../../services/money/budgetChanges";
import { Button } from "../Button";

type Props = { month: string; earlier: { month: string; currency: string; totalMinor: number } };

export function BudgetOffer({ month, earlier }: Props) {
  const core = useCore();
  const { currency, totalMinor } = earlier;
  const source = earlier.month === shiftMonth(month, -1) ? "last month" : monthLabel(earlier.month);
  return (
    <Button
      label={`Use ${source}’s budget, ${formatAmount(totalMinor, currency)}`}
      variant="secondary"
      onPress={() => reuseEarlierBudget(core, { month, currency })}
    />
  );
}
