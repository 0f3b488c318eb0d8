import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { Shrink } from "../services/files/importFiles";
import { sourceOf } from "../services/storage/bytes";
import { deleteIfPresent } from "./fileStore";

export const shrinkPicture: Shrink = async (picture, width, format) => {
  const context = ImageManipulator.manipulate(picture.uri).resize({ width });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.8 })
    .finally(() => image.release());
  const copy = new File(uri);
  return sourceOf(await copy.bytes().finally(() => deleteIfPresent(copy)));
};
