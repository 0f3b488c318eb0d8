import { useState } from "react";
import { StyleSheet } from "react-native";

import { useQuery } from "../../hooks/useQuery";
import type { MoneyCategory } from "../../services/database/schema";
import { formatAmount } from "../../services/money/amounts";
import { monthOfBudgets, type MonthFilter, type MonthTotals } from "../../services/money/moneyQueries";
import { Button } from "../Button";
import { Card } from "../Card";
import { ColorDot } from "../Chip";
import { EmptyState } from "../EmptyState";
import { Inline, Stack } from "../Layout";
import { List } from "../List";
import { Loaded } from "../Loaded";
import { Section } from "../Section";
import { Text } from "../Text";
import { BudgetBar } from "./BudgetBar";
import { BudgetOffer } from "./BudgetOffer";
import { BudgetSheet } from "./BudgetSheet";
import { Figure } from "./Figure";
import { SpendSummary } from "./SpendSummary";

type BudgetProps = { totals: MonthTotals; categories: MoneyCategory[]; limits: Map<string, number>; onEdit(): void };

/** A month has a budget for each currency that one was set in. */
export function BudgetList({ filter }: { filter: MonthFilter }) {
  const query = useQuery(monthOfBudgets, filter);
  const [editedCurrency, setEditedCurrency] = useState<string>();
  return (
    <Loaded query={query}>
      {({ month, totals, earlier, categories, limits }) => {
        const planned = totals.filter(({ budgetMinor }) => budgetMinor !== null);
        const budgetIn = (code: string) => planned.find(({ currency }) => currency === code);
        const limitsIn = (code: string) =>
          new Map(
            limits.filter(({ currency }) => currency === code).map((limit) => [limit.categoryId, limit.limitMinor])
          );
        const invitation = (
          <Stack>
            <EmptyState
              icon="speedometer-outline"
              title={planned.length > 0 ? `No budget in ${filter.currency}` : "No budget this month"}
              message="Set a monthly total, and limits for any categories you want to watch."
              action={{ label: "Set a budget", onPress: () => setEditedCurrency(filter.currency) }}
            />
            {earlier && <BudgetOffer month={month} earlier={earlier} />}
          </Stack>
        );
        return (
          <>
            <List
              items={planned.map((share) => ({ id: share.currency, share }))}
              renderItem={({ id, share }) => (
                <Budget
                  totals={share}
                  categories={categories}
                  limits={limitsIn(id)}
                  onEdit={() => setEditedCurrency(id)}
                />
              )}
              header={budgetIn(filter.currency) ? null : invitation}
            />
            {editedCurrency && (
              <BudgetSheet
                filter={{ month, currency: editedCurrency }}
                totalMinor={budgetIn(editedCurrency)?.budgetMinor ?? null}
                limits={limitsIn(editedCurrency)}
                categories={categories}
                onClose={() => setEditedCurrency(undefined)}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

function Budget({ totals, categories, limits, onEdit }: BudgetProps) {
  const { currency, spentByCategory } = totals;
  const watched = categories.flatMap((category) => {
    const limitMinor = limits.get(category.id);
    return limitMinor ? { ...category, limitMinor, spent: spentByCategory.get(category.id) ?? 0n } : [];
  });
  return (
    <Stack>
      <Card>
        <SpendSummary totals={totals} />
        <Button label="Edit budget" icon="create-outline" variant="secondary" onPress={onEdit} />
      </Card>
      {watched.length > 0 && (
        <Section title="Category limits">
          <Stack gap="xl">
            {watched.map(({ id, name, color, spent, limitMinor }) => (
              <Stack key={id} gap="sm">
                <Inline>
                  <ColorDot color={color} size={14} />
                  <Text variant="heading" style={styles.name}>
                    {name}
                  </Text>
                  <Figure>{formatAmount(spent, currency)}</Figure>
                </Inline>
                <BudgetBar label={`${name} limit used`} {...{ spent, limitMinor, currency }} />
              </Stack>
            ))}
          </Stack>
        </Section>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
