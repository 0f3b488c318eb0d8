import { PDFString, type PDFContext } from "@cantoo/pdf-lib";

import type { Point, TextLine } from "../../../types/geometry";
import { ASCENT, bigEndian, blankFontFile, DESCENT } from "./blankFont";
import type { Frame } from "./sheets";

export const TEXT_FONT = "Text";
const FONT_NAME = "InvisibleText";
const INVISIBLE = "3 Tr";
const MAPPINGS_PER_BLOCK = 100;

/** Collects a document's characters as its pages are written, then embeds one font for them all. */
export function createTextLayer(context: PDFContext) {
  const codes = new Map<string, number>();
  const font = context.nextRef();

  function codeOf(character: string) {
    if (!codes.has(character)) codes.set(character, codes.size + 1);
    return hex(codes.get(character)!);
  }

  return {
    font,

    /** One run, stretched and turned to fill the line's box. */
    operatorsFor({ text, box }: TextLine, frame: Frame) {
      const characters = Array.from(text.replace(/\s+/g, " ").trim());
      const [topLeft, topRight, bottomRight, bottomLeft] = box.map(([x, y]): Point => [
        frame.x + x * frame.width,
        frame.y + (1 - y) * frame.height
      ]) as typeof box;
      const [start, end] = [midpoint(topLeft, bottomLeft), midpoint(topRight, bottomRight)];
      const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
      const size = Math.hypot(topLeft[0] - bottomLeft[0], topLeft[1] - bottomLeft[1]);
      if (characters.length === 0 || !(length > 0 && size > 0)) return "";

      const [cos, sin] = [(end[0] - start[0]) / length, (end[1] - start[1]) / length];
      const drop = (size * (ASCENT + DESCENT)) / 2000;
      const matrix = [cos, sin, -sin, cos, start[0] + sin * drop, start[1] - cos * drop];
      const naturalLength = (characters.reduce((sum, each) => sum + widthOf(each), 0) * size) / 1000;
      return [
        `BT ${INVISIBLE} /${TEXT_FONT} ${decimals([size])} Tf ${decimals([(100 * length) / naturalLength])} Tz`,
        `${decimals(matrix)} Tm <${characters.map(codeOf).join("")}> Tj ET`
      ].join(" ");
    },

    embedFont() {
      const characters = [...codes.keys()];
      const stream = (content: Uint8Array | string, entries = {}) => context.register(context.stream(content, entries));
      const file = blankFontFile();
      const descriptor = context.obj({
        Type: "FontDescriptor",
        FontName: FONT_NAME,
        Flags: 4,
        FontBBox: [0, DESCENT, 500, ASCENT],
        ItalicAngle: 0,
        Ascent: ASCENT,
        Descent: DESCENT,
        CapHeight: ASCENT,
        StemV: 80,
        FontFile2: stream(file, { Length1: file.length })
      });
      const glyphs = context.obj({
        Type: "Font",
        Subtype: "CIDFontType2",
        BaseFont: FONT_NAME,
        CIDSystemInfo: { Registry: PDFString.of("Adobe"), Ordering: PDFString.of("Identity"), Supplement: 0 },
        FontDescriptor: context.register(descriptor),
        W: [1, characters.map(widthOf)],
        CIDToGIDMap: stream(bigEndian([0, ...characters.map(() => 1)]))
      });
      context.assign(
        font,
        context.obj({
          Type: "Font",
          Subtype: "Type0",
          BaseFont: FONT_NAME,
          Encoding: "Identity-H",
          DescendantFonts: [context.register(glyphs)],
          ToUnicode: stream(unicodeMap(characters))
        })
      );
    }
  };
}

export function decimals(values: number[]) {
  return values.map((value) => Number(value.toFixed(4))).join(" ");
}

/** Close enough to most typefaces for a selected word to cover its print. */
function widthOf(character: string) {
  if (/[ ijlI.,:;'!|]/.test(character)) return 280;
  if (/[frt()/-]/.test(character)) return 350;
  if (/[mwMW%@]/.test(character)) return 830;
  if (/[A-Z]/.test(character)) return 660;
  return character >= "\u2e80" ? 1000 : 530;
}

function unicodeMap(characters: string[]) {
  const mappings = characters.map((character, index) => {
    const units = character.split("").map((unit) => hex(unit.charCodeAt(0)));
    return `<${hex(index + 1)}> <${units.join("")}>`;
  });
  const blocks = [];
  for (let start = 0; start < mappings.length; start += MAPPINGS_PER_BLOCK) {
    const block = mappings.slice(start, start + MAPPINGS_PER_BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, "endbfchar");
  }
  return [
    "/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
    "/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
    "/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
    "1 begincodespacerange <0000> <ffff> endcodespacerange",
    ...blocks,
    "endcmap CMapName currentdict /CMap defineresource pop end end"
  ].join("\n");
}

function midpoint(a: Point, b: Point): Point {
  return [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
}

function hex(code: number) {
  return code.toString(16).padStart(4, "0");
}
