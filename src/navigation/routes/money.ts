import { InvoicesScreen } from "../../screens/invoices/InvoicesScreen";
import { MoneyEntryScreen } from "../../screens/money/MoneyEntryScreen";
import type { RouteTable } from "../routeTable";

export type MoneyParams = {
  MoneyEntry: { id?: string; amount?: string; date?: string; note?: string; receiptFileId?: string } | undefined;
  Invoices: undefined;
};

export const moneyRoutes: RouteTable<MoneyParams> = {
  MoneyEntry: { path: "money/entry", screen: () => MoneyEntryScreen },
  Invoices: { path: "invoices", screen: () => InvoicesScreen }
};
