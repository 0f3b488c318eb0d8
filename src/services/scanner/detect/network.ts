/** Row by row, with a pixel's channels together. Values are fixed-point, in units of 1 / `ONE`. */
export type FeatureMap = { data: Int32Array; width: number; height: number; channels: number };

/** A convolution as scripts/detector/network.py writes it. */
export type Layer = {
  size: number;
  stride: number;
  /** The earlier layer whose output this one's is doubled in size and added to. */
  joins: number | null;
  scales: number[];
  biases: number[];
  /** Signed bytes in base64, ordered by row, column, input channel and output channel. */
  weights: string;
};

export type Prediction = {
  /** One for each pixel of a map twice the last layer's size. */
  logits: Float32Array;
  /** The network's answer about the image as a whole. */
  overall: number;
};

export type Breathe = () => Promise<void>;

/** Without a JIT, whole numbers multiply about twice as fast as fractions. */
export const ONE = 256;

/** One input's weights for eight output channels. Without a JIT, properties are quicker to read than array items. */
type Octet = Record<"a" | "b" | "c" | "d" | "e" | "f" | "g" | "h", number>;

const decodedWeights = new WeakMap<Layer, Octet[][]>();

export async function predict(layers: Layer[], input: FeatureMap, breathe: Breathe): Promise<Prediction> {
  const outputs: FeatureMap[] = [];
  let map = input;
  for (const layer of layers) {
    map = await convolve(map, layer, layer === layers.at(-1) ? -Infinity : 0, breathe);
    if (layer.joins !== null) map = addDoubled(outputs[layer.joins]!, map);
    outputs.push(map);
  }
  return readHead(map);
}

async function convolve(input: FeatureMap, layer: Layer, floor: number, breathe: Breathe) {
  const width = input.width / layer.stride;
  const height = input.height / layer.stride;
  const channels = layer.biases.length;
  const output = { data: new Int32Array(width * height * channels), width, height, channels };
  const weights = weightsOf(layer);
  const values = new Int32Array(weights[0]!.length);
  const offsets = new Int32Array(values.length);
  for (let y = 0; y < height; y++) {
    convolveRow(input, output, y, layer, weights, values, offsets, floor);
    await breathe();
  }
  return output;
}

/** Most inputs are zero, so each pixel first lists the others, then sums them for eight output channels at a time. */
function convolveRow(
  { data: source, width, height, channels }: FeatureMap,
  { data: target, width: targetWidth, channels: outputs }: FeatureMap,
  y: number,
  { size, stride, scales, biases }: Layer,
  weights: Octet[][],
  values: Int32Array,
  offsets: Int32Array,
  floor: number
) {
  const top = y * stride - (size >> 1);
  const firstRow = Math.max(0, top);
  const endRow = Math.min(height, top + size);
  for (let x = 0; x < targetWidth; x++) {
    const left = x * stride - (size >> 1);
    const firstColumn = left < 0 ? 0 : left;
    const run = ((left + size > width ? width : left + size) - firstColumn) * channels;
    let count = 0;
    for (let row = firstRow; row < endRow; row++) {
      let offset = ((row - top) * size + firstColumn - left) * channels;
      for (let at = (row * width + firstColumn) * channels, end = at + run; at < end; at++, offset++) {
        const value = source[at]!;
        if (value === 0) continue;
        values[count] = value;
        offsets[count++] = offset;
      }
    }
    const pixel = (y * targetWidth + x) * outputs;
    for (let first = 0; first < outputs; first += 8) {
      const octets = weights[first >> 3]!;
      // prettier-ignore
      let a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0;
      for (let index = 0; index < count; index++) {
        const value = values[index]!;
        const octet = octets[offsets[index]!]!;
        a = octet.a * value + a;
        b = octet.b * value + b;
        c = octet.c * value + c;
        d = octet.d * value + d;
        e = octet.e * value + e;
        f = octet.f * value + f;
        g = octet.g * value + g;
        h = octet.h * value + h;
      }
      const at = pixel + first;
      target[at] = a;
      target[at + 1] = b;
      target[at + 2] = c;
      target[at + 3] = d;
      target[at + 4] = e;
      target[at + 5] = f;
      target[at + 6] = g;
      target[at + 7] = h;
    }
    for (let channel = 0; channel < outputs; channel++) {
      const value = target[pixel + channel]! * scales[channel]! + biases[channel]!;
      target[pixel + channel] = value > floor ? value + 0.5 : 0;
    }
  }
}

function addDoubled(large: FeatureMap, small: FeatureMap): FeatureMap {
  const { width, height, channels } = large;
  const data = large.data.slice();
  const added = small.data;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = ((y >> 1) * small.width + (x >> 1)) * channels;
      for (let channel = 0; channel < channels; channel++) data[at++]! += added[from + channel]!;
    }
  }
  return { data, width, height, channels };
}

/** The first four channels are the quarters of each pixel, and the fifth is averaged over the image. */
function readHead({ data, width, height, channels }: FeatureMap): Prediction {
  const logits = new Float32Array(width * height * 4);
  let total = 0;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += channels) {
      for (let part = 0; part < 4; part++) {
        logits[(y * 2 + (part >> 1)) * width * 2 + x * 2 + (part & 1)] = data[at + part]! / ONE;
      }
      total += data[at + 4]!;
    }
  }
  return { logits, overall: total / (width * height * ONE) };
}

function weightsOf(layer: Layer) {
  let weights = decodedWeights.get(layer);
  if (!weights) {
    const bytes = atob(layer.weights);
    const byte = (at: number) => (bytes.charCodeAt(at) << 24) >> 24;
    weights = Array.from({ length: layer.biases.length / 8 }, (): Octet[] => []);
    for (let at = 0; at < bytes.length; at += 8) {
      // prettier-ignore
      weights[(at / 8) % weights.length]!.push({
        a: byte(at), b: byte(at + 1), c: byte(at + 2), d: byte(at + 3),
        e: byte(at + 4), f: byte(at + 5), g: byte(at + 6), h: byte(at + 7)
      });
    }
    decodedWeights.set(layer, weights);
  }
  return weights;
}
