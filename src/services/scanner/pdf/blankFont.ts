/** In thousandths of the font size. Together they are a line's whole height. */
export const ASCENT = 800;
export const DESCENT = -200;

/**
 * A TrueType font whose second glyph, a plain box, stands for every character. The text is never drawn, so it needs no
 * letter shapes, and no script is left out. Some readers cannot select an empty glyph.
 */
export function blankFontFile() {
  const bounds = [0, DESCENT, 500, ASCENT];
  const fourPointsOnCurve = [0x0101, 0x0101];
  const box = [1, ...bounds, 3, 0, ...fourPointsOnCurve, 0, 0, 500, 0, DESCENT, 1000, 0, -1000];
  // Each table in 16-bit words, in the order of their tags.
  const tables = Object.entries({
    cmap: [0, 1, 1, 0, 0, 12, 6, 10, 0, 0, 0],
    glyf: box,
    head: [1, 0, 1, 0, 0, 0, 0x5f0f, 0x3cf5, 0, 1000, ...zeros(8), ...bounds, 0, 8, 2, 0, 0],
    hhea: [1, 0, ASCENT, DESCENT, 0, 500, 0, 0, 500, 1, ...zeros(7), 2],
    hmtx: [500, 0, 500, 0],
    loca: [0, 0, box.length],
    maxp: [1, 0, 2, 4, 1, 0, 0, 1, ...zeros(8)],
    post: [3, 0, ...zeros(14)]
  });

  const directory = [1, 0, tables.length, 128, 3, 0];
  const body: number[] = [];
  for (const [tag, words] of tables) {
    const [a, b, c, d] = new TextEncoder().encode(tag);
    const sum = words.reduce((total, word, index) => (total + ((word & 0xffff) << (index % 2 ? 0 : 16))) >>> 0, 0);
    const offset = 12 + 16 * tables.length + 2 * body.length;
    directory.push((a! << 8) | b!, (c! << 8) | d!, sum >>> 16, sum, 0, offset, 0, 2 * words.length);
    body.push(...words, ...zeros(words.length % 2));
  }
  return bigEndian([...directory, ...body]);
}

export function bigEndian(words: number[]) {
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word]));
}

function zeros(count: number) {
  return new Array<number>(count).fill(0);
}
