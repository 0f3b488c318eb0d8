/** A file on its way out of the app: a path in the file store, or bytes made for the occasion. */
export type OutgoingFile = { name: string; mime: string } & (
  { path: string } | { bytes: Uint8Array; extension: string }
);
