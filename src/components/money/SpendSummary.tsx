import { formatAmount } from "../../services/money/amounts";
import type { MonthTotals } from "../../services/money/moneyQueries";
import { joinCaption } from "../../services/text";
import { Stack } from "../Layout";
import { Text } from "../Text";
import { BudgetBar } from "./BudgetBar";
import { HeadlineFigure } from "./Figure";

/** A month's spending in one currency, against its budget. */
export function SpendSummary({ totals: { currency, spent, income, budgetMinor } }: { totals: MonthTotals }) {
  return (
    <Stack>
      <Stack gap="xs">
        <HeadlineFigure>{formatAmount(spent, currency)}</HeadlineFigure>
        <Text variant="caption">
          {joinCaption(
            "Total spent",
            income > 0n && `${formatAmount(income, currency)} income`,
            budgetMinor === null && "No budget set"
          )}
        </Text>
      </Stack>
      {budgetMinor !== null && <BudgetBar label="Budget used" {...{ spent, currency }} limitMinor={budgetMinor} />}
    </Stack>
  );
}
