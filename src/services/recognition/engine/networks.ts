import { env, InferenceSession, Tensor } from "onnxruntime-web/wasm";

import type { Plane } from "./planes";

/** `alphabet` names the recogniser's classes: the first is "nothing here" and the last is the space. */
export type ModelFiles = { runtime: Uint8Array; detector: Uint8Array; recogniser: Uint8Array; alphabet: string[] };

export type Networks = {
  /** For each pixel, the chance that it lies in the middle of a line of print. Sides are multiples of 32. */
  detect(page: Plane): Promise<Float32Array>;
  /** For each 8 pixels along a line, the chance of each class. */
  recognise(line: Plane): Promise<Float32Array>;
  alphabet: string[];
};

/** The mean and spread of each colour channel that a network was trained with, on a scale of 0 to 1. */
type Channels = [mean: number, spread: number][];

const DETECTOR_CHANNELS: Channels = [
  [0.485, 0.229],
  [0.456, 0.224],
  [0.406, 0.225]
];
const RECOGNISER_CHANNELS: Channels = [
  [0.5, 0.5],
  [0.5, 0.5],
  [0.5, 0.5]
];

export async function openNetworks({ runtime, detector, recogniser, alphabet }: ModelFiles): Promise<Networks> {
  Object.assign(env.wasm, { numThreads: 1, wasmBinary: runtime });
  return {
    detect: await open(detector, DETECTOR_CHANNELS),
    recognise: await open(recogniser, RECOGNISER_CHANNELS),
    alphabet
  };
}

async function open(model: Uint8Array, channels: Channels) {
  const session = await InferenceSession.create(model, { logSeverityLevel: 3 });
  return async ({ data, width, height }: Plane) => {
    const input = new Float32Array(3 * data.length);
    channels.forEach(([mean, spread], channel) => {
      const start = channel * data.length;
      for (let at = 0; at < data.length; at++) input[start + at] = (data[at]! / 255 - mean) / spread;
    });
    const outputs = await session.run({ x: new Tensor("float32", input, [1, 3, height, width]) });
    return Object.values(outputs)[0]?.data as Float32Array;
  };
}
