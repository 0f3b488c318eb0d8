export type Point = [x: number, y: number];

/** Top left, top right, bottom right, bottom left. */
export type Quad = [Point, Point, Point, Point];

/** Four bytes a pixel, RGBA, row by row. */
export type Pixels = { data: Uint8Array; width: number; height: number };

/** A printed line. Its box is in fractions of the page image and starts at the text's own top left. */
export type TextLine = { text: string; box: Quad };
