import { TICKTICK, TODOIST } from "../src/test/taskFiles";
import { inspect } from "./support/inspect";
import { button, chooseFiles, expect, openApp, test, text } from "./support/test";

const LONG = `(A) ${"Отправить отчёт 提交报告 ".repeat(12)} +Work @desk due:someday`;

test("import and export", async ({ page }) => {
  const choose = (files) =>
    chooseFiles(
      page,
      () => button(page, "Choose files").click(),
      Object.entries(files).map(([name, content]) => ({ name, mimeType: "text/plain", buffer: Buffer.from(content) }))
    );
  await openApp(page, "/tasks/transfer");
  await choose({ "statement.csv": "Date,Amount\n" });
  await expect(text(page, /is not a task file/)).toBeVisible();
  await inspect(page, "task-transfer");

  await button(page, "How to get the file").click();
  await inspect(page, "task-transfer-help");
  await button(page, "Close").click();

  await choose({ "Home.csv": TODOIST, "backup.csv": TICKTICK, "todo.txt": LONG });
  await expect(text(page, "Import preview")).toBeVisible();
  await inspect(page, "task-transfer-preview");

  await button(page, /^Import \d+ tasks/).click();
  await expect(text(page, /tasks came in/)).toBeVisible();
  await inspect(page, "task-transfer-done");
});
