import { generateSQLiteDrizzleJson, generateSQLiteMigration } from "drizzle-kit/api";
import { eq } from "drizzle-orm";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";

import { nodeConnection, openNodeCore, scratchFolder } from "../../test/nodeCore";
import { insertMany, isAmong } from "./bulk";
import { migrate, schemaVersion } from "./migrate";
import migrations from "./migrations.json";
import * as schema from "./schema";
import snapshot from "./snapshot.json";
import { allTables } from "./tables";

const { diaryEntries, moneyCategories, moodEntries } = schema;
const category = (id) => ({ id, name: id, color: "#000000" });
const diaryEntry = (id, body) => ({ id, date: "2027-01-06", title: "", body, createdAt: 0 });

test("the migrations cover the schema; if not, run `npm run migration`", async () => {
  const current = await generateSQLiteDrizzleJson(schema, undefined, "snake_case");
  expect(await generateSQLiteMigration(snapshot, current)).toEqual([]);
});

test("a new install holds only the five expense categories, and a deleted one stays deleted", async () => {
  const database = join(scratchFolder(), "app.db");
  const first = await openNodeCore({ database });
  const rows = await first.db.read(async (sql) =>
    (await Promise.all(allTables.map((table) => sql.select().from(table)))).flat()
  );
  expect(rows.map(({ name }) => name)).toEqual(["Food", "Transport", "Bills", "Shopping", "Other"]);
  await first.db.write((sql) => sql.delete(moneyCategories));
  await first.db.close();
  const second = await openNodeCore({ database });
  expect(await second.db.read((sql) => sql.select().from(moneyCategories))).toEqual([]);
});

test("overlapping writes are each stored whole or not at all", async () => {
  const { db } = await openNodeCore();
  const pair = (name, fails) =>
    db.write(async (sql) => {
      await sql.insert(moneyCategories).values(category(`${name}1`));
      await new Promise((resolve) => setTimeout(resolve, 5));
      if (fails) throw new Error("stopped");
      await sql.insert(moneyCategories).values(category(`${name}2`));
    });
  await Promise.allSettled([pair("a", false), pair("b", true), pair("c", false)]);
  const stored = await db.read((sql) =>
    sql
      .select()
      .from(moneyCategories)
      .where(isAmong(moneyCategories.id, ["a1", "a2", "b1", "c1", "c2"]))
  );
  expect(stored.map(({ id }) => id)).toEqual(["a1", "a2", "c1", "c2"]);
});

test("readers learn of the tables they read, cascades included", async () => {
  const { db } = await openNodeCore();
  const read = new Set();
  await db
    .tracing(read)
    .read((sql) => sql.select().from(diaryEntries).leftJoin(moodEntries, eq(moodEntries.id, diaryEntries.moodEntryId)));
  const changes = [];
  db.onChange((tables) => changes.push([...tables]));
  await db.write((sql) => sql.delete(moodEntries));
  expect([...read]).toEqual(["diary_entries", "mood_entries"]);
  expect(changes).toEqual([["mood_entries", "diary_entries"]]);
});

test("bulk inserts keep text as text", async () => {
  const { db } = await openNodeCore();
  const bodies = ["007", "'); drop table notes; --", '{"a":1}', "null", "नमस्ते 🌱\n\\u0041", "1e3"];
  await db.write((sql) =>
    insertMany(
      sql,
      diaryEntries,
      bodies.map((body, index) => diaryEntry(`${index}`, body))
    )
  );
  expect((await db.read((sql) => sql.select().from(diaryEntries))).map(({ body }) => body)).toEqual(bodies);
});

test("deleted and overwritten text leaves no trace in the database's files", async () => {
  const folder = scratchFolder();
  const { db } = await openNodeCore({ database: join(folder, "app.db") });
  const onDisk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), "latin1"))
      .join();
  await db.write((sql) =>
    sql.insert(diaryEntries).values([diaryEntry("a", "first secret ".repeat(900)), diaryEntry("b", "second secret")])
  );
  expect(onDisk()).toContain("second secret");
  await db.write((sql) => sql.delete(diaryEntries).where(eq(diaryEntries.id, "a")));
  await db.write((sql) => sql.update(diaryEntries).set({ body: "x" }));
  expect(onDisk()).not.toContain("secret");
});

test("a database from a newer version is refused untouched", async () => {
  const database = join(scratchFolder(), "app.db");
  const core = await openNodeCore({ database });
  await core.connection.execute(`pragma user_version = ${schemaVersion + 1}`);
  await core.db.close();
  const before = readFileSync(database);
  await expect(openNodeCore({ database })).rejects.toThrow(/newer version/);
  expect(readFileSync(database).equals(before)).toBe(true);
});

test("a migration that fails at any statement leaves the old version whole", async () => {
  const upgrade = [
    "alter table money_categories add icon text;",
    "update money_categories set name = 'x';",
    "create table later (id text);"
  ];
  for (let done = 0; done <= upgrade.length; done++) {
    const connection = nodeConnection(":memory:");
    await migrate(connection);
    const state = () =>
      Promise.all(
        ["select sql from sqlite_schema", "select * from money_categories", "pragma user_version"].map((text) =>
          connection.query(text, [])
        )
      );
    const before = await state();
    await expect(migrate(connection, [...migrations, [...upgrade.slice(0, done), "fail;"]])).rejects.toThrow();
    expect(await state()).toEqual(before);
    await migrate(connection, [...migrations, upgrade]);
    expect((await state())[2]).toEqual([[schemaVersion + 1]]);
  }
});
