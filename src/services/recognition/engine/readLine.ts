import { mended } from "./mend";
import type { Networks } from "./networks";
import { cutOut, type Plane, type Strip } from "./planes";
import { withSpaces, type Sign } from "./spaces";

export type Reading = {
  text: string;
  /** The mean chance of the characters, and the chance of the least certain one. */
  confidence: number;
  weakest: number;
  /** The length that one character takes, in line thicknesses. */
  pitch: number;
};

/** The height at which a line is shown to the network, and the width there of one line thickness. */
export type Zoom = { height: number; width: number };

const STEP_PIXELS = 8;
const LONGEST_PIXELS = 3200;
/** Faint print is darkened, but blank paper is not blown up into noise. */
const LEAST_CONTRAST = 60;

export async function readLine(networks: Networks, page: Plane, strip: Strip, zoom: Zoom): Promise<Reading> {
  const aspect = strip.length / strip.thickness;
  const width = Math.min(LONGEST_PIXELS, STEP_PIXELS * Math.max(3, Math.round((zoom.width * aspect) / STEP_PIXELS)));
  const line = withFullContrast(cutOut(page, strip, width, zoom.height));
  const signs = signsIn(await networks.recognise(line), networks.alphabet);
  const text = mended(withSpaces(signs, line, width / aspect));
  const chances = signs.map(({ chance }) => chance);
  const confidence = chances.reduce((sum, chance) => sum + chance, 0) / Math.max(1, chances.length);
  return { text, confidence, weakest: Math.min(confidence, ...chances), pitch: aspect / (text.length + 0.5) };
}

function withFullContrast(line: Plane): Plane {
  const sorted = line.data.slice().sort();
  const [ink = 0, paper = 255] = [0.02, 0.9].map((share) => sorted[Math.floor(share * sorted.length)]);
  const gain = 255 / Math.max(LEAST_CONTRAST, paper - ink);
  return { ...line, data: line.data.map((grey) => Math.max(0, Math.min(255, 255 - (paper - grey) * gain))) };
}

/** The likeliest class at each step. Steps in a row that agree are one character. */
function signsIn(chances: Float32Array, alphabet: string[]) {
  const space = alphabet.length - 1;
  const signs: Sign[] = [];
  let previous = "";
  let spaceChance = 0;
  for (let step = 0; step * alphabet.length < chances.length; step++) {
    const classes = chances.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const chance = classes.reduce((a, b) => Math.max(a, b));
    const best = classes.indexOf(chance);
    const character = best === space ? "" : (alphabet[best] ?? "");
    const last = signs.at(-1);
    if (!character) {
      spaceChance = Math.max(spaceChance, classes[space]!);
    } else if (last && character === previous) {
      last.chance = Math.max(last.chance, chance);
      last.x += STEP_PIXELS / 2;
    } else {
      signs.push({ character, chance, x: (step + 0.5) * STEP_PIXELS, spaceChance });
      spaceChance = 0;
    }
    previous = character;
  }
  return signs;
}
