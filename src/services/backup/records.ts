import { getTableColumns, type Column } from "drizzle-orm";
import { getTableConfig, type SQLiteTable } from "drizzle-orm/sqlite-core";
import { z } from "zod";

import { allTables } from "../database/tables";
import { FILE_ENTRY } from "./format";

export type Row = Record<string, unknown>;

const DAY = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`([01]\d|2[0-3]):[0-5]\d`;

/** What a text column must look like, by the ending of its name. */
const TEXT_SHAPES: [name: RegExp, shape: RegExp][] = [
  [/uri$/i, FILE_ENTRY],
  [/(^d|D)ate$|^repeatStart$/, new RegExp(`^${DAY}$`)],
  [/Time$/, new RegExp(`^${TIME}$`)],
  [/At$/, new RegExp(`^${DAY}T${TIME}$`)],
  [/^month$/, /^\d{4}-(0[1-9]|1[0-2])$/],
  [/^currency$/, /^[A-Z]{3}$/],
  [/^color$/, /^#[\da-f]{6}$/i]
];

const point = z.tuple([z.number(), z.number()]);
const quad = z.tuple([point, point, point, point]);

/** What each JSON column holds, by its name. */
const JSON_SHAPES: Record<string, z.ZodType> = {
  corners: quad,
  items: z.array(z.object({ desc: z.string(), qty: z.number(), unitMinor: z.int() })),
  lines: z.array(z.object({ text: z.string(), box: quad })),
  movedFrom: z.object({ dueDate: z.string(), dueTime: z.string().nullable() }),
  reminderLeads: z.array(z.number()),
  tags: z.array(z.string()),
  value: z.json()
};

/** Every table, each after those that it points to. */
export const tablesInOrder = (() => {
  const ordered = new Set<SQLiteTable>();
  function place(table: SQLiteTable) {
    const parents = getTableConfig(table).foreignKeys.map((key) => key.reference().foreignTable);
    parents.filter((parent) => parent !== table).forEach(place);
    ordered.add(table);
  }
  allTables.forEach(place);
  return [...ordered];
})();

export function pathFields(table: SQLiteTable) {
  return Object.keys(getTableColumns(table)).filter((field) => /uri$/i.test(field));
}

/** Gives a function that names the first field of a record that does not fit its column. */
export function faultFinder(table: SQLiteTable) {
  const checks = Object.entries<Column>(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
    fits: checkFor(column)
  }));
  return (row: Row) =>
    checks.find(({ field, column, fits }) => (row[field] === null ? column.notNull : !fits(row[field])))?.field;
}

function checkFor(column: Column): (value: unknown) => boolean {
  const { dataType, columnType, enumValues, name } = column;
  if (dataType === "json") return (value) => JSON_SHAPES[name]?.safeParse(value).success ?? false;
  if (columnType === "SQLiteInteger") return Number.isSafeInteger;
  if (enumValues?.length) return (value) => enumValues.includes(value as string);
  const shape = dataType === "string" ? TEXT_SHAPES.find(([ending]) => ending.test(name))?.[1] : undefined;
  return (value) => typeof value === dataType && (shape?.test(value as string) ?? true);
}
