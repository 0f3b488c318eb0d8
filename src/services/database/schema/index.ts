// A column whose name ends in "uri" holds a path in the file store. Backup, deletion and the sweep rely on that.
export * from "./files";
export * from "./journal";
export * from "./money";
export * from "./notes";
export * from "./recognition";
export * from "./scans";
export * from "./state";
export * from "./tasks";
