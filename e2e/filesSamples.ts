import { PDFDocument } from "@cantoo/pdf-lib";

/** A PNG drawn by the browser. */
export async function samplePicture(page, name = "Harbour.png") {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1200, height: 900 });
    const pen = canvas.getContext("2d");
    for (const [colour, top] of [
      ["#f2c9a0", 0],
      ["#3f7296", 520],
      ["#27445e", 720]
    ]) {
      pen.fillStyle = colour;
      pen.fillRect(0, top, 1200, 900);
    }
    pen.fillStyle = "#e0794b";
    pen.arc(760, 520, 170, Math.PI, 0);
    pen.fill();
    return canvas.toDataURL();
  });
  return { name, mimeType: "image/png", buffer: Buffer.from(dataUrl.split(",")[1], "base64") };
}

export async function samplePdf(name = "Lease.pdf") {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText("Tenancy agreement", { x: 60, y: 740 });
  return { name, mimeType: "application/pdf", buffer: Buffer.from(await pdf.save()) };
}

export function sampleText(name, content = "Hello", mimeType = "text/plain") {
  return { name, mimeType, buffer: Buffer.from(content) };
}
