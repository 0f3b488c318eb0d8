import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AddButton, IconButton } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { PartyList } from "../../components/ledger/PartyList";
import { PartySheet } from "../../components/ledger/PartySheet";
import { BudgetList } from "../../components/money/BudgetList";
import { ExpenseList } from "../../components/money/ExpenseList";
import { MonthSwitcher } from "../../components/MonthSwitcher";
import { Page } from "../../components/Page";
import { showMonth, useMoneyView, useShownMonth } from "../../hooks/money/useMoneyView";
import { useToday } from "../../hooks/useClock";
import { longDayLabel } from "../../services/dateLabels";

const SECTIONS = [
  { value: "expenses", label: "Expenses" },
  { value: "budget", label: "Budget" },
  { value: "ledger", label: "Ledger" }
] as const;

export function MoneyScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const section = useMoneyView((view) => view.section);
  const filter = useShownMonth();
  const [addingParty, setAddingParty] = useState(false);

  const addButtons = {
    expenses: <AddButton label="Add entry" onPress={() => navigation.navigate("MoneyEntry")} />,
    budget: null,
    ledger: <AddButton label="Add party" onPress={() => setAddingParty(true)} />
  };
  return (
    <Page
      title="Money"
      eyebrow={longDayLabel(today)}
      subtitle="Spend, plan, settle up."
      scroll={false}
      actions={
        <IconButton
          label="Categories"
          icon="pricetags-outline"
          onPress={() => navigation.navigate("MoneyCategories")}
        />
      }
      toolbar={
        <>
          <ChipRow>
            {SECTIONS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={value === section}
                onPress={() => useMoneyView.setState({ section: value })}
              />
            ))}
          </ChipRow>
          {section !== "ledger" && <MonthSwitcher month={filter.month} onChange={(month) => showMonth(month, today)} />}
        </>
      }
      floating={addButtons[section]}
    >
      {section === "expenses" && <ExpenseList filter={filter} />}
      {section === "budget" && <BudgetList filter={filter} />}
      {section === "ledger" && <PartyList />}
      {addingParty && (
        <PartySheet onSaved={(id) => navigation.navigate("Party", { id })} onClose={() => setAddingParty(false)} />
      )}
    </Page>
  );
}
