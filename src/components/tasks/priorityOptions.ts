import type { Task } from "../../services/database/schema";
import { PRIORITY_NAMES } from "../../services/tasks/labels";
import type { Option } from "../Choice";

export const PRIORITY_OPTIONS: Option<Task["priority"]>[] = (["low", "med", "high"] as const).map((value) => ({
  value,
  label: PRIORITY_NAMES[value]
}));
