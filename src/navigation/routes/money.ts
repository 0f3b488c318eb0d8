import { InvoiceEditorScreen } from "../../screens/invoices/InvoiceEditorScreen";
import { InvoiceScreen } from "../../screens/invoices/InvoiceScreen";
import { InvoicesScreen } from "../../screens/invoices/InvoicesScreen";
import { PartyScreen } from "../../screens/ledger/PartyScreen";
import { CurrencyScreen } from "../../screens/money/CurrencyScreen";
import { MoneyCategoriesScreen } from "../../screens/money/MoneyCategoriesScreen";
import { MoneyEntryScreen } from "../../screens/money/MoneyEntryScreen";
import type { RouteTable } from "../routeTable";

export type MoneyParams = {
  /** Without `id`, a new entry that starts from the other parameters. `amount` is written like "12.34". */
  MoneyEntry: { id?: string; amount?: string; date?: string; note?: string; receiptFileId?: string } | undefined;
  MoneyCategories: undefined;
  Currency: undefined;
  Party: { id: string };
  Invoices: undefined;
  Invoice: { id: string };
  InvoiceEditor: { id?: string } | undefined;
};

export const moneyRoutes: RouteTable<MoneyParams> = {
  MoneyEntry: { path: "money/entry", screen: () => MoneyEntryScreen },
  MoneyCategories: { path: "money/categories", screen: () => MoneyCategoriesScreen },
  Currency: { path: "settings/currency", screen: () => CurrencyScreen },
  Party: { path: "money/party", screen: () => PartyScreen },
  Invoices: { path: "invoices", screen: () => InvoicesScreen },
  Invoice: { path: "invoices/view", screen: () => InvoiceScreen },
  InvoiceEditor: { path: "invoices/edit", screen: () => InvoiceEditorScreen }
};
