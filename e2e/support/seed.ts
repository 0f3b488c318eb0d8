import type { Page } from "@playwright/test";
import { getTableName } from "drizzle-orm";

import { allTables } from "../../src/services/database/tables";
import { readStored } from "../../src/services/storage/bytes";
import { openNodeCore, type NodeCore } from "../../src/test/nodeCore";
import { openApp } from "./test";

const FILES_PER_TRIP = 200;

/** Runs `fill` on the real services in Node, copies the result into the browser's storage, and opens `path`. */
export async function openSeeded(page: Page, path: string, fill: (core: NodeCore) => Promise<unknown>) {
  const core = await openNodeCore();
  core.setNow(new Date(await page.evaluate(() => Date.now())));
  await fill(core);
  await page.addInitScript(exposeSqliteWorker);
  await openApp(page, "/more?seeding");
  await copyRecords(page, core);
  await copyFiles(page, core);
  await core.db.close();
  await openApp(page, path);
}

/** Runs SQL on the open app's database behind its back, to set up what no screen can. Reload afterwards. */
export function runSql(page: Page, script: string) {
  return page.waitForFunction(() => window.runSql).then(() => page.evaluate((source) => window.runSql(source), script));
}

async function copyRecords(page: Page, core: NodeCore) {
  const script = ["begin", "pragma defer_foreign_keys = on"];
  const names = allTables.map(getTableName);
  script.push(...names.map((name) => `delete from ${name}`));
  for (const name of names) {
    const columns = (await core.connection.query(`select name from pragma_table_info('${name}')`, [])).flat();
    const literal = columns.map((column) => `quote("${column}")`).join(" || ',' || ");
    const rows = (await core.connection.query(`select '(' || ${literal} || ')' from ${name}`, [])).flat();
    for (let start = 0; start < rows.length; start += 200) {
      script.push(`insert into ${name} values ${rows.slice(start, start + 200).join()}`);
    }
  }
  await runSql(page, [...script, "commit"].join(";\n"));
}

async function copyFiles(page: Page, core: NodeCore) {
  const paths = await core.files.list();
  for (let start = 0; start < paths.length; start += FILES_PER_TRIP) {
    const files = await Promise.all(
      paths
        .slice(start, start + FILES_PER_TRIP)
        .map(async (path) => [path, Buffer.from(await readStored(core.files, path)).toString("base64")])
    );
    await page.evaluate(async (entries) => {
      const root = await navigator.storage.getDirectory();
      const write = async ([path, base64]) => {
        const [folder, name] = path.split("/");
        const directory = await root.getDirectoryHandle(folder, { create: true });
        const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
        await stream.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
        await stream.close();
      };
      await Promise.all(entries.map(write));
    }, files);
  }
}

/** The app has no test hooks, so this talks to expo-sqlite's worker in its own protocol. */
function exposeSqliteWorker() {
  const post = Worker.prototype.postMessage;
  const seeding = location.search === "?seeding";
  Worker.prototype.postMessage = function (message, ...rest) {
    // The app's first query of its own comes once the database is open and migrated.
    if (message?.type === "prepare" && message.data.source.startsWith("select")) {
      window.runSql = (source) =>
        new Promise((resolve, reject) => {
          const id = `seed ${Math.random()}`;
          this.addEventListener(
            "message",
            ({ data }) => data.id === id && (data.error ? reject(data.error) : resolve(null))
          );
          post.call(this, { type: "exec", id, data: { nativeDatabaseId: message.data.nativeDatabaseId, source } });
        });
    }
    // While data is copied in, the app's own statements must not come between ours.
    if (!(seeding && window.runSql)) post.call(this, message, ...rest);
  };
}
