import type { Accent } from "../../theme/colors";
import type { WeekStart } from "../dates";

export type Layout = "list" | "grid";

export type Settings = {
  theme: "light" | "dark" | "system";
  accent: Accent;
  notesLayout: Layout;
  filesLayout: Layout;
  currency: string;
  weekStart: WeekStart;
  adConsent: "unknown" | "personalized" | "nonPersonalized";
  taskSort: "deadline" | "priority" | "manual";
  /** When a task without a time rings. */
  reminderTime: string;
  quietHours: { from: string; to: string } | null;
  morningSummaryTime: string | null;
  scanQuality: "small" | "standard" | "high";
  readScans: boolean;
  appLock: boolean;
};

export type DeviceLocale = { tag: string; region: string | null; currency: string | null; weekStart: WeekStart };

export function defaultSettings(locale: DeviceLocale): Settings {
  return {
    theme: "system",
    accent: "blue",
    notesLayout: "list",
    filesLayout: "list",
    currency: locale.currency ?? "USD",
    weekStart: locale.weekStart,
    adConsent: "unknown",
    taskSort: "deadline",
    reminderTime: "09:00",
    quietHours: null,
    morningSummaryTime: null,
    scanQuality: "standard",
    readScans: true,
    appLock: false
  };
}

export function writesDayFirst(localeTag: string) {
  const sample = new Date(2023, 10, 22).toLocaleDateString(`${localeTag}-u-nu-latn-ca-gregory`);
  return sample.indexOf("22") < sample.indexOf("11");
}
