import type { DocType, Paper } from "../engine";
import type { Size } from "../imaging/device";
import { elongationOf, longSideOf } from "../imaging/sizes";

/** In points, from the sheet's bottom left. */
export type Frame = Size & { x: number; y: number };

/** One page of the PDF, with the frames of the next images in order. */
export type SheetLayout = Size & { frames: Frame[] };

const MM = 72 / 25.4;
export const SHEETS: Record<Paper, Size> = {
  a4: { width: 210 * MM, height: 297 * MM },
  letter: { width: 612, height: 792 }
};
export const CARD: Size = { width: 85.6 * MM, height: 54 * MM };
const CARD_GAP = 20 * MM;
const TILL_ROLL_WIDTH = 80 * MM;
/** PDF readers refuse longer pages. */
const LONGEST_PAGE = 14_400;

export function layOutSheets(images: Size[], docType: DocType, paper: Paper): SheetLayout[] {
  if (docType === "receipt") return images.map(receiptSheet);
  if (docType !== "idCard") return images.map((image) => documentSheet(image, SHEETS[paper]));
  const fronts = images.map((_, index) => index).filter((index) => index % 2 === 0);
  return fronts.map((front) => cardSheet(images.slice(front, front + 2), SHEETS[paper]));
}

function documentSheet(image: Size, upright: Size): SheetLayout {
  const sheet = image.width > image.height ? turned(upright) : upright;
  return { ...sheet, frames: [centred(fitted(image, sheet), sheet, sheet.height / 2)] };
}

function receiptSheet(image: Size): SheetLayout {
  const scale = Math.min(TILL_ROLL_WIDTH * elongationOf(image), LONGEST_PAGE) / longSideOf(image);
  const sheet = { width: image.width * scale, height: image.height * scale };
  return { ...sheet, frames: [{ ...sheet, x: 0, y: 0 }] };
}

function cardSheet(sides: Size[], sheet: Size): SheetLayout {
  const sizes = sides.map((side) => fitted(side, side.width >= side.height ? CARD : turned(CARD)));
  const middle = sheet.height * 0.6;
  return {
    ...sheet,
    frames: sizes.map((size, index) => centred(size, sheet, middle + ((index ? -1 : 1) * (size.height + CARD_GAP)) / 2))
  };
}

function fitted(image: Size, box: Size): Size {
  const scale = Math.min(box.width / image.width, box.height / image.height);
  const size = { width: image.width * scale, height: image.height * scale };
  // Rounding to whole pixels must not leave a hairline of bare sheet.
  return box.width - size.width + box.height - size.height < 1 ? box : size;
}

function centred(size: Size, sheet: Size, middleY: number): Frame {
  return { ...size, x: (sheet.width - size.width) / 2, y: middleY - size.height / 2 };
}

function turned({ width, height }: Size): Size {
  return { width: height, height: width };
}
