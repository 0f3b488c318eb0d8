// What a released version stored must open whole in this one. Add a folder for each new format; never change an old one.
import { unzipSync } from "fflate";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";

import { contentsOf, restore } from "../test/backups";
import { openNodeCore, scratchFolder } from "../test/nodeCore";
import { schemaVersion } from "./database/migrate";

const FIXTURES = "src/test/fixtures";

test("the current format has its fixtures", () => {
  expect(existsSync(join(FIXTURES, `version-${schemaVersion}`))).toBe(true);
});

describe.each(readdirSync(FIXTURES))("%s", (version) => {
  const read = (name) => readFileSync(join(FIXTURES, version, name));
  const records = JSON.parse(read("records.json").toString());

  test("its database and files open whole", async () => {
    const folder = scratchFolder();
    mkdirSync(join(folder, "files"));
    for (const [name, bytes] of Object.entries(unzipSync(read("device.zip")))) writeFileSync(join(folder, name), bytes);
    const core = await openNodeCore({ folder, database: join(folder, "organizer.db") });
    expect(await contentsOf(core)).toMatchObject(records);
  });

  test("its backup restores whole", async () => {
    const core = await openNodeCore();
    await restore(core, new Uint8Array(read("backup.zip")));
    expect(await contentsOf(core)).toMatchObject(records);
  });
});
