import { getTableColumns, sql as fragment, type Column } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { pause } from "../pacing";
import type { Sql } from "./database";
import { sqlName } from "./tables";

const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows. Each batch is bound as one JSON value, far faster than a value per cell. */
export async function insertMany<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: Table["$inferInsert"][],
  onProgress?: (inserted: number) => void
) {
  const columns = Object.entries<Column>(getTableColumns(table));
  const names = fragment.raw(columns.map(([, column]) => `"${sqlName(column.name)}"`).join());
  const cells = fragment.raw(columns.map((_, index) => `value ->> ${index}`).join());
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    if (start > 0) await pause();
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT).map((row: Record<string, unknown>) =>
      columns.map(([property, column]) => {
        const value = row[property] === undefined ? column.default : row[property];
        return value === null || value === undefined ? null : column.mapToDriverValue(value);
      })
    );
    await sql.run(fragment`insert into ${table} (${names}) select ${cells} from json_each(${JSON.stringify(batch)})`);
    onProgress?.(start + batch.length);
  }
}

/** Like `inArray`, without SQLite's limit on the number of bound values. */
export function isAmong(column: Column, values: readonly string[]) {
  return fragment`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
