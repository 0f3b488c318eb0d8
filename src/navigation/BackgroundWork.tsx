import { RecognitionHost } from "../components/recognition/RecognitionHost";
import { useTaskUpkeep } from "../hooks/tasks/useTaskUpkeep";
import { useHousekeeping } from "../hooks/useHousekeeping";
import { useReminderResponses, useReminderSync } from "../hooks/useReminders";
import { useWarmUp } from "./useWarmUp";

/** Jobs that run for as long as the app is open. */
export function BackgroundWork() {
  useReminderSync();
  useReminderResponses();
  useTaskUpkeep();
  useHousekeeping();
  useWarmUp();
  return <RecognitionHost />;
}
