import { looksBlurred } from "../detect/blur";
import { findPage } from "../detect/findPage";
import type { PageRecipe, ScanEngine } from "../engine";
import { buildPdf } from "../pdf/buildPdf";
import type { Breathe, ImagingDevice } from "./device";
import { decodePicked, encodeSource } from "./intake";
import { cancellablePacer, createLane } from "./lane";
import { measureLighting, type Lighting } from "./lighting";
import { outlineOf } from "./perspective";
import { photoOf, type Photo } from "./photo";
import { targetFor } from "./quality";
import { renderPage, type Page } from "./render";
import { withinLongSide } from "./sizes";

const SCREEN_JPEG = { quality: 85, maxBytes: Infinity };
const REMEMBERED_LIGHTINGS = 4;

export function createScanEngine(device: ImagingDevice): ScanEngine {
  const forScreen = createLane(device);
  const inBackground = createLane(device);
  const forThumbnails = createLane(device);
  const lightings = new Map<string, Lighting>();

  async function pageOf(photo: Photo, recipe: PageRecipe, breathe: Breathe): Promise<Page> {
    const outline = outlineOf(photo, recipe);
    if (recipe.filter === "original") return { photo, outline, recipe, lighting: null };
    const key = JSON.stringify([recipe.sourceUri, recipe.corners, recipe.quarterTurns]);
    const lighting = lightings.get(key) ?? (await measureLighting(photo, outline, breathe));
    lightings.set(key, lighting);
    if (lightings.size > REMEMBERED_LIGHTINGS) lightings.delete(lightings.keys().next().value!);
    return { photo, outline, recipe, lighting };
  }

  return {
    takeIn: (picked, addFile) =>
      forScreen(async ({ hold }) => {
        hold(null);
        const photo = photoOf(device, await decodePicked(device, picked));
        try {
          const corners = await findPage(photo);
          const blurred = await looksBlurred(photo, corners);
          const { bytes, width, height } = await encodeSource(photo, corners);
          const sourceUri = await addFile(bytes, "jpg");
          // Its preview is asked for next.
          hold({ path: sourceUri, photo });
          return { sourceUri, width, height, corners, blurred };
        } catch (error) {
          photo.close();
          throw error;
        }
      }).finally(() => picked.release().catch(() => {})),

    detect: (files, sourceUri) => forScreen(async ({ open }) => findPage(await open(files, sourceUri))),

    preview: (files, recipe, longSide, signal) =>
      forScreen(async ({ open, breathe }) => {
        const page = await pageOf(await open(files, recipe.sourceUri), recipe, breathe);
        const size = withinLongSide(page.outline.size, longSide);
        return renderPage(device, page, { size, jpeg: SCREEN_JPEG, oneBit: false }, breathe);
      }, signal),

    finish: (files, recipe, quality, signal) =>
      inBackground(async ({ open, breathe }) => {
        const page = await pageOf(await open(files, recipe.sourceUri), recipe, breathe);
        const target = targetFor(page.outline.size, recipe, quality);
        return renderPage(device, page, { ...target, oneBit: recipe.filter === "bw" }, breathe);
      }, signal),

    thumbnail: (files, imageUri, longSide) =>
      forThumbnails(async ({ open }) => {
        const photo = await open(files, imageUri);
        const size = withinLongSide(photo, longSide);
        return { ...size, extension: "jpg", bytes: await photo.jpegAt(size, SCREEN_JPEG) };
      }),

    buildPdf: (files, plan) => buildPdf(files, plan, cancellablePacer(plan.signal))
  };
}
