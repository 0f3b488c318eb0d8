import { sourceOf } from "../services/storage/bytes";
import type { PickedFile } from "../services/storage/fileStore";

/** A file as a picker or recorder hands it over. `released` tells whether its temporary copy was given back. */
export function pickedFile(name: string, content: string | Uint8Array = name, mime = "application/octet-stream") {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const file: PickedFile & { released: boolean } = {
    ...sourceOf(bytes),
    name,
    mime,
    uri: `picked:${name}`,
    released: false,
    release: async () => void (file.released = true)
  };
  return file;
}
