import type { Quad } from "../../../types/geometry";
import type { PhotoSampler } from "./photoSampler";

/** Whether the print on the page is too soft to read well. `page` is what `findPage` gave. */
export async function looksBlurred(photo: PhotoSampler, page: Quad | null): Promise<boolean> {
  const { data, width, height } = await photo.pixelsAt(1024);
  const [x, y] = page ? [(page[0][0] + page[2][0]) / 2, (page[0][1] + page[2][1]) / 2] : [0.5, 0.5];
  const centre = Math.floor(y * height) * width + Math.floor(x * width);
  let steepest = 0;
  let contrast = 0;
  for (let row = -100; row < 100; row += 2) {
    for (let column = -100; column < 100; column++) {
      const at = (centre + row * width + column) * 4 + 1;
      steepest = Math.max(steepest, Math.abs((data[at] ?? 0) - (data[at + 4] ?? 0)));
      contrast = Math.max(contrast, Math.abs((data[at] ?? 0) - (data[at + 24] ?? 0)));
    }
  }
  return contrast > 20 && steepest < contrast * 0.3;
}
