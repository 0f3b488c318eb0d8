import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { receiptDetails } from "../src/services/recognition/receipt/details";
import { scratchFolder } from "../src/test/nodeCore";
import { BRITISH_RECEIPT, receiptPhoto } from "../src/test/receipts";
import { expect, test } from "./support/test";

test.use({ offline: true });

test("the phones' web view page reads from file:// with no network", async ({ page }) => {
  test.setTimeout(900_000);
  const image = Buffer.from(await receiptPhoto(BRITISH_RECEIPT)).toString("base64");
  await page.addInitScript(playThePhone, [image, "bm90IGFuIGltYWdl"]);
  await page.goto(pathToFileURL(embeddedPage()).href);

  const answers = () => page.evaluate(() => window.answers);
  await expect.poll(answers, { timeout: 200_000 }).toHaveLength(2);
  const [{ lines }, refusal] = await answers();
  expect(receiptDetails(lines, false, "2027-01-06")).toEqual({
    total: "9.20",
    date: "2026-04-03",
    merchant: "Harbour Grocers Ltd"
  });
  expect(refusal).toHaveProperty("error");
});

/** The step of a release build that puts the page and public/ inside the app. */
function embeddedPage() {
  const folder = scratchFolder();
  const options = {
    platform: "ios",
    dev: "false",
    "entry-file": "src/platform/recognitionView.tsx",
    "bundle-output": join(folder, "main.js"),
    "assets-dest": folder
  };
  execFileSync(
    "npx",
    ["expo", "export:embed", ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])],
    {
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
    }
  );
  const bundle = join(folder, "www.bundle");
  return join(
    bundle,
    readdirSync(bundle).find((name) => name.endsWith(".html"))
  );
}

/** The native side of Expo's bridge: it hands over each image once the one before has been answered. */
function playThePhone(images) {
  const send = (type, data) => dispatchEvent(new CustomEvent("$$dom_event", { detail: { type, data } }));
  let asking;
  window.answers = [];
  window.ReactNativeWebView = {
    injectedObjectJson: () =>
      JSON.stringify({ EXPO_DOM_HOST_OS: "ios", initialProps: { names: ["nextImage", "report"], props: {} } }),
    postMessage(json) {
      const { type, data } = JSON.parse(json);
      if (type !== "$$native_action") return;
      const reply = ({ uid, actionId }, result) =>
        setTimeout(() => send("$$native_action_result", { uid, actionId, result }));
      if (data.actionId === "nextImage") {
        if (!asking) reply(data, images.shift());
        asking = data;
        return;
      }
      reply(data, null);
      if ("done" in data.args[0]) return;
      window.answers.push(data.args[0]);
      if (images.length > 0) reply(asking, images.shift());
    }
  };
}
