/** In points. */
export type Paper = { width: number; height: number; margin: number };

export type PrintedPdf = { bytes: Uint8Array; pageCount: number | null };

/** Gives null where the page goes to a print dialog and no file comes back, as in a browser. */
export type Printer = (html: string, paper: Paper) => Promise<PrintedPdf | null>;
