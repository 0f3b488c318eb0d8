import type { Quad } from "../../../types/geometry";
import { looksBlurred } from "../detect/blur";
import { findPage } from "../detect/findPage";
import type { PageRecipe } from "../engine";
import { loadPdfWriter } from "../pdf/buildPdf";
import type { Breathe, ImagingDevice } from "./device";
import { measureLighting } from "./lighting";
import { outlineOf } from "./perspective";
import { photoOf } from "./photo";
import { renderPage } from "./render";

const SIZE = { width: 384, height: 512 };
const JPEG = { quality: 80, maxBytes: Infinity };
const CORNERS: Quad = [
  [0.15, 0.12],
  [0.85, 0.13],
  [0.86, 0.88],
  [0.14, 0.87]
];
const RECIPE: PageRecipe = { sourceUri: "", corners: CORNERS, quarterTurns: 0, filter: "color", docType: "document" };

/** Scans a small drawn page and throws it away, which leaves the code compiled for the first real one. */
export async function rehearse(device: ImagingDevice, breathe: Breathe) {
  if (!device.speedsUpWithUse || !device.encode) return;
  const picture = await device.decode(await device.encode(pageOnDesk(), JPEG));
  if (!picture) return;
  const photo = photoOf(device, picture);
  try {
    await breathe();
    await looksBlurred(photo, await findPage(photo));
    const outline = outlineOf(photo, RECIPE);
    const lighting = await measureLighting(photo, outline, breathe);
    await renderPage(
      device,
      { photo, outline, recipe: RECIPE, lighting },
      { size: SIZE, jpeg: JPEG, oneBit: false },
      breathe
    );
  } finally {
    photo.close();
  }
  await breathe();
  await loadPdfWriter();
}

function pageOnDesk() {
  const { width, height } = SIZE;
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const fromMiddle = Math.max(Math.abs(x / width - 0.5) / 0.35, Math.abs(y / height - 0.5) / 0.38);
      const isInk = fromMiddle < 0.8 && y % 12 < 4 && x % 5 < 2;
      data[at] = data[at + 1] = data[at + 2] = fromMiddle > 1 ? 70 : isInk ? 40 : 225 - (y >> 4);
    }
  }
  return { ...SIZE, data };
}
