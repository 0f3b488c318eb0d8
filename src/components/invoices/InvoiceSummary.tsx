import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useToday } from "../../hooks/useClock";
import { themedStyles } from "../../hooks/useColors";
import type { Invoice } from "../../services/database/schema";
import { dateLabel } from "../../services/dateLabels";
import { statusOn } from "../../services/invoices/invoiceQueries";
import { formatQuantity, lineAmount, totalRows } from "../../services/invoices/totals";
import { formatAmount } from "../../services/money/amounts";
import { joinCaption } from "../../services/text";
import { space } from "../../theme/metrics";
import { Card } from "../Card";
import { Inline, Stack } from "../Layout";
import { Figure, HeadlineFigure } from "../money/Figure";
import { Section } from "../Section";
import { Text } from "../Text";
import { StatusChip } from "./StatusChip";
import { TotalsTable } from "./TotalsTable";

/** `children` go under the total: the buttons that change its status. */
export function InvoiceSummary({ invoice, children }: PropsWithChildren<{ invoice: Invoice }>) {
  const styles = useStyles();
  const today = useToday();
  const { currency } = invoice;
  const { total } = totalRows(invoice, currency);
  return (
    <>
      <Card>
        <Inline style={styles.line}>
          <Text variant="heading" style={styles.words}>
            {invoice.clientName}
          </Text>
          <StatusChip status={statusOn(today, invoice)} />
        </Inline>
        <Stack gap="xs">
          <HeadlineFigure>{total}</HeadlineFigure>
          <Text variant="caption">
            {joinCaption(`Issued ${dateLabel(invoice.issueDate)}`, `Due ${dateLabel(invoice.dueDate)}`)}
          </Text>
        </Stack>
        {children}
      </Card>
      <Section title="Items">
        {invoice.items.map((item, index) => (
          <Inline key={index} style={styles.line}>
            <View style={styles.words}>
              <Text>{item.desc}</Text>
              <Text variant="caption">{`${formatQuantity(item.qty)} × ${formatAmount(item.unitMinor, currency)}`}</Text>
            </View>
            <Figure variant="body">{formatAmount(lineAmount(item), currency)}</Figure>
          </Inline>
        ))}
        <View style={styles.totals}>
          <TotalsTable invoice={invoice} currency={currency} />
        </View>
        <Inline spread>
          <Text variant="strong">Total</Text>
          <Figure>{total}</Figure>
        </Inline>
      </Section>
      {invoice.notes !== "" && (
        <Section title="Notes">
          <Text>{invoice.notes}</Text>
        </Section>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { alignItems: "flex-start" },
  words: { flex: 1 },
  totals: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline }
}));
