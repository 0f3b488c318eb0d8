import { useNavigation } from "@react-navigation/native";

import { useToday } from "../../hooks/useClock";
import { usePagedQuery } from "../../hooks/useQuery";
import { dayLabel } from "../../services/dateLabels";
import { formatAmount } from "../../services/money/amounts";
import { monthOfEntries, type ListedEntry, type MonthFilter } from "../../services/money/moneyQueries";
import { joinCaption } from "../../services/text";
import { Card } from "../Card";
import { ColorDot } from "../Chip";
import { EmptyState } from "../EmptyState";
import { List } from "../List";
import { Loaded } from "../Loaded";
import { Row } from "../Row";
import { SectionTitle } from "../Section";
import { BudgetOffer } from "./BudgetOffer";
import { Figure } from "./Figure";
import { SpendSummary } from "./SpendSummary";

type Item = { id: string; entry?: ListedEntry };

export function ExpenseList({ filter }: { filter: MonthFilter }) {
  const navigation = useNavigation();
  const today = useToday();
  const query = usePagedQuery(monthOfEntries, filter);
  return (
    <Loaded query={query}>
      {({ month, totals, earlier, entries }) => (
        <List
          key={month}
          items={underDays(entries)}
          getItemType={(item) => (item.entry ? "entry" : "day")}
          renderItem={({ id, entry }) =>
            entry ? (
              <EntryRow entry={entry} onPress={() => navigation.navigate("MoneyEntry", { id })} />
            ) : (
              <SectionTitle title={dayLabel(id, today)} />
            )
          }
          onMore={() => query.loadMore(entries.length)}
          header={
            <Card>
              {totals.map((share) => (
                <SpendSummary key={share.currency} totals={share} />
              ))}
              {earlier && <BudgetOffer month={month} earlier={earlier} />}
            </Card>
          }
          empty={
            <EmptyState
              icon="wallet-outline"
              title="No entries this month"
              message="Tap + to add an expense or income."
            />
          }
        />
      )}
    </Loaded>
  );
}

function EntryRow({ entry, onPress }: { entry: ListedEntry; onPress(): void }) {
  const isIncome = entry.kind === "income";
  const category = entry.category ?? "No category";
  return (
    <Row
      title={entry.note || category}
      caption={joinCaption(isIncome && "Income", entry.note && category, entry.receiptFileId && "Receipt")}
      leading={<ColorDot color={entry.color ?? "transparent"} size={14} />}
      trailing={
        <Figure tone={isIncome ? "accentText" : "text"}>
          {`${isIncome ? "+" : ""}${formatAmount(entry.amountMinor, entry.currency)}`}
        </Figure>
      }
      onPress={onPress}
    />
  );
}

/** A day's heading has the day as its id. */
function underDays(entries: ListedEntry[]) {
  return entries.flatMap((entry, index): Item[] => [
    ...(entry.date === entries[index - 1]?.date ? [] : [{ id: entry.date }]),
    { id: entry.id, entry }
  ]);
}
