import { createFolder } from "../src/services/folders/folderChanges";
import { attachRecording } from "../src/services/notes/noteChanges";
import { pickedFile } from "../src/test/pickedFile";
import { samplePdf, samplePicture, sampleText } from "./filesSamples";
import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, chooseFiles, openApp, test } from "./support/test";

test("Files, empty", async ({ page }) => {
  await openApp(page, "/files");
  await inspect(page, "files-empty");
});

test("Files, filled", async ({ page }) => {
  await openSeeded(page, "/files", async (core) => {
    const parentId = await createFolder(core, { scope: "files", name: "Receipts" });
    await createFolder(core, { scope: "files", name: "Café and lunch", parentId });
    await attachRecording(core, "a", { file: pickedFile("a.m4a", "sound", "audio/mp4"), durationMs: 187_000 });
  });
  const long = sampleText("賃貸契約書 with a very long name that goes on well past the end of the row.docx");
  await button(page, "Add to Files").click();
  await chooseFiles(page, () => button(page, "Import files").click(), [
    long,
    await samplePdf(),
    await samplePicture(page)
  ]);
  await button(page, "Dismiss").click();
  await inspect(page, "files");
  await button(page, "Show as grid").click();
  await inspect(page, "files-grid");
  await button(page, "Options for Lease.pdf").click();
  await button(page, "Move").click();
  await inspect(page, "files-move");
  await button(page, "Close").click();
  await button(page, "Harbour.png").click();
  await inspect(page, "file-picture");
});
