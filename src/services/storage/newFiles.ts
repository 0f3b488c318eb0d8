import type { Core } from "../core";
import { copyBytes, sourceOf } from "./bytes";
import { FILES_FOLDER, type ByteSink, type ByteSource } from "./fileStore";
import { holdingPaths } from "./leftovers";

type Content = Uint8Array | ByteSource | ((write: ByteSink["write"]) => Promise<void>);

/** Writes a file under a new name and gives its path. */
export type AddFile = (content: Content, extension: string) => Promise<string>;

/**
 * The one way to put files on disk. A file is never overwritten: `job` adds new ones, then stores their paths in one
 * `db.write`. Whatever no record points to when it ends, for any reason, is removed.
 */
export function withNewFiles<T>(core: Core, job: (addFile: AddFile) => Promise<T>) {
  return holdingPaths(core, (held) =>
    job(async (content, extension) => {
      const path = `${FILES_FOLDER}/${core.newId()}.${/^[a-z0-9]{1,10}$/i.test(extension) ? extension : "bin"}`;
      held.add(path);
      const sink = await core.files.create(path);
      try {
        if (typeof content === "function") await content(sink.write);
        else await copyBytes(content instanceof Uint8Array ? sourceOf(content) : content, sink.write);
      } finally {
        await sink.close();
      }
      return path;
    })
  );
}
