import { getTableConfig, type SQLiteTable } from "drizzle-orm/sqlite-core";

import * as schema from "./schema";

export const allTables: SQLiteTable[] = Object.values(schema);

const configs = allTables.map((table) => getTableConfig(table));

export function sqlName(property: string) {
  return property.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** Every column that holds a path in the file store. */
export const pathColumns = configs.flatMap(({ name, columns }) =>
  columns.filter((column) => /uri$/i.test(column.name)).map((column) => ({ table: name, column: sqlName(column.name) }))
);

export function tablesNamedIn(statement: string) {
  return Array.from(statement.matchAll(/\b(?:from|join)\s+"?(\w+)/gi), (match) => match[1] ?? "");
}

/** The table a statement writes, with those that a delete may reach through foreign keys. */
export function tablesChangedBy(statement: string) {
  const [, verb, table] = /\b(insert(?: or \w+)? into|update|delete from)\s+"?(\w+)/i.exec(statement) ?? [];
  if (!verb || !table) return [];
  const changed = new Set([table]);
  if (/^delete/i.test(verb)) {
    for (const name of changed) dependents.get(name)?.forEach((dependent) => changed.add(dependent));
  }
  return [...changed];
}

const dependents = new Map(
  configs.map(({ name }, index) => [
    name,
    configs
      .filter(({ foreignKeys }) => foreignKeys.some((key) => key.reference().foreignTable === allTables[index]))
      .map((config) => config.name)
  ])
);
