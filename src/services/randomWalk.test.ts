// Thousands of seeded actions over every feature, with the rules that must always hold checked along the way.
import fc from "fast-check";
import { expect, test } from "vitest";

import { backupOf, contentsOf, restore } from "../test/backups";
import { memoryScheduler } from "../test/memoryScheduler";
import { openNodeCore } from "../test/nodeCore";
import { walkActions } from "../test/walkActions";
import { pathColumns } from "./database/tables";
import { UserError } from "./errors";
import { createReminderSync } from "./reminders/sync";

const STEPS = 3000;
const CHECK_EVERY = 250;

const NEVER = {
  "a broken link": "pragma foreign_key_check",
  "a done task without its time, or an open one with":
    "select id from tasks where (status = 'done') = (completed_at is null)",
  "a time, repeat or reminder without a date":
    "select id from tasks where due_date is null and (due_time is not null or repeat_rule is not null or reminder)",
  "a live subtask of a deleted task":
    "select t.id from tasks t join tasks p on p.id = t.parent_id where p.deleted_at is not null and t.deleted_at is null",
  "subtasks over five deep": `with recursive down(id, depth) as (select id, 0 from tasks where parent_id is null
    union all select t.id, depth + 1 from tasks t join down on t.parent_id = down.id) select id from down where depth > 5`,
  "a note or file in the other kind of folder": `select n.id from notes n join folders f on f.id = n.folder_id where scope <> 'notes'
    union select s.id from stored_files s join folders f on f.id = s.folder_id where scope <> 'files'`,
  "an amount that is not a positive whole number": `select id from (select id, amount_minor from money_entries
    union all select id, amount_minor from ledger_entries) where typeof(amount_minor) <> 'integer' or amount_minor < 1`,
  "an invoice number used twice": "select number from invoices group by number having count(*) > 1",
  "a scan without pages":
    "select id from stored_files where kind = 'scan' and id not in (select file_id from scan_pages)"
};

async function checkInvariants(core, scheduler) {
  const query = (text) => core.connection.query(text, []);
  for (const [fault, text] of Object.entries(NEVER)) expect(await query(text), fault).toEqual([]);

  const paths = await query(pathColumns.map(({ table, column }) => `select ${column} from ${table}`).join(" union "));
  expect((await core.files.list()).sort(), "files on disk").toEqual(paths.flat().filter(Boolean).sort());

  const open = (
    await query("select id from tasks where status = 'open' and deleted_at is null union select id from notes")
  ).flat();
  expect(scheduler.pending.size).toBeLessThanOrEqual(61);
  for (const { at, target } of scheduler.pending.values()) {
    expect(at.getTime()).toBeGreaterThan(core.now().getTime());
    if (target.id) expect(open).toContain(target.id);
  }
}

test("a long random walk keeps the invariants, and its backup restores equal", async () => {
  const draws = fc.sample(fc.noBias(fc.nat()), STEPS * 20);
  const pick = (choices) => choices[draws.pop() % choices.length];
  const core = await openNodeCore();
  let ids = 0;
  core.newId = () => `id-${ids++}`;
  const scheduler = memoryScheduler();
  const sync = createReminderSync(core, scheduler);
  const actions = Object.entries(await walkActions(core, pick));
  const succeeded = new Set();

  for (let step = 1; step <= STEPS; step++) {
    const [name, act] = pick(actions);
    try {
      await act();
      succeeded.add(name);
    } catch (error) {
      if (!(error instanceof UserError)) throw new Error(`Step ${step}, ${name}`, { cause: error });
    }
    if (step % CHECK_EVERY > 0) continue;
    await sync({ reminderTime: "09:00", quietHours: { from: "22:00", to: "07:00" }, morningSummaryTime: "08:00" });
    await checkInvariants(core, scheduler);
  }
  expect(actions.map(([name]) => name).filter((name) => !succeeded.has(name))).toEqual([]);

  const elsewhere = await openNodeCore();
  await restore(elsewhere, await backupOf(core));
  expect(await contentsOf(elsewhere)).toEqual(await contentsOf(core));
}, 600_000);
