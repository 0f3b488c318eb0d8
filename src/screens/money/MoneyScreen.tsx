import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AddButton, IconButton } from "../../components/Button";
import { Choice } from "../../components/Choice";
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
      subtitle="What you spend, plan and are owed."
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
          <Choice
            label="Show"
            hideLabel
            options={SECTIONS}
            value={section}
            onChange={(next) => useMoneyView.setState({ section: next })}
          />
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
