import type { Page } from "@playwright/test";

import { createTask } from "../src/services/tasks/editing";
import { openSeeded } from "./support/seed";
import { button, expect, field } from "./support/test";

export const TODAY = "2027-01-06";

/** Opens `path` at 10:00 on Wednesday 6 January 2027, UTC. `fill` gets a shorthand for adding a task. */
export async function openTasks(page: Page, fill = async (_add, _core) => {}, path = "/tasks", time = "10:00") {
  await page.clock.setFixedTime(`${TODAY}T${time}Z`);
  await openSeeded(page, path, (core) => {
    core.setNow(`${TODAY}T${time}`);
    return fill((title, values, parentId) => createTask(core, { title, ...values }, parentId), core);
  });
}

export const box = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });
export const radio = (page: Page, name: string | RegExp) => page.getByRole("radio", { name, exact: true });
export const sheet = (page: Page, name: string) => page.getByRole("dialog", { name, exact: true });
export const row = (page: Page, title: string) => button(page, new RegExp(`^${title}(,|$)`));

/** The headings and rows from top to bottom, as "Today: A, B; Done:". A recycled row's place in the page says nothing. */
export function expectList(page: Page, outline: string) {
  const read = () =>
    [...document.querySelectorAll("h2:has([dir=auto]), [role=checkbox][aria-label]")]
      .filter((element) => element.checkVisibility() && !element.closest("[role=dialog]"))
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.getAttribute("aria-label") ?? `; ${element.querySelector("[dir=auto]").textContent}:`)
      .join(", ")
      .replaceAll(", ;", ";")
      .replaceAll(":,", ":")
      .slice(2);
  return expect.poll(() => page.evaluate(read)).toBe(outline);
}

export async function quickAdd(page: Page, words: string) {
  await button(page, "New task").click();
  await field(page, "Title").fill(words);
}

export async function rowAction(page: Page, title: string, action: string) {
  await button(page, `Options for ${title}`).click();
  await button(sheet(page, title), action).click();
}

export async function tabAction(page: Page, action: string) {
  await button(page, "More for tasks").click();
  await button(page, action).click();
}

export async function dragBy(page: Page, target, x: number, y: number) {
  await target.hover();
  const bounds = await target.boundingBox();
  const [startX, startY] = [bounds.x + bounds.width / 2, bounds.y + bounds.height / 2];
  await page.mouse.down();
  await page.mouse.move(startX + x, startY + y, { steps: 12 });
  await page.mouse.up();
}
