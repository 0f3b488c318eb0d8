import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Quad } from "../../../types/geometry";
import { folders, storedFiles } from "./files";

const filter = () => text({ enum: ["original", "color", "gray", "bw"] }).notNull();
const quality = () => text({ enum: ["small", "standard", "high"] }).notNull();
const paper = () => text({ enum: ["a4", "letter"] }).notNull();

/** What a saved scan was made with, so that rebuilding or editing it changes nothing else. */
export const scans = sqliteTable("scans", {
  fileId: text()
    .primaryKey()
    .references(() => storedFiles.id, { onDelete: "cascade" }),
  quality: quality(),
  paper: paper()
});

/** The pages of a saved scan. A page whose picture changes gets a new id. */
export const scanPages = sqliteTable(
  "scan_pages",
  {
    id: text().primaryKey(),
    fileId: text()
      .notNull()
      .references(() => storedFiles.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    /** The untouched photo. A backup may leave it out; the finished image then stands in for it. */
    sourceUri: text(),
    corners: text({ mode: "json" }).$type<Quad>(),
    quarterTurns: integer().notNull(),
    filter: filter(),
    /** The finished page, a JPEG or a 1-bit PNG. An edit writes a new file, so the path changes with the picture. */
    imageUri: text().notNull(),
    thumbnailUri: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** What the page adds to a PDF, which packs black and white tighter than a PNG does. */
    bytesInPdf: integer()
  },
  (table) => [index("scan_pages_by_file").on(table.fileId, table.position)]
);

/** A scan in progress, or unsaved changes to the scan `fileId`. */
export const scanDrafts = sqliteTable(
  "scan_drafts",
  {
    id: text().primaryKey(),
    fileId: text().references(() => storedFiles.id, { onDelete: "cascade" }),
    /** Empty until the user types one. */
    name: text().notNull(),
    folderId: text().references(() => folders.id, { onDelete: "set null" }),
    docType: text({ enum: storedFiles.docType.enumValues }).notNull(),
    format: text({ enum: ["pdf", "images"] }).notNull(),
    quality: quality(),
    paper: paper(),
    /** The filter that new pages start with. */
    filter: filter(),
    /** False while discarding it would lose nothing. */
    edited: integer({ mode: "boolean" }).notNull(),
    updatedAt: integer().notNull()
  },
  (table) => [index("scan_drafts_by_file").on(table.fileId)]
);

export const draftPages = sqliteTable(
  "draft_pages",
  {
    id: text().primaryKey(),
    draftId: text()
      .notNull()
      .references(() => scanDrafts.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    /** A deleted page stays for undo until the draft ends. */
    removed: integer({ mode: "boolean" }).notNull().default(false),
    /** A photo as the camera or gallery gave it, waiting to become the source. */
    photoUri: text(),
    photoName: text(),
    sourceUri: text(),
    blurred: integer({ mode: "boolean" }).notNull().default(false),
    corners: text({ mode: "json" }).$type<Quad>(),
    quarterTurns: integer().notNull().default(0),
    filter: filter(),
    previewUri: text(),
    thumbnailUri: text(),
    /** Each key says what its picture was made from. The picture is out of date once the page no longer matches. */
    previewKey: text(),
    imageKey: text(),
    imageUri: text(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    sizeBytes: integer().notNull().default(0),
    bytesInPdf: integer()
  },
  (table) => [index("draft_pages_by_draft").on(table.draftId, table.position)]
);

export type ScanPage = typeof scanPages.$inferSelect;
export type DraftPage = typeof draftPages.$inferSelect;
