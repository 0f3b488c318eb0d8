import type { Pixels } from "../../../types/geometry";

/** An upright photo. `pixelsAt` downsizes it by averaging until its long side is at most `longSide`. */
export type PhotoSampler = { width: number; height: number; pixelsAt(longSide: number): Promise<Pixels> };
