import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test } from "./test";

const SIZES = { small: { width: 320, height: 568 }, tablet: { width: 834, height: 1112 } };
const SETTLE_MS = 350;

/**
 * Checks what is on screen, light and dark: no axe violation, no target under 44 px.
 * Under `npm run screenshots` it also saves pictures, at three sizes and with doubled text.
 */
export async function inspect(page: Page, name: string) {
  const saving = test.info().project.name === "screenshots";
  const save = async (variant: string) => {
    await page.waitForTimeout(SETTLE_MS);
    if (saving) await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
  };
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await save(colorScheme);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
    expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(smallTargets), `${name}: targets under 44 px`).toEqual([]);
  if (!saving) return;

  const usual = page.viewportSize();
  for (const [variant, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    await save(variant);
  }
  await page.setViewportSize(usual);
  const restoreText = await page.evaluateHandle(doubleText);
  await save("large-text");
  await restoreText.evaluate((restore) => restore());
}

function smallTargets() {
  const controls = "button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";
  return [...document.querySelectorAll(controls)]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && height > 0 && Math.min(width, height) < 43.5;
    })
    .map((control) => control.getAttribute("aria-label") ?? control.textContent);
}

/** As a phone's 200% text setting does: words grow, up to any limit they set, and icons do not. */
function doubleText() {
  const changes = [...document.querySelectorAll("[dir=auto], input, textarea")]
    .map((element) => ({ element, before: element.style.cssText, style: getComputedStyle(element) }))
    .filter(({ style }) => !/ionicons/i.test(style.fontFamily))
    .map((change) => ({
      ...change,
      size: parseFloat(change.style.fontSize),
      line: parseFloat(change.style.lineHeight)
    }));
  for (const { element, size, line } of changes) {
    const scale = Number(element.dataset.maxScale ?? 2);
    Object.assign(element.style, { fontSize: `${size * scale}px`, lineHeight: line ? `${line * scale}px` : "" });
  }
  return () => changes.forEach(({ element, before }) => (element.style.cssText = before));
}
