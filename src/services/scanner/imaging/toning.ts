import type { Pixels } from "../../../types/geometry";
import type { BitRows } from "../pdf/faxCoding";
import type { Size } from "./device";
import type { ToneMap } from "./filters";

/** A page being filled, white to begin with: RGBA, or rows of one bit a pixel laid out as in a PNG. */
export type Sheet = BitRows & { format: "color" | "gray" | "bits" };

/** Makes up for the softness of the lens and of resampling. */
const SHARPENING = 0.22;
/** The same step the other way averages a pixel with its four neighbours. */
const SMOOTHING = -0.2;
/** On a grainy page, sharpening gives way to smoothing between these output levels. */
const PRINT_LEVEL = 120;
const GRAIN_LEVEL = 190;
/** The harder ink is stretched, the more black print picks up a tint. Tints this weak are dropped. */
const FALSE_TINT = 0.12;

export function blankSheet({ width, height }: Size, format: Sheet["format"]): Sheet {
  if (format !== "bits")
    return { width, height, format, rowBytes: width * 4, data: new Uint8ClampedArray(width * height * 4).fill(255) };
  const rowBytes = 1 + Math.ceil(width / 8);
  const data = new Uint8Array(rowBytes * height).fill(255);
  // A PNG row starts with its filter type, here none.
  for (let y = 0; y < height; y++) data[y * rowBytes] = 0;
  return { width, height, format, rowBytes, data };
}

/**
 * Writes one row of the flattened page through the tone map. This is the one loop over every pixel, and a phone interprets it, so
 * bare paper, which is most of a page, is passed over after three comparisons.
 */
export function toneRow(sheet: Sheet, { data }: Pixels, y: number, map: ToneMap) {
  const { data: out, width, rowBytes } = sheet;

  const { grainy } = map;
  const up = y > 0 ? width * 4 : 0;
  const down = y < sheet.height - 1 ? width * 4 : 0;
  const tones = tonesOfRow(map, ((y + 0.5) * map.height) / sheet.height - 0.5);
  const cellWidth = width / map.width;
  const inColor = sheet.format === "color";
  const inBits = sheet.format === "bits";
  const rowStart = y * rowBytes;
  let at = y * width * 4;

  // Each run of pixels lies between the centres of two cells.
  for (let cell = -1, x = 0; x < width; cell++) {
    const centre = (cell + 0.5) * cellWidth - 0.5;
    const end = Math.min(width, centre + cellWidth);
    if (x >= end) continue;
    const left = cell < 0 ? 0 : cell * 4;
    const right = cell + 1 < map.width ? cell * 4 + 4 : left;
    const redGain = tones[left]!;
    const greenGain = tones[left + 1]!;
    const blueGain = tones[left + 2]!;
    const offset = tones[left + 3]!;
    const redRise = tones[right]! - redGain;
    const greenRise = tones[right + 1]! - greenGain;
    const blueRise = tones[right + 2]! - blueGain;
    const offsetRise = tones[right + 3]! - offset;
    const white = 255 + offset + (offsetRise > 0 ? offsetRise : 0);
    const redWhite = white / (redRise < 0 ? redGain + redRise : redGain);
    const greenWhite = white / (greenRise < 0 ? greenGain + greenRise : greenGain);
    const blueWhite = white / (blueRise < 0 ? blueGain + blueRise : blueGain);

    for (; x < end; x++, at += 4) {
      const seen = data[at + 1]!;
      if (seen >= greenWhite && data[at]! >= redWhite && data[at + 2]! >= blueWhite) continue;
      const around =
        (x > 0 ? data[at - 3]! : seen) +
        (x < width - 1 ? data[at + 5]! : seen) +
        data[at + 1 - up]! +
        data[at + 1 + down]!;
      const along = (x - centre) / cellWidth;
      const less = offset + offsetRise * along;
      const gain = greenGain + greenRise * along;
      const grain = grainy ? (((around + seen) / 5) * gain - less - PRINT_LEVEL) / (GRAIN_LEVEL - PRINT_LEVEL) : 0;
      const edge =
        (4 * seen - around) *
        (grain <= 0 ? SHARPENING : grain >= 1 ? SMOOTHING : SHARPENING + (SMOOTHING - SHARPENING) * grain);
      const red = (data[at]! + edge) * (redGain + redRise * along) - less;
      const green = (seen + edge) * gain - less;
      const blue = (data[at + 2]! + edge) * (blueGain + blueRise * along) - less;
      const gray = (red + 2 * green + blue) / 4;
      if (inBits) {
        if (gray < 128) out[rowStart + 1 + (x >> 3)]! ^= 128 >> (x & 7);
        continue;
      }
      const tint = inColor ? Math.abs(red - green) + Math.abs(blue - green) : 0;
      const falseTint = less * FALSE_TINT;
      const saturation = tint <= falseTint || !inColor ? 0 : tint >= 2 * falseTint ? 1 : tint / falseTint - 1;
      const to = rowStart + x * 4;
      out[to] = gray + (red - gray) * saturation;
      out[to + 1] = gray + (green - gray) * saturation;
      out[to + 2] = gray + (blue - gray) * saturation;
    }
  }
}

function tonesOfRow({ values, width, height }: ToneMap, position: number) {
  const row = Math.max(0, Math.floor(position));
  const share = Math.max(0, position - row);
  const upper = row * width * 4;
  const lower = Math.min(height - 1, row + 1) * width * 4;
  const tones = values.slice(upper, upper + width * 4);
  for (let index = 0; index < tones.length; index++) tones[index]! += (values[lower + index]! - tones[index]!) * share;
  return tones;
}
