import { looksBlurred } from "../detect/blur";
import { findPage } from "../detect/findPage";
import type { PageRecipe, ScanEngine } from "../engine";
import { buildPdf } from "../pdf/buildPdf";
import { together } from "../together";
import type { Breathe, ImagingDevice } from "./device";
import { decodePicked, encodeSource } from "./intake";
import { cancellablePacer, createLane } from "./lane";
import { measureLighting, type Lighting } from "./lighting";
import { outlineOf } from "./perspective";
import { photoOf, type Photo } from "./photo";
import { targetFor } from "./quality";
import { rehearse } from "./rehearsal";
import { renderPage, type Page } from "./render";
import { withinLongSide } from "./sizes";

type Shape = Pick<PageRecipe, "sourceUri" | "corners" | "quarterTurns">;

const SCREEN_JPEG = { quality: 85, maxBytes: Infinity };
const REMEMBERED_LIGHTINGS = 4;

export function createScanEngine(device: ImagingDevice): ScanEngine {
  const forScreen = createLane(device);
  const inBackground = createLane(device);
  const forThumbnails = createLane(device);
  const lightings = new Map<string, Lighting>();
  const realWork = new AbortController();
  let rehearsal: Promise<void> | undefined;

  function remember(shape: Shape, lighting: Lighting) {
    lightings.set(keyOf(shape), lighting);
    if (lightings.size > REMEMBERED_LIGHTINGS) lightings.delete(lightings.keys().next().value!);
  }

  /** A photo that is still being stored has an empty `sourceUri`. */
  async function pageOf(photo: Photo, recipe: PageRecipe, breathe: Breathe): Promise<Page> {
    const outline = outlineOf(photo, recipe);
    if (recipe.filter === "original") return { photo, outline, recipe, lighting: null };
    const lighting = lightings.get(keyOf(recipe)) ?? (await measureLighting(photo, outline, breathe));
    if (recipe.sourceUri) remember(recipe, lighting);
    return { photo, outline, recipe, lighting };
  }

  function previewOf(page: Page, longSide: number, breathe: Breathe) {
    const size = withinLongSide(page.outline.size, longSide);
    return renderPage(device, page, { size, jpeg: SCREEN_JPEG, oneBit: false }, breathe);
  }

  return {
    warmUp: () => (rehearsal ??= rehearse(device, cancellablePacer(realWork.signal)).catch(() => {})),

    takeIn: (picked, addFile, wish) =>
      forScreen(async ({ hold, breathe }) => {
        realWork.abort();
        hold(null);
        const photo = photoOf(device, await decodePicked(device, picked));
        try {
          const corners = await findPage(photo);
          const blurred = await looksBlurred(photo, corners);
          // The source is encoded on another thread, and meanwhile this one draws the preview.
          const recipe = wish && { ...wish.look, sourceUri: "", corners };
          const [first, source] = await together(
            recipe &&
              pageOf(photo, recipe, breathe).then(async (page) => ({
                ...page,
                preview: await previewOf(page, wish.longSide, breathe)
              })),
            encodeSource(photo, corners).then(async ({ bytes, ...size }) => ({
              ...size,
              sourceUri: await addFile(bytes, "jpg")
            }))
          );
          if (first?.lighting) remember({ ...first.recipe, sourceUri: source.sourceUri }, first.lighting);
          // The filters' small previews are asked for next.
          hold({ path: source.sourceUri, photo });
          return { ...source, corners, blurred, preview: first?.preview };
        } catch (error) {
          photo.close();
          throw error;
        }
      }).finally(() => picked.release().catch(() => {})),

    detect: (files, sourceUri) => forScreen(async ({ open }) => findPage(await open(files, sourceUri))),

    preview: (files, recipe, longSide, signal) =>
      forScreen(async ({ open, breathe }) => {
        const page = await pageOf(await open(files, recipe.sourceUri), recipe, breathe);
        return previewOf(page, longSide, breathe);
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

function keyOf({ sourceUri, corners, quarterTurns }: Shape) {
  return JSON.stringify([sourceUri, corners, quarterTurns]);
}
