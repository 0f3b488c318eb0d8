import type { Size } from "./device";

export function scaled({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function longSideOf({ width, height }: Size) {
  return Math.max(width, height);
}

export function areaOf({ width, height }: Size) {
  return width * height;
}

export function withinLongSide(size: Size, longSide: number) {
  return scaled(size, Math.min(1, longSide / longSideOf(size)));
}

/** The long side over the short one. */
export function elongationOf(size: Size) {
  return longSideOf(size) / Math.min(size.width, size.height);
}
