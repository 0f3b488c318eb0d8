import type { Quad, TextLine } from "../../types/geometry";
import type { FileStore, PickedFile } from "../storage/fileStore";
import type { AddFile } from "../storage/newFiles";

export type PageFilter = "original" | "color" | "gray" | "bw";
export type ScanQuality = "small" | "standard" | "high";
export type DocType = "receipt" | "document" | "idCard" | "note";
export type Paper = "a4" | "letter";

/** All that decides how a page looks. */
export type PageRecipe = {
  sourceUri: string;
  /** In fractions of the source's width and height. Null keeps the whole image. */
  corners: Quad | null;
  /** Clockwise, after flattening. */
  quarterTurns: number;
  filter: PageFilter;
  docType: DocType;
};

/** A stored source: an upright JPEG without metadata. `corners` is the page that was found in it. */
export type TakenPhoto = {
  sourceUri: string;
  width: number;
  height: number;
  corners: Quad | null;
  blurred: boolean;
  preview?: EncodedImage;
};

export type PreviewWish = { look: Omit<PageRecipe, "sourceUri" | "corners">; longSide: number };

export type EncodedImage = { bytes: Uint8Array; extension: "jpg" | "png"; width: number; height: number };

/** A JPEG, or a 1-bit PNG for black and white, which a PDF packs tighter. */
export type FinishedPage = EncodedImage & { bytesInPdf: number };

export type PdfPlan = {
  /** Finished pages. `lines` become a page's invisible text. */
  pages: { imageUri: string; lines?: TextLine[] | null }[];
  docType: DocType;
  paper: Paper;
  signal?: AbortSignal;
};

/**
 * Get it from `loadScanEngine()`, or `nodeScanEngine()` in Node. Calls may overlap: they queue, and previews never
 * wait for a page that is being finished. An aborted call rejects.
 */
export type ScanEngine = {
  /** For idle moments before the first photo. It never fails, and gives way to that photo. */
  warmUp(): Promise<void>;
  /**
   * Always releases `photo`. Refuses an unreadable or oversized image with a `UserError` that names it.
   * It draws the preview in `wish` too, sooner than a separate call could.
   */
  takeIn(photo: PickedFile, addFile: AddFile, wish?: PreviewWish): Promise<TakenPhoto>;
  detect(files: FileStore, sourceUri: string): Promise<Quad | null>;
  /** The page as it will be saved, at most `longSide` pixels long, as a JPEG. */
  preview(files: FileStore, recipe: PageRecipe, longSide: number, signal?: AbortSignal): Promise<EncodedImage>;

  finish(files: FileStore, recipe: PageRecipe, quality: ScanQuality, signal?: AbortSignal): Promise<FinishedPage>;
  /** Any stored image as a JPEG of at most `longSide`. */
  thumbnail(files: FileStore, imageUri: string, longSide: number): Promise<EncodedImage>;

  /** `sheets` is the PDF's page count: two sides of an ID card share one. */
  buildPdf(files: FileStore, plan: PdfPlan): Promise<{ bytes: Uint8Array; sheets: number }>;
};

const LETTER_REGIONS = ["US", "CA", "MX", "PR", "PH", "CL", "CO", "VE", "CR", "GT", "NI", "PA", "SV", "BZ"];

export function paperFor(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? "") ? "letter" : "a4";
}
