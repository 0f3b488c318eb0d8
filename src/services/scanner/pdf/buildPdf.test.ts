import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { beforeAll, expect, test } from "vitest";

import { pagePhoto } from "../../../test/pagePhoto";
import { openScanRig } from "../../../test/scanRig";

let rig;
beforeAll(async () => void (rig = await openScanRig()));

const run = (command, ...args) => execFileSync(command, args, { encoding: "utf8", maxBuffer: 1e8 });
const millimetres = (points) => Math.round((Number(points) * 254) / 72) / 10;

async function blank(width, height, lines?) {
  const { bytes } = await pagePhoto({ askew: false, width, height, lines: [] });
  return { imageUri: await rig.addFile(bytes, "jpg"), lines };
}

function sheetsIn({ path }) {
  const sizes = run("pdfinfo", "-l", "99", path).matchAll(/size: +([\d.]+) x ([\d.]+) pts/g);
  return Array.from(sizes, (match) => match.slice(1).map(millimetres));
}

/** Each image's page, and its printed width and height. */
function imagesIn({ path }) {
  const rows = run("pdfimages", "-list", path).trim().split("\n").slice(2);
  return rows
    .map((row) => row.trim().split(/ +/).map(Number))
    .map((row) => [row[0], Math.round((row[3] / row[12]) * 25.4), Math.round((row[4] / row[13]) * 25.4)]);
}

/** Each word's box, in fractions of an A4 sheet. */
function wordsIn({ path }) {
  const words = run("pdftotext", "-bbox", path, "-").matchAll(
    /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.+?)</g
  );
  const entries = Array.from(words, ([, ...parts]) => [
    parts[4],
    parts.slice(0, 4).map((value, index) => Number((millimetres(value) / (index % 2 ? 297 : 210)).toFixed(2)))
  ]);
  return Object.fromEntries(entries);
}

function line(text, left, top, right, bottom, quarterTurns = 0) {
  const box = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom]
  ];
  return { text, box: box.map((_, index) => box[(index + quarterTurns) % 4]) };
}

test("documents fit the locale's paper, turned to suit each page, and are never stretched", async () => {
  const pages = [await blank(420, 594), await blank(594, 420), await blank(600, 600)];
  const pdf = await rig.pdfOf(pages);
  expect(sheetsIn(pdf)).toEqual([
    [210, 297],
    [297, 210],
    [210, 297]
  ]);
  const shapes = imagesIn(pdf).map(([, width, height]) => width / height);
  expect(shapes).toEqual([420 / 594, 594 / 420, 1].map((shape) => expect.closeTo(shape, 1)));
  expect(sheetsIn(await rig.pdfOf([pages[0]], { paper: "letter" }))).toEqual([[215.9, 279.4]]);
});

test("a receipt's page is as long as it is, up to what readers accept", async () => {
  const pdf = await rig.pdfOf([await blank(200, 900), await blank(20, 4000)], { docType: "receipt" });
  expect(sheetsIn(pdf)).toEqual([
    [80, 360],
    [25.4, 5080]
  ]);
});

test("an ID card's two sides share a sheet at true size", async () => {
  const [side, upright] = [await blank(856, 540), await blank(540, 856)];
  const pdf = await rig.pdfOf([side, side, upright], { docType: "idCard" });
  expect(pdf.sheets).toBe(2);
  expect(imagesIn(pdf)).toEqual([
    [1, 86, 54],
    [1, 86, 54],
    [2, 54, 86]
  ]);
});

test("a JPEG goes in unchanged, with no dates, producer or font beside it", async () => {
  const page = await blank(420, 594);
  const pdf = readFileSync((await rig.pdfOf([page])).path);
  expect(pdf.includes(readFileSync(rig.pathOf(page.imageUri)))).toBe(true);
  expect(pdf.toString("latin1")).not.toMatch(/Producer|Creat|ModDate|FontFile/);
});

test("the text comes out in reading order in any script, from an embedded font, and draws nothing", async () => {
  const texts = ["Total (net) \\ 12,50 €", "Größe façade Łódź £3", "Привет 你好 ₹40 😀"];
  const lines = texts.map((text, row) => line(text, 0.1, 0.1 + row * 0.03, 0.5, 0.12 + row * 0.03));
  const unusable = [line(" ", 0.1, 0.5, 0.2, 0.6), line("flat", 0.3, 0.3, 0.3, 0.3)];
  const pdf = await rig.pdfOf([await blank(420, 594, [...lines, ...unusable]), await blank(420, 594)]);
  expect(run("pdftotext", pdf.path, "-").trim().split("\n").filter(Boolean)).toEqual(texts);
  expect(run("pdffonts", pdf.path)).toMatch(/CID TrueType +Identity-H +yes/);
  const [withText, without] = ["1", "2"].map((page) =>
    spawnSync("pdftoppm", ["-r", "30", "-f", page, "-l", page, pdf.path])
  );
  expect(withText.stderr.toString()).toBe("");
  expect(withText.stdout.equals(without.stdout)).toBe(true);
});

test("words lie over their print, whichever way it runs", async () => {
  const boxes = {
    upright: [0.1, 0.1, 0.3, 0.12],
    downwards: [0.8, 0.2, 0.83, 0.4],
    inverted: [0.2, 0.8, 0.5, 0.83],
    upwards: [0.1, 0.4, 0.13, 0.6]
  };
  const lines = Object.entries(boxes).map(([text, box], quarterTurns) => line(text, ...box, quarterTurns));
  expect(wordsIn(await rig.pdfOf([await blank(420, 594, lines)]))).toEqual(boxes);
});

test("the text of a card's back follows its picture", async () => {
  const sides = ["front", "back"].map((text) => blank(856, 540, [line(text, 0, 0, 0.5, 0.1)]));
  const { front, back } = wordsIn(await rig.pdfOf(await Promise.all(sides), { docType: "idCard" }));
  expect([front[0], back[0]]).toEqual([0.3, 0.3]);
  expect((back[1] - front[1]) * 297).toBeCloseTo(74, -1);
});

test("a damaged page is refused", async () => {
  const imageUri = await rig.addFile(new Uint8Array(500), "jpg");
  await expect(rig.pdfOf([{ imageUri }])).rejects.toThrow("damaged");
});
