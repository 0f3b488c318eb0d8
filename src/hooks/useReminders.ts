import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { deviceTimeZone } from "../platform/locale";
import { reminderScheduler } from "../platform/reminderScheduler";
import { restartApp } from "../platform/restart";
import { UserError } from "../services/errors";
import { answerReminder } from "../services/reminders/answer";
import { createReminderSync } from "../services/reminders/sync";
import { attempt, offerUndo, reportError, showNotice } from "./feedback";
import { whenUnlocked } from "./useAppLock";
import { onForeground, onLeaving } from "./useClock";
import { useCore } from "./useCore";
import { refreshReminderPermission, useReminderPermission } from "./useReminderPermission";
import { useSettings } from "./useSettings";

// Lets the screen paint, and a run of quick edits finish, before planning.
const SETTLE_MS = 400;
const TOP_UP_MS = 10 * 60_000;
const PLANNED_FROM = ["tasks", "notes", "app_state"];

/** Keeps the system's notifications in step with the database. */
export function useReminderSync() {
  const core = useCore();
  useEffect(() => {
    const sync = createReminderSync(core, reminderScheduler);
    const zoneAtStart = deviceTimeZone();
    let afresh = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function run() {
      clearTimeout(timer);
      timer = undefined;
      const syncing = sync(useSettings.getState(), afresh);
      afresh = false;
      syncing.catch(() =>
        reportError(new UserError("Reminders couldn't be scheduled. Reopening the app tries again."))
      );
    }

    function soon() {
      timer ??= setTimeout(run, SETTLE_MS);
    }

    function onReturn() {
      // A phone's JavaScript keeps the old time zone until it restarts.
      if (deviceTimeZone() !== zoneAtStart) return restartApp();
      afresh = true;
      void attempt(refreshReminderPermission);
      soon();
    }

    onReturn();
    const topUp = setInterval(soon, TOP_UP_MS);
    const stops = [
      onForeground(onReturn),
      // Timers stop in the background, so a waiting plan is made at once.
      onLeaving(() => timer !== undefined && run()),
      core.db.onChange((tables) => PLANNED_FROM.some((table) => tables.has(table)) && soon()),
      useSettings.subscribe(soon),
      useReminderPermission.subscribe(soon)
    ];
    return () => {
      clearTimeout(timer);
      clearInterval(topUp);
      stops.forEach((stop) => stop());
    };
  }, [core]);
}

/** Acts on a tap on a notification, once the app is unlocked. */
export function useReminderResponses() {
  const core = useCore();
  const navigation = useNavigation();
  useEffect(
    () =>
      reminderScheduler.onResponse(({ action, target }) =>
        attempt(async () => {
          await whenUnlocked();
          if (target.kind === "note") return navigation.navigate("Note", { id: target.id });
          if (target.kind !== "tasks" && action === "open") return navigation.navigate("Task", { id: target.id });
          if (target.kind === "tasks") return navigation.navigate("Tabs", { screen: "Tasks" }, { pop: true });
          const { message, undo } = await answerReminder(core, action, target);
          return undo ? offerUndo(message, undo) : showNotice(message);
        })
      ),
    [core, navigation]
  );
}
