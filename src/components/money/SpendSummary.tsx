import { StyleSheet } from "react-native";

import { formatAmount } from "../../services/money/amounts";
import type { MonthTotals } from "../../services/money/moneyQueries";
import { joinCaption } from "../../services/text";
import { Inline, Stack } from "../Layout";
import { Text } from "../Text";
import { BudgetBar } from "./BudgetBar";
import { HeadlineFigure } from "./Figure";

/** A month's spending in one currency, against its budget. */
export function SpendSummary({ totals: { currency, spent, income, budgetMinor } }: { totals: MonthTotals }) {
  return (
    <Stack>
      <Stack gap="xs">
        <HeadlineFigure>{formatAmount(spent, currency)}</HeadlineFigure>
        <Inline spread wrap style={styles.captions}>
          <Text variant="caption">{joinCaption("Total spent", budgetMinor === null && "No budget set")}</Text>
          {income > 0n && <Text variant="caption">{`Income ${formatAmount(income, currency)}`}</Text>}
        </Inline>
      </Stack>
      {budgetMinor !== null && <BudgetBar label="Budget used" {...{ spent, currency }} limitMinor={budgetMinor} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ captions: { rowGap: 0 } });
