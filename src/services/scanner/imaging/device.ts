import type { Skia, SkImage } from "@shopify/react-native-skia";

import type { Pixels } from "../../../types/geometry";
import type { PickedFile } from "../../storage/fileStore";

export type Size = { width: number; height: number };

/** Runs one long Skia call where it cannot hold up the screens. `work` is a worklet: it may use only its arguments. */
export type Aside = <Args extends unknown[], Result>(work: (...args: Args) => Result, ...args: Args) => Promise<Result>;

export type Graphics = { skia: typeof Skia; aside: Aside };

export type JpegTarget = { quality: number; maxBytes: number };

/** A decoded image: upright, and on white where it was transparent. */
export type Picture = Size & {
  /** Downsized by averaging. The caller disposes of it. */
  imageAt(size: Size): Promise<SkImage>;
  pixelsAt(size: Size): Promise<Pixels>;
  jpegAt(size: Size, target: JpegTarget): Promise<Uint8Array>;
  close(): void;
};

/** What differs between a phone, a browser and Node. */
export type ImagingDevice = Graphics & {
  /** Null when the bytes are not an image that it can read. */
  decode(bytes: Uint8Array): Promise<Picture | null>;
  /** A quicker JPEG encoder than Skia's. It uses up `pixels`. */
  encode?(pixels: Pixels, target: JpegTarget): Promise<Uint8Array>;
  /** Whether code is compiled as it runs, so that a first page is much slower than a second. Hermes only interprets. */
  speedsUpWithUse?: boolean;
  /** The system's own decoder, for what `decode` cannot read. Gives a JPEG. */
  convert?(photo: PickedFile): Promise<Uint8Array>;
};

/** Awaited between slices of work: it lets the screen draw, and rejects once the job is cancelled. */
export type Breathe = () => Promise<void>;
