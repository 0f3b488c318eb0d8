import type { Core } from "../core";
import { undoChange } from "../tasks/changes";
import { completeTask } from "../tasks/completion";
import { snoozeTask } from "../tasks/handling";
import { SNOOZE_MINUTES, type ReminderResponse } from "./scheduler";
import { isStillOpen } from "./sync";

/** Does what a notification's button says. One left over from a finished occurrence must not tick the next. */
export async function answerReminder(
  core: Core,
  action: ReminderResponse["action"],
  target: ReminderResponse["target"]
) {
  if (target.kind !== "task" || !(await isStillOpen(core, target)))
    return { message: "That one is already taken care of." };
  if (action === "snooze") {
    await snoozeTask(core, target.id, SNOOZE_MINUTES);
    return { message: `Snoozed for ${SNOOZE_MINUTES} minutes.` };
  }
  const { change } = await completeTask(core, target.id);
  return { message: "Marked as done.", undo: () => undoChange(core, change) };
}
