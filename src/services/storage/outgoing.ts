import type { ByteSink } from "./fileStore";

/** A file on its way out of the app: a path in the file store, or bytes made for the occasion. */
export type OutgoingFile = { name: string; mime: string } & (
  { path: string } | { bytes: Uint8Array; extension: string }
);

/** Where a large file is streamed on its way out. `deliver` hands it over; `discard` removes what was written. */
export type Destination = ByteSink & { deliver(): Promise<void>; discard(): Promise<void> };
