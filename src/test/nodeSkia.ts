import type { Skia } from "@shopify/react-native-skia";
import { createRequire } from "node:module";
import { resolve } from "node:path";

// Both are CommonJS, and the tests, the probe and Playwright each import that differently.
const load = createRequire(resolve("package.json"));
let loading: Promise<typeof Skia> | undefined;

export function nodeSkia() {
  loading ??= load("canvaskit-wasm/bin/full/canvaskit.js")().then(
    load("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi
  );
  return loading!;
}
