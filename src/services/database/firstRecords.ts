import { swatches } from "../../theme/swatches";
import type { Sql } from "./database";
import { moneyCategories } from "./schema";

/** All that a new install holds. Written once, so a deleted category stays deleted. */
export async function addFirstRecords(sql: Sql) {
  await sql.insert(moneyCategories).values([
    { id: "food", name: "Food", color: swatches.Green },
    { id: "transport", name: "Transport", color: swatches.Blue },
    { id: "bills", name: "Bills", color: swatches.Gold },
    { id: "shopping", name: "Shopping", color: swatches.Rose },
    { id: "other", name: "Other", color: swatches.Stone }
  ]);
}
