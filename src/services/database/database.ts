import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { tablesChangedBy, tablesNamedIn } from "./tables";

export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Rows come back as arrays of values. */
export type Connection = {
  query(statement: string, values: SqlValue[]): Promise<SqlValue[][]>;
  execute(script: string): Promise<void>;
  close(): Promise<void>;
};

export type Sql = SqliteRemoteDatabase;

/** Jobs run one at a time, so a job that waits for another `read` or `write` never ends: pass its `sql` on instead. */
export type Database = {
  read<T>(job: (sql: Sql) => PromiseLike<T>): Promise<T>;
  /** One transaction, on disk when the promise resolves. */
  write<T>(job: (sql: Sql) => PromiseLike<T>): Promise<T>;
  onChange(listener: (tables: ReadonlySet<string>) => void): () => void;
  /** The same database, noting in `tables` each table that is read through it. */
  tracing(tables: Set<string>): Database;
  close(): Promise<void>;
};

type Opened = {
  connection: Connection;
  beforeWrite(): Promise<void>;
  afterCommit(changed: Set<string>): Promise<void>;
};

export function createDatabase(opening: Promise<Opened>): Database {
  const listeners = new Set<(tables: ReadonlySet<string>) => void>();
  let tail: Promise<unknown> = Promise.resolve();
  let observe: (statement: string) => void = () => {};
  const ready = opening.then((opened) => ({
    ...opened,
    sql: sqlOver(opened.connection, (statement) => observe(statement))
  }));

  function enqueue<T>(job: (opened: Opened & { sql: Sql }) => PromiseLike<T>) {
    const result = tail.then(() => ready).then(job);
    tail = result.catch(() => {});
    return result;
  }

  function write<T>(job: (sql: Sql) => PromiseLike<T>) {
    return enqueue(async ({ connection, beforeWrite, afterCommit, sql }) => {
      await beforeWrite();
      const changed = new Set<string>();
      observe = (statement) => tablesChangedBy(statement).forEach((table) => changed.add(table));
      const result = await inTransaction(connection, () => job(sql));
      await afterCommit(changed);
      if (changed.size > 0) listeners.forEach((listener) => listener(changed));
      return result;
    });
  }

  function view(traced?: Set<string>): Database {
    return {
      read: (job) =>
        enqueue(({ sql }) => {
          observe = (statement) => traced && tablesNamedIn(statement).forEach((table) => traced.add(table));
          return job(sql);
        }),
      write,
      onChange(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      tracing: view,
      close: () => enqueue(({ connection }) => connection.close())
    };
  }

  return view();
}

export function sqlOver(connection: Connection, onStatement?: (statement: string) => void): Sql {
  return drizzle(
    async (statement, values, method) => {
      onStatement?.(statement);
      const rows = await connection.query(statement, values);
      // For "get", drizzle wants the one row itself, or undefined.
      return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: "snake_case" }
  );
}

export async function inTransaction<T>(connection: Connection, job: () => PromiseLike<T>) {
  await connection.execute("begin immediate");
  try {
    const result = await job();
    await connection.execute("commit");
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and asking again fails.
    await connection.execute("rollback").catch(() => {});
    throw error;
  }
}
