import { eq } from "drizzle-orm";

import type { Core } from "../core";
import type { Sql } from "../database/database";
import { tasks } from "../database/schema";
import { stateSlot } from "../database/state";

/** While it runs `endsAt` is set, so the clock does the counting. While it is paused `leftMs` is. */
export type FocusTimer = { taskId: string; lengthMs: number; endsAt: number | null; leftMs: number | null };

export const focusTimer = stateSlot<FocusTimer>("focusTimer");

export function readFocusTimer(core: Core) {
  return core.db.read(async (sql) => {
    const timer = await focusTimer.get(sql);
    if (!timer) return null;
    const task = await sql.select({ title: tasks.title }).from(tasks).where(eq(tasks.id, timer.taskId)).get();
    return task ? { ...timer, title: task.title } : null;
  });
}

export function timeLeft({ endsAt, leftMs, lengthMs }: FocusTimer, now: number) {
  return Math.min(lengthMs, Math.max(0, endsAt === null ? (leftMs ?? 0) : endsAt - now));
}

/** There is one timer: this replaces any other. */
export function startFocus(core: Core, taskId: string, minutes: number) {
  const lengthMs = minutes * 60_000;
  return core.db.write((sql) =>
    focusTimer.set(sql, { taskId, lengthMs, endsAt: core.now().getTime() + lengthMs, leftMs: null })
  );
}

export function setFocusPaused(core: Core, paused: boolean) {
  return core.db.write(async (sql) => {
    const timer = await focusTimer.get(sql);
    if (!timer) return;
    const now = core.now().getTime();
    const left = timeLeft(timer, now);
    await focusTimer.set(sql, { ...timer, endsAt: paused ? null : now + left, leftMs: paused ? left : null });
  });
}

export function stopFocus(core: Core) {
  return core.db.write((sql) => focusTimer.clear(sql));
}

/** A task that is ticked or deleted takes its timer along. */
export async function stopFocusOn(sql: Sql, finished: { id: string }[]) {
  const timer = await focusTimer.get(sql);
  if (timer && finished.some(({ id }) => id === timer.taskId)) await focusTimer.clear(sql);
}
