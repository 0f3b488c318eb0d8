import type { Pixels, Quad } from "../../../types/geometry";
import type { ReadLine } from "../rows";
import { findLines } from "./findLines";
import type { Networks } from "./networks";
import { cornersOf, greyOf, weightedMedian, type Plane, type Strip } from "./planes";
import { inReadingOrder } from "./readingOrder";
import { readLine, type Reading, type Zoom } from "./readLine";

type Found = Strip & Reading;

const QUICK_HEIGHT = 40;
const CAREFUL_HEIGHT = 48;
/** Time grows with the pixels given to each character. With too few, the network skips characters. */
const QUICK_PITCH = 15;
const CAREFUL_PITCH = 19;
const CROWDED_PITCH = 12.5;
const USUAL_PITCH = 0.4;
/** Limits on a line's mean chance, and on that of its weakest character. */
const SURE = 0.8;
const LEGIBLE = 0.6;
const SURE_CHARACTER = 0.6;
const SURE_DATE = 0.95;
/** Lines that read the right way up rarely leave more doubt than this. */
const UPRIGHT_DOUBT = 0.08;
const SAMPLE_LINES = 4;
/** A photograph of gravel or cloth can look like thousands of lines. */
const MOST_LINES = 600;

/** The print on a flat page, whichever way up it is, in reading order. `onProgress` gets a share from 0 to 1. */
export async function readPage(networks: Networks, pixels: Pixels, onProgress?: (done: number) => void) {
  const page = greyOf(pixels);
  const strips = (await findLines(networks, page)).sort((a, b) => b.length - a.length).slice(0, MOST_LINES);
  onProgress?.(0.1);
  const { lines, rest } = await readSample(networks, page, strips);
  for (const strip of rest) {
    lines.push(await readClosely(networks, page, strip, pitchFor(strip, lines)));
    onProgress?.(0.1 + (0.9 * lengthOf(lines)) / lengthOf(strips));
  }
  return inReadingOrder(lines.filter(isLegible)).map(({ line, continuesRow }): ReadLine => {
    const box = cornersOf(line).map(([x, y]) => [share(x, page.width), share(y, page.height)]) as Quad;
    return {
      text: line.text,
      box,
      ...(continuesRow && { continuesRow }),
      ...(line.weakest < SURE_CHARACTER && { unsure: true })
    };
  });
}

/** Reads a few lines of middling length, and both ways up unless they read well. The rest are turned to match. */
async function readSample(networks: Networks, page: Plane, strips: Strip[]) {
  const start = Math.floor(strips.length / 4);
  const sample = strips.slice(start, start + SAMPLE_LINES);
  const rest = strips.filter((strip) => !sample.includes(strip));
  const turn = (strip: Strip) => ({ ...strip, angle: strip.angle + Math.PI });
  async function read(some: Strip[]) {
    const lines: Found[] = [];
    for (const strip of some) lines.push(await readClosely(networks, page, strip, pitchFor(strip, lines)));
    const doubt = lines.reduce((sum, line) => sum + (1 - line.confidence) * line.length, 0) / lengthOf(lines);
    return { lines, doubt };
  }
  const upright = await read(sample);
  const turned = upright.doubt > UPRIGHT_DOUBT ? await read(sample.map(turn)) : upright;
  return turned.doubt < upright.doubt ? { lines: turned.lines, rest: rest.map(turn) } : { lines: upright.lines, rest };
}

/** A quick reading, and a larger one when that came out crowded or with a doubtful figure. */
async function readClosely(networks: Networks, page: Plane, strip: Strip, pitch: number): Promise<Found> {
  const zoom = zoomFor(QUICK_HEIGHT, QUICK_PITCH, pitch);
  const quick = await readLine(networks, page, strip, zoom);
  if (!needsCloserLook(quick, zoom)) return { ...strip, ...quick };
  const closer = zoomFor(CAREFUL_HEIGHT, CAREFUL_PITCH, Math.min(pitch, quick.pitch));
  const careful = await readLine(networks, page, strip, closer);
  const evidence = ({ text, confidence }: Reading) => text.replaceAll(" ", "").length * confidence ** 2;
  return { ...strip, ...(evidence(careful) >= evidence(quick) ? careful : quick) };
}

function needsCloserLook({ text, confidence, weakest, pitch }: Reading, zoom: Zoom) {
  if (pitch * zoom.width < CROWDED_PITCH || confidence < SURE) return true;
  // A receipt's sums check its amounts, but nothing checks its date.
  const year = /\d\d?[-/.]\d\d?[-/.](\d+)/.exec(text)?.[1];
  if (year) return weakest < SURE_DATE || year.length % 2 === 1;
  return weakest < SURE_CHARACTER && /\d[.,:/-]|[.,:/-]\d/.test(text);
}

function zoomFor(height: number, pixelsPerCharacter: number, pitch: number): Zoom {
  return { height, width: Math.min(1.8 * height, Math.max(0.7 * height, pixelsPerCharacter / pitch)) };
}

/** Print of one size is most likely in one typeface. */
function pitchFor({ thickness }: Strip, lines: Found[]) {
  const alike = lines.filter(
    (line) => line.text.length >= 6 && line.confidence > 0.8 && Math.abs(Math.log(line.thickness / thickness)) < 0.25
  );
  return (
    weightedMedian(
      alike,
      (line) => line.pitch,
      (line) => line.length
    ) || USUAL_PITCH
  );
}

function isLegible({ text, confidence }: Reading) {
  return /[\p{L}\d]/u.test(text) && confidence >= (text.length > 2 ? LEGIBLE : 0.75);
}

function lengthOf(strips: Strip[]) {
  return strips.reduce((sum, { length }) => sum + length, 0);
}

function share(position: number, side: number) {
  return Math.round((10_000 * position) / side) / 10_000;
}
