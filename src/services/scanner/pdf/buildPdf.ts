import { PDFDocument, PDFName, PDFRawStream, type PDFRef } from "@cantoo/pdf-lib";

import { UserError } from "../../errors";
import { readStored } from "../../storage/bytes";
import type { FileStore } from "../../storage/fileStore";
import type { PdfPlan } from "../engine";
import { deflatedRowsOf, inflateRows } from "../imaging/bilevelPng";
import type { Breathe, Size } from "../imaging/device";
import { readImageHeader } from "../imaging/imageHeader";
import { encodeGroup4 } from "./faxCoding";
import { layOutSheets } from "./sheets";
import { createTextLayer, decimals, TEXT_FONT } from "./textLayer";

/** Images go in without loss, so rebuilding a PDF costs no quality. It carries no dates and no producer. */
export async function buildPdf(files: FileStore, { pages, docType, paper }: PdfPlan, breathe: Breathe) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  const images: (Size & { ref: PDFRef })[] = [];
  for (const { imageUri } of pages) {
    images.push(await embedImage(document, await readStored(files, imageUri), breathe));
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

/** pdf-lib's many modules load on first use, which would otherwise be while the user waits for a save. */
export async function loadPdfWriter() {
  await PDFDocument.create();
}

async function embedImage(document: PDFDocument, bytes: Uint8Array, breathe: Breathe) {
  const header = readImageHeader(bytes);
  const deflated = header?.format === "png" ? deflatedRowsOf(bytes) : null;
  if (!header || !(deflated || header.format === "jpeg"))
    throw new UserError("This page's image is damaged and can't be read.");
  const { width, height } = header;
  const { contents, ...encoding } = deflated
    ? await bilevelEncoding(deflated, header, breathe)
    : { contents: bytes, BitsPerComponent: 8, Filter: "DCTDecode" };
  const dictionary = document.context.obj({
    Type: "XObject",
    Subtype: "Image",
    Width: width,
    Height: height,
    ColorSpace: header.gray ? "DeviceGray" : "DeviceRGB",
    ...encoding
  });
  return { width, height, ref: document.context.register(withBulkCopy(PDFRawStream.of(dictionary, contents))) };
}

async function bilevelEncoding(deflated: Uint8Array, size: Size, breathe: Breathe) {
  const rows = await inflateRows(deflated, size, breathe);
  const fax = rows && (await encodeGroup4(rows, deflated.length, breathe));
  return {
    contents: fax ?? deflated,
    BitsPerComponent: 1,
    Filter: fax ? "CCITTFaxDecode" : "FlateDecode",
    DecodeParms: {
      Columns: size.width,
      ...(fax ? { K: -1, Rows: size.height } : { Predictor: 15, BitsPerComponent: 1 })
    }
  };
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
