import type { Pixels } from "../../../types/geometry";
import { type FeatureMap, ONE } from "./network";

const CHANNELS = 4;
const RANGE = 3 * ONE;

/**
 * What the networks see: brightness, two colour differences and fine detail, each against the image's mean. Large values
 * are flattened, so that white paper on a white desk still registers beside a black cable.
 */
export function featuresOf({ data: rgba, width, height }: Pixels): FeatureMap {
  const count = width * height;
  const lumas = new Int32Array(count);
  let [lumaTotal, redTotal, blueTotal] = [0, 0, 0];
  for (let pixel = 0, at = 0; pixel < count; pixel++, at += 4) {
    const green = rgba[at + 1]!;
    lumaTotal += lumas[pixel] = rgba[at]! + 2 * green + rgba[at + 2]!;
    redTotal += rgba[at]! - green;
    blueTotal += rgba[at + 2]! - green;
  }
  const lumaCurve = curve(0, 1020, lumaTotal / count, 64 * 4);
  const redCurve = curve(-255, 255, redTotal / count, 24);
  const blueCurve = curve(-255, 255, blueTotal / count, 24);

  const data = new Int32Array(count * CHANNELS);
  for (let y = 0, pixel = 0, at = 0; y < height; y++) {
    const up = y > 0 ? width : 0;
    const down = y < height - 1 ? width : 0;
    for (let x = 0; x < width; x++, pixel++, at += 4) {
      const luma = lumas[pixel]!;
      const beside = lumas[x > 0 ? pixel - 1 : pixel]! + lumas[x < width - 1 ? pixel + 1 : pixel]!;
      data[at] = lumaCurve[luma]!;
      data[at + 1] = redCurve[rgba[at]! - rgba[at + 1]! + 255]!;
      data[at + 2] = blueCurve[rgba[at + 2]! - rgba[at + 1]! + 255]!;
      data[at + 3] = DETAIL_CURVE[4 * luma - beside - lumas[pixel - up]! - lumas[pixel + down]! + 4080]!;
    }
  }
  return { data, width, height, channels: CHANNELS };
}

/** A table for the values `from` to `to`, which reaches half its range at `knee` from the `centre`. */
function curve(from: number, to: number, centre: number, knee: number) {
  const table = new Int32Array(to - from + 1);
  for (let at = 0; at < table.length; at++) {
    const value = at + from - centre;
    table[at] = (RANGE * value) / ((value < 0 ? -value : value) + knee);
  }
  return table;
}

const DETAIL_CURVE = curve(-4080, 4080, 0, 6 * 16);
