// Appends a migration for whatever changed in the schema since the last one.
import { generateSQLiteDrizzleJson, generateSQLiteMigration } from "drizzle-kit/api";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

import * as schema from "../src/services/database/schema";

const MIGRATIONS = "src/services/database/migrations.json";
const SNAPSHOT = "src/services/database/snapshot.json";

const readJson = (path: string) => (existsSync(path) ? JSON.parse(readFileSync(path, "utf8")) : undefined);

async function main() {
  const previous = readJson(SNAPSHOT) ?? (await generateSQLiteDrizzleJson({}));
  const current = await generateSQLiteDrizzleJson(schema, undefined, "snake_case");
  const statements = await generateSQLiteMigration(previous, current);
  if (statements.length === 0) return console.log("The schema has not changed.");
  const migrations = [...(readJson(MIGRATIONS) ?? []), statements.map((text) => text.replace(/\s+/g, " ").trim())];
  writeFileSync(MIGRATIONS, `${JSON.stringify(migrations, null, 2)}\n`);
  writeFileSync(SNAPSHOT, `${JSON.stringify({ ...current, id: `version ${migrations.length}` })}\n`);
  console.log(`Wrote schema version ${migrations.length}.`);
}

void main();
