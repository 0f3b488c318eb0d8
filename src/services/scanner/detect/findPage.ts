import type { Point, Quad } from "../../../types/geometry";
import type { PhotoSampler } from "./photoSampler";

export type { PhotoSampler };

/** The page's corners in fractions of the photo's width and height, or null to keep the photo whole. */
export async function findPage(photo: PhotoSampler): Promise<Quad | null> {
  const { data, width, height } = await photo.pixelsAt(128);
  const levels = Array.from({ length: width * height }, (_, at) => data[at * 4 + 2]!);
  const threshold = (Math.max(...levels) + levels.reduce((sum, level) => sum + level) / levels.length) / 2;
  const paper = levels.flatMap((level, at): Point[] =>
    level > threshold ? [[((at % width) + 0.5) / width, (Math.floor(at / width) + 0.5) / height]] : []
  );
  if (paper.length < levels.length / 20) return null;
  const furthest = (dx: number, dy: number) =>
    paper.reduce((best, point) => (point[0] * dx + point[1] * dy > best[0] * dx + best[1] * dy ? point : best));
  const quad: Quad = [furthest(-1, -1), furthest(1, -1), furthest(1, 1), furthest(-1, 1)];
  return quad.flat().some((value) => value < 0.01 || value > 0.99) ? null : quad;
}
