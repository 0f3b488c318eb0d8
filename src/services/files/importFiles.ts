import type { Core } from "../core";
import { describeError, UserError } from "../errors";
import { findFolder } from "../folders/folderChanges";
import { shorten } from "../folders/names";
import { extensionOf } from "../storage/fileNames";
import type { ByteSource, PickedFile } from "../storage/fileStore";
import { withNewFiles } from "../storage/newFiles";
import { MAX_FILE_NAME_LENGTH, mediumOf, readableName } from "./fileLabels";
import { insertFileRecord } from "./fileRecords";

/** Gives a picture reduced to `width`, as a JPEG or, to keep its transparency, a PNG. */
export type Shrink = (picture: PickedFile, width: number, format: "jpeg" | "png") => Promise<ByteSource>;

type Options = { folderId: string | null; shrink: Shrink };

export const MAX_IMPORT_MB = 200;

const THUMBNAIL_WIDTH = 360;
// A larger picture could use up a phone's memory while it is decoded.
const MAX_THUMBNAIL_SOURCE_BYTES = 30e6;

/** Android's pickers can give a name without an extension. */
const USUAL_EXTENSIONS: Record<string, string> = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  "audio/mpeg": "mp3",
  "audio/mp4": "m4a",
  "text/plain": "txt"
};

/** Copies picked files into the app. One that is refused does not stop the others. */
export async function importFiles(core: Core, picked: PickedFile[], options: Options) {
  const ids: string[] = [];
  const refused: { name: string; reason: string }[] = [];
  for (const file of picked) {
    const name = shorten(readableName(file.name), MAX_FILE_NAME_LENGTH) || "Untitled";
    try {
      ids.push(await importFile(core, file, name, options));
    } catch (error) {
      refused.push({ name, reason: describeError(error) });
    }
    await file.release().catch(() => {});
  }
  return { ids, refused };
}

async function importFile(core: Core, file: PickedFile, name: string, { folderId, shrink }: Options) {
  if (file.size > MAX_IMPORT_MB * 1e6) throw new UserError(`It is over ${MAX_IMPORT_MB} MB, the limit for one file.`);
  return withNewFiles(core, async (addFile) => {
    const uri = await addFile(file, extensionOf(file.name) || (USUAL_EXTENSIONS[file.mime] ?? ""));
    const format = /^(png|gif|webp)$/.test(extensionOf(uri)) ? "png" : "jpeg";
    const drawable = mediumOf({ uri, mime: file.mime }) === "image" && file.size <= MAX_THUMBNAIL_SOURCE_BYTES;
    // A picture that this device cannot read is still worth keeping.
    const thumbnail = drawable ? await shrink(file, THUMBNAIL_WIDTH, format).catch(() => null) : null;
    const thumbnailUri = thumbnail && (await addFile(thumbnail, format));
    return core.db.write(async (sql) => {
      if (folderId) await findFolder(sql, folderId);
      return insertFileRecord(core, sql, {
        name,
        kind: "import",
        mime: file.mime,
        uri,
        thumbnailUri,
        sizeBytes: file.size,
        extraBytes: thumbnail?.size ?? 0,
        folderId
      });
    });
  });
}
