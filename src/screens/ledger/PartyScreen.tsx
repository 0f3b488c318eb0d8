import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Inline } from "../../components/Layout";
import { LedgerEntrySheet, type EditedEntry } from "../../components/ledger/LedgerEntrySheet";
import { PartySheet } from "../../components/ledger/PartySheet";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { MenuButton } from "../../components/Menu";
import { DeletedPage } from "../../components/money/DeletedPage";
import { Figure } from "../../components/money/Figure";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { confirmDelete } from "../../hooks/feedback";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { usePagedQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import type { LedgerParty } from "../../services/database/schema";
import { dayLabel } from "../../services/dateLabels";
import { deleteParty } from "../../services/ledger/ledgerChanges";
import { DIRECTION_LABELS, partyAccount, standingOf } from "../../services/ledger/ledgerQueries";
import { formatAmount, formatFigure } from "../../services/money/amounts";
import { joinCaption } from "../../services/text";
import { space } from "../../theme/metrics";

const ICONS = { gave: "arrow-up-outline", got: "arrow-down-outline" } as const;

export function PartyScreen({ route, navigation }: ScreenProps<"Party">) {
  const core = useCore();
  const today = useToday();
  const query = usePagedQuery(partyAccount, route.params?.id ?? "");
  const [editedEntry, setEditedEntry] = useState<EditedEntry>();
  const [editingParty, setEditingParty] = useState(false);

  async function remove({ id, name }: LedgerParty) {
    if (!(await confirmDelete(name, "All of their entries are deleted too. This can't be undone."))) return;
    await deleteParty(core, id);
    navigation.goBack();
  }

  return (
    <Loaded query={query}>
      {(account) => {
        if (!account) return <DeletedPage title="Party" />;
        const { party, entries } = account;
        return (
          <Page
            title={party.name}
            subtitle={party.phoneLabel ?? undefined}
            scroll={false}
            actions={
              <MenuButton
                label="Party options"
                title={party.name}
                items={[
                  { label: "Edit party", icon: "create-outline", onPress: () => setEditingParty(true) },
                  { label: "Delete party", icon: "trash-outline", destructive: true, onPress: () => remove(party) }
                ]}
              />
            }
            footer={
              <Inline>
                {(["gave", "got"] as const).map((direction) => (
                  <Button
                    key={direction}
                    label={DIRECTION_LABELS[direction]}
                    icon={ICONS[direction]}
                    onPress={() => setEditedEntry({ direction })}
                    style={styles.half}
                  />
                ))}
              </Inline>
            }
          >
            <List
              items={entries}
              renderItem={(entry) => (
                <Row
                  title={DIRECTION_LABELS[entry.direction]}
                  caption={joinCaption(dayLabel(entry.date, today), entry.note)}
                  icon={ICONS[entry.direction]}
                  trailing={<Figure>{formatAmount(entry.amountMinor, party.currency)}</Figure>}
                  onPress={() => setEditedEntry(entry)}
                />
              )}
              onMore={query.loadMore}
              header={<BalanceCard balance={party.balance} currency={party.currency} />}
              empty={
                <EmptyState
                  icon="swap-vertical-outline"
                  title="No entries yet"
                  message="Record money you gave or got with the buttons below."
                />
              }
            />
            {editedEntry && (
              <LedgerEntrySheet party={party} entry={editedEntry} onClose={() => setEditedEntry(undefined)} />
            )}
            {editingParty && <PartySheet party={party} onClose={() => setEditingParty(false)} />}
          </Page>
        );
      }}
    </Loaded>
  );
}

function BalanceCard({ balance, currency }: { balance: bigint; currency: string }) {
  const { words, amount } = standingOf(balance);
  return (
    <Card style={styles.balance}>
      <Text variant="eyebrow">{`Balance in ${currency}`}</Text>
      <Text variant="title" aria-live="polite" maxFontSizeMultiplier={1.4}>
        {amount === null ? words : `${words} ${formatFigure(amount, currency)}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 }, balance: { gap: space.xs } });
