import { HomeScreen } from "../../screens/home/HomeScreen";
import { MoneyScreen } from "../../screens/money/MoneyScreen";
import { MoreScreen } from "../../screens/more/MoreScreen";
import { NotesScreen } from "../../screens/notes/NotesScreen";
import { TasksScreen } from "../../screens/tasks/TasksScreen";
import type { TabRoute } from "../routeTable";

export type TabParams = Record<"Home" | "Notes" | "Tasks" | "Money" | "More", undefined>;

export const tabRoutes: Record<keyof TabParams, TabRoute> = {
  Home: { path: "", icon: "home-outline", screen: () => HomeScreen },
  Notes: { path: "notes", icon: "document-text-outline", screen: () => NotesScreen },
  Tasks: { path: "tasks", icon: "checkbox-outline", screen: () => TasksScreen },
  Money: { path: "money", icon: "wallet-outline", screen: () => MoneyScreen },
  More: { path: "more", icon: "ellipsis-horizontal", screen: () => MoreScreen }
};
