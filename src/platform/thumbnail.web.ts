import type { Shrink } from "../services/files/importFiles";
import { sourceFrom } from "./fileStore.web";

export const shrinkPicture: Shrink = async (picture, width, format) => {
  const blob = await (await fetch(picture.uri)).blob();
  const bitmap = await createImageBitmap(blob, { resizeWidth: width, resizeQuality: "high" });
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext("bitmaprenderer")?.transferFromImageBitmap(bitmap);
  return sourceFrom(await canvas.convertToBlob({ type: `image/${format}`, quality: 0.8 }));
};
