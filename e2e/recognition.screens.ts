import { readWaitingPages } from "../src/services/recognition/queue";
import { nodeQueueTools } from "../src/test/nodeReader";
import { AMERICAN_RECEIPT, linesOf } from "../src/test/receipts";
import { savedScanOf, wordPhoto } from "../src/test/scans";
import { inspect } from "./support/inspect";
import { openSeeded } from "./support/seed";
import { button, expect, openApp, test, text } from "./support/test";

test("A scan's text, its receipt details, and reading under way or failed", async ({ page, context }) => {
  test.setTimeout(400_000);
  const photo = await wordPhoto("PAGE");
  const stalled = "function runReader() { onmessage = () => postMessage({ done: 0.6 }); }";
  await context.route("**/recognition/reader.js", (route) =>
    route.fulfill({ contentType: "text/javascript", body: stalled })
  );
  await openSeeded(page, "/files", async (core) => {
    const tools = await nodeQueueTools(core);
    const readAs = (read) => readWaitingPages(core, { ...tools, openReader: () => ({ read, close() {} }) });
    await savedScanOf(core, [photo], { name: "Groceries", docType: "receipt" });
    await readAs(async () => linesOf(AMERICAN_RECEIPT.replace("MARKET", "FARMERS' COOPERATIVE MARKET")));
    await savedScanOf(core, [photo], { name: "Faded letter" });
    await readAs(() => Promise.reject(new Error("Out of memory")));
    await savedScanOf(core, [photo], { name: "Licence", docType: "idCard" });
  });
  async function open(name, last) {
    await openApp(page, "/files");
    await button(page, name).click();
    await last.scrollIntoViewIfNeeded();
  }

  await open(/^Groceries/, button(page, "Copy text"));
  await inspect(page, "scan-receipt");
  await button(page, "Show text").click();
  await inspect(page, "scan-text");
  await open(/^Faded letter/, button(page, "Try again"));
  await inspect(page, "scan-unread");
  await open(/^Licence/, button(page, "Read text"));
  await button(page, "Read text").click();
  await expect(text(page, "Reading page 1 of 1…")).toBeVisible();
  await inspect(page, "scan-reading");
});
