// CCITT Group 4 (ITU-T T.6), which makes a page of text about a third smaller than deflate does.
import type { Breathe, Size } from "../imaging/device";

/** Rows of one bit a pixel, 1 for white. Each row starts with a spare byte, as in a PNG, and is padded with white. */
export type BitRows = Size & { data: Uint8Array | Uint8ClampedArray; rowBytes: number };

// The codes for runs of 0 to 63, then of 64, 128 and so on. Each is written with a leading 1 that marks its length.
const LONG_RUNS = "808 80c 80d 1012 1013 1014 1015 1016 1017 101c 101d 101e 101f";
const WHITE_RUNS = codesOf(`
  135 47 17 18 1b 1c 1e 1f 33 34 27 28 48 43 74 75 6a 6b a7 8c 88 97 83 84 a8 ab 93 a4 98 102 103 11a
  11b 112 113 114 115 116 117 128 129 12a 12b 12c 12d 104 105 10a 10b 152 153 154 155 124 125 158 159 15a 15b 14a 14b 132 133 134
  3b 32 57 b7 136 137 164 165 168 167 2cc 2cd 2d2 2d3 2d4 2d5 2d6 2d7 2d8 2d9 2da 2db 298 299 29a 58 29b ${LONG_RUNS}`);
const BLACK_RUNS = codesOf(`
  437 a 7 6 b 13 12 23 45 44 84 85 87 104 107 218 417 418 408 867 868 86c 837 828 817 818 10ca 10cb 10cc 10cd 1068 1069
  106a 106b 10d2 10d3 10d4 10d5 10d6 10d7 106c 106d 10da 10db 1054 1055 1056 1057 1064 1065 1052 1053 1024 1037 1038 1027
  1028 1058 1059 102b 102c 105a 1066 1067 40f 10c8 10c9 105b 1033 1034 1035 206c 206d 204a 204b 204c 204d 2072 2073 2074
  2075 2076 2077 2052 2053 2054 2055 205a 205b 2064 2065 ${LONG_RUNS}`);
/** For a change from three pixels left of the one above to three right of it. */
const VERTICAL = codesOf("82 42 a 3 b 43 83");
const PASS = 0x11;
const HORIZONTAL = 0x9;
const END_OF_LINE = 0x1001;
const LONGEST_RUN = 2560;

/** Null when the result would pass `maxBytes`, as it can for a halftone. */
export async function encodeGroup4(rows: BitRows, maxBytes: number, breathe: Breathe) {
  const { width, height } = rows;
  const out = new Uint8Array(maxBytes);
  let [length, pending, pendingBits] = [0, 0, 0];

  function put(code: number) {
    const bits = 31 - Math.clz32(code);
    pending = (pending << bits) | (code ^ (1 << bits));
    for (pendingBits += bits; pendingBits >= 8;) out[length++] = pending >> (pendingBits -= 8);
  }

  function putRun(run: number, codes: number[]) {
    for (; run >= LONGEST_RUN + 64; run -= LONGEST_RUN) put(codes[63 + LONGEST_RUN / 64]!);
    if (run >= 64) put(codes[63 + (run >> 6)]!);
    put(codes[run & 63]!);
  }

  let above = [width, width, width];
  for (let y = 0; y < height && length <= maxBytes; y++) {
    // Changes at even indexes are to black.
    const changes = changesIn(rows, y);
    for (let position = -1, next = 0, reference = 0; position < width;) {
      while (reference > 0 && above[reference - 1]! > position) reference--;
      while (above[reference]! <= position || (reference & 1) !== (next & 1)) reference++;
      const change = changes[next]!;
      const shift = change - above[reference]!;
      if (above[reference + 1]! < change) {
        put(PASS);
        position = above[reference + 1]!;
      } else if (shift >= -3 && shift <= 3) {
        put(VERTICAL[shift + 3]!);
        position = changes[next++]!;
      } else {
        put(HORIZONTAL);
        putRun(change - Math.max(position, 0), next & 1 ? BLACK_RUNS : WHITE_RUNS);
        putRun(changes[next + 1]! - change, next & 1 ? WHITE_RUNS : BLACK_RUNS);
        position = changes[next + 1]!;
        next += 2;
      }
    }
    above = changes;
    if ((y & 15) === 0) await breathe();
  }
  [END_OF_LINE, END_OF_LINE, 0x80].forEach(put);
  return length > maxBytes ? null : out.slice(0, length);
}

function changesIn({ data, width, rowBytes }: BitRows, y: number) {
  const changes: number[] = [];
  let unchanged = 255;
  for (let at = y * rowBytes + 1, x = 0; x < width; at++, x += 8) {
    const byte = data[at]!;
    if (byte === unchanged) continue;
    for (let bit = 0; bit < 8 && x + bit < width; bit++) {
      if (((byte ^ unchanged) & (128 >> bit)) === 0) continue;
      changes.push(x + bit);
      unchanged ^= 255;
    }
  }
  changes.push(width, width, width);
  return changes;
}

function codesOf(hexCodes: string) {
  return hexCodes
    .trim()
    .split(/\s+/)
    .map((code) => parseInt(code, 16));
}
