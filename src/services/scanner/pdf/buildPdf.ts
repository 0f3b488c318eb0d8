import { PDFDocument, PDFName, PDFRawStream, type PDFRef } from "@cantoo/pdf-lib";

import { UserError } from "../../errors";
import { readStored } from "../../storage/bytes";
import type { FileStore } from "../../storage/fileStore";
import type { PdfPlan } from "../engine";
import { bilevelRowsOf } from "../imaging/bilevelPng";
import type { Breathe, Size } from "../imaging/device";
import { readImageHeader } from "../imaging/imageHeader";
import { layOutSheets } from "./sheets";
import { createTextLayer, decimals, TEXT_FONT } from "./textLayer";

/** Images go in as they are stored, so rebuilding a PDF costs no quality. It carries no dates and no producer. */
export async function buildPdf(files: FileStore, { pages, docType, paper }: PdfPlan, breathe: Breathe) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  const images: (Size & { ref: PDFRef })[] = [];
  for (const { imageUri } of pages) {
    images.push(await embedImage(document, await readStored(files, imageUri)));
    await breathe();
  }

  const text = pages.some(({ lines }) => lines?.length) ? createTextLayer(context) : null;
  const sheets = layOutSheets(images, docType, paper);
  let index = 0;
  for (const { width, height, frames } of sheets) {
    const { node } = document.addPage([width, height]);
    const operators: string[] = [];
    for (const frame of frames) {
      node.setXObject(PDFName.of(`Page${index}`), images[index]!.ref);
      operators.push(`q ${decimals([frame.width, 0, 0, frame.height, frame.x, frame.y])} cm /Page${index} Do Q`);
      for (const line of pages[index++]!.lines ?? []) {
        operators.push(text!.operatorsFor(line, frame));
        await breathe();
      }
    }
    if (text) node.setFontDictionary(PDFName.of(TEXT_FONT), text.font);
    node.addContentStream(context.register(context.flateStream(operators.join("\n"))));
    await breathe();
  }
  text?.embedFont();

  const bytes = await document.save({ useObjectStreams: false, objectsPerTick: 20 });
  await breathe();
  return { bytes, sheets: sheets.length };
}

async function embedImage(document: PDFDocument, bytes: Uint8Array) {
  const header = readImageHeader(bytes);
  if (!header || header.format === "other") throw new UserError("This page's image is damaged and can't be read.");
  const { width, height } = header;
  const rows = header.format === "png" ? bilevelRowsOf(bytes) : null;
  if (header.format === "png" && !rows) return { width, height, ref: (await document.embedPng(bytes)).ref };
  const encoding = rows
    ? {
        BitsPerComponent: 1,
        Filter: "FlateDecode",
        DecodeParms: { Predictor: 15, BitsPerComponent: 1, Columns: width }
      }
    : { BitsPerComponent: 8, Filter: "DCTDecode" };
  const dictionary = document.context.obj({
    Type: "XObject",
    Subtype: "Image",
    Width: width,
    Height: height,
    ColorSpace: header.gray ? "DeviceGray" : "DeviceRGB",
    ...encoding
  });
  return { width, height, ref: document.context.register(withBulkCopy(PDFRawStream.of(dictionary, rows ?? bytes))) };
}

/** pdf-lib copies a stream a byte at a time, which would hold a phone for a second on a long scan. */
function withBulkCopy(stream: PDFRawStream) {
  const [opening, closing] = ["\nstream\n", "\nendstream"].map((keyword) => new TextEncoder().encode(keyword));
  stream.copyBytesInto = (buffer, offset) => {
    stream.updateDict();
    let end = offset + stream.dict.copyBytesInto(buffer, offset);
    for (const part of [opening!, stream.contents, closing!]) {
      buffer.set(part, end);
      end += part.length;
    }
    return end - offset;
  };
  return stream;
}
