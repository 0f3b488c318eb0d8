import { DiaryEntryScreen } from "../../screens/journal/DiaryEntryScreen";
import { DiaryScreen } from "../../screens/journal/DiaryScreen";
import { MoodScreen } from "../../screens/journal/MoodScreen";
import type { RouteTable } from "../routeTable";

export type JournalParams = { Mood: undefined; Diary: undefined; DiaryEntry: { id?: string } | undefined };

export const journalRoutes: RouteTable<JournalParams> = {
  Mood: { path: "mood", screen: () => MoodScreen },
  Diary: { path: "diary", screen: () => DiaryScreen },
  DiaryEntry: { path: "diary/entry", screen: () => DiaryEntryScreen }
};
