import { NoteFilingScreen } from "../../screens/notes/NoteFilingScreen";
import { NoteScreen } from "../../screens/notes/NoteScreen";
import type { NoteType } from "../../services/notes/noteInput";
import type { RouteTable } from "../routeTable";

export type NoteParams = {
  /** Without an id, a new note that starts with the other values. */
  Note: { id?: string; type?: NoteType; folderId?: string; categoryId?: string } | undefined;
  NoteFiling: undefined;
};

export const noteRoutes: RouteTable<NoteParams> = {
  Note: { path: "notes/edit", screen: () => NoteScreen },
  NoteFiling: { path: "notes/filing", screen: () => NoteFilingScreen }
};
