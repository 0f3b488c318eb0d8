// Bundles the reading thread, ONNX Runtime and the two models into the one script that browsers and phones load.
import { build } from "esbuild";
import { copyFileSync, existsSync, mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { tsImport } from "tsx/esm/api";

const FOLDER = "public/generated/recognition";
const SCRIPT = `${FOLDER}/reader.js`;
const ENTRY = "src/platform/recognitionWorker.web.ts";

const filesIn = (folder) => readdirSync(folder).map((name) => `${folder}/${name}`);
const sources = [
  ...["scripts/generate/recognition.mjs", "package-lock.json", ENTRY],
  ...["scripts/recognition", "src/services/recognition/engine"].flatMap(filesIn)
];

if (!existsSync(SCRIPT) || sources.some((path) => statSync(path).mtimeMs > statSync(SCRIPT).mtimeMs)) await generate();

async function generate() {
  const { prepareModels } = await tsImport("../recognition/models.ts", import.meta.url);
  const { alphabet, ...files } = prepareModels();
  const packed = Object.entries(files).map(([name, bytes]) => [name, gzipSync(bytes).toString("base64")]);
  const { outputFiles } = await build({
    entryPoints: [ENTRY],
    bundle: true,
    minify: true,
    write: false,
    format: "iife",
    target: ["safari16", "chrome91"],
    // The runtime works out its file's address from this. It is handed the bytes, and never asks for that address.
    define: { "import.meta.url": '"https://reader.invalid/"' }
  });
  // ASCII alone, which needs no declared encoding and takes half the memory.
  const data = JSON.stringify({ ...Object.fromEntries(packed), alphabet }).replace(
    /[^ -~]/g,
    (sign) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, "0")}`
  );
  mkdirSync(FOLDER, { recursive: true });
  copyFileSync("scripts/recognition/NOTICE.txt", `${FOLDER}/NOTICE.txt`);
  writeFileSync(`${SCRIPT}.part`, `function runReader() {\nconst PACKED = ${data};\n${outputFiles[0].text}}\n`);
  renameSync(`${SCRIPT}.part`, SCRIPT);
}
