import { useNavigation } from "@react-navigation/native";

import { useCurrency, useMoneyView } from "../../hooks/money/useMoneyView";
import { useToday } from "../../hooks/useClock";
import { useQuery } from "../../hooks/useQuery";
import { monthOf } from "../../services/dates";
import { monthTotals } from "../../services/money/moneyQueries";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Inline } from "../Layout";
import { Loaded } from "../Loaded";
import { Text } from "../Text";
import { SpendSummary } from "./SpendSummary";

export function MonthSpendCard() {
  const navigation = useNavigation();
  const query = useQuery(monthTotals, { month: monthOf(useToday()), currency: useCurrency() });

  function openMoney() {
    useMoneyView.setState({ section: "expenses", month: null });
    navigation.navigate("Tabs", { screen: "Money" });
  }

  return (
    <Loaded query={query}>
      {(all) => (
        <Card onPress={openMoney}>
          <Inline spread>
            <Text variant="heading">Spending this month</Text>
            <Icon name="chevron-forward" size={18} tone="gold" />
          </Inline>
          {all.map((totals) => (
            <SpendSummary key={totals.currency} totals={totals} />
          ))}
        </Card>
      )}
    </Loaded>
  );
}
