import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { usePagedQuery } from "../../hooks/useQuery";
import { listParties, standingOf } from "../../services/ledger/ledgerQueries";
import { formatAmount } from "../../services/money/amounts";
import { EmptyState } from "../EmptyState";
import { List } from "../List";
import { Loaded } from "../Loaded";
import { Figure } from "../money/Figure";
import { Row } from "../Row";

export function PartyList() {
  const navigation = useNavigation();
  const query = usePagedQuery(listParties, null);
  return (
    <Loaded query={query}>
      {(parties) => (
        <List
          items={parties}
          renderItem={({ id, name, phoneLabel, balance, currency }) => {
            const { words, amount } = standingOf(balance);
            return (
              <Row
                title={name}
                caption={phoneLabel ?? undefined}
                trailing={
                  <View>
                    <Figure variant="caption">{words}</Figure>
                    {amount !== null && (
                      <Figure tone={balance > 0n ? "rose" : "accentText"}>{formatAmount(amount, currency)}</Figure>
                    )}
                  </View>
                }
                onPress={() => navigation.navigate("Party", { id })}
              />
            );
          }}
          onMore={query.loadMore}
          empty={
            <EmptyState
              icon="people-outline"
              title="No parties yet"
              message="Tap + to add a person or shop, then record what you gave and got."
            />
          }
        />
      )}
    </Loaded>
  );
}
