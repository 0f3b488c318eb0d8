// Beside a hard shadow the light changes within a cell, and the lighting errs to the dark side, which would bleach pale
// print there. Along the edge, though, the light is constant, so each pixel can find its own paper in that direction.
import type { Pixels } from "../../../types/geometry";
import type { Breathe } from "./device";
import { PACKING, spread, type Grid } from "./grid";
import type { Lighting } from "./lighting";

/** A cell that a hard shadow's edge runs through, and that edge's direction. */
export type ShadowEdge = { x: number; y: number; alongX: number; alongY: number };

const { LUMA_SHIFT } = PACKING;
const HARD_STEP = 1.15;
/** In cells: far enough to get off a stroke that runs the same way as the edge. */
const SEARCH_STEPS = [0.4, 0.9, 1.5, 2.3, 3.2, 4.2, 5.4];

/** `ground` is `bare` after erring to the dark side. */
export async function findShadowEdges(grid: Grid, bare: Int32Array, ground: Int32Array, paper: Int32Array) {
  const { width, height } = grid;
  const lowered = new Int32Array(bare.length);
  for (let cell = 0; cell < bare.length; cell++)
    if (paper[cell] && bare[cell]! >> LUMA_SHIFT > (ground[cell]! >> LUMA_SHIFT) * HARD_STEP) lowered[cell] = 1;
  const affected = await spread(grid, lowered, "highest", 1);

  const edges: ShadowEdge[] = [];
  for (let cell = affected.indexOf(1); cell >= 0; cell = affected.indexOf(1, cell + 1)) {
    const [x, y] = [cell % width, Math.floor(cell / width)];
    if (!paper[cell] || x < 3 || y < 3 || x >= width - 3 || y >= height - 3) continue;
    let [riseX, riseY] = [0, 0];
    for (let dy = -3; dy <= 3; dy++) {
      for (let dx = -3; dx <= 3; dx++) {
        const weighted = (bare[cell + dy * width + dx]! >> LUMA_SHIFT) * Math.max(0, 13 - dx * dx - dy * dy);
        riseX += dx * weighted;
        riseY += dy * weighted;
      }
    }
    const rise = Math.hypot(riseX, riseY);
    if (rise > 0) edges.push({ x, y, alongX: -riseY / rise, alongY: riseX / rise });
    if (edges.length % 64 === 0) await grid.breathe();
  }
  return edges;
}

/** Darkens the pixels on those edges until their paper is as bright as the lighting takes it to be. */
export async function matchShadowEdges({ data, width, height }: Pixels, lighting: Lighting, breathe: Breathe) {
  const [cellWidth, cellHeight] = [width / lighting.width, height / lighting.height];
  const darkenings: { at: number; factor: number }[] = [];
  for (const edge of lighting.shadowEdges) {
    const jumps = SEARCH_STEPS.map(
      (step) => 4 * (Math.round(step * edge.alongY * cellHeight) * width + Math.round(step * edge.alongX * cellWidth))
    );
    for (let y = Math.round(edge.y * cellHeight); y < Math.round((edge.y + 1) * cellHeight); y++) {
      for (let x = Math.round(edge.x * cellWidth); x < Math.round((edge.x + 1) * cellWidth); x++) {
        const at = (y * width + x) * 4;
        let ahead = data[at + 1]!;
        let behind = ahead;
        for (let step = 0; step < jumps.length; step++) {
          ahead = Math.max(ahead, data[at + 1 + jumps[step]!] ?? 0);
          behind = Math.max(behind, data[at + 1 - jumps[step]!] ?? 0);
        }
        // If the direction is a little off, one side strays into the light. The other does not.
        const paper = Math.min(ahead, behind) * 0.97;
        const assumed = groundAt(lighting, (x + 0.5) / cellWidth - 0.5, (y + 0.5) / cellHeight - 0.5);
        if (paper > assumed) darkenings.push({ at, factor: assumed / paper });
      }
    }
    await breathe();
  }
  for (let index = 0; index < darkenings.length; index++) {
    const { at, factor } = darkenings[index]!;
    for (let channel = at; channel < at + 3; channel++) data[channel] = data[channel]! * factor + 0.5;
    if ((index & 4095) === 0) await breathe();
  }
}

/** Interpolated as the tone map is: by gain, which is its reciprocal. */
function groundAt({ ground, width }: Lighting, x: number, y: number) {
  const cell = Math.floor(y) * width + Math.floor(x);
  const across = x % 1;
  const down = y % 1;
  const upper = (1 - across) / greenOf(ground[cell]!) + across / greenOf(ground[cell + 1]!);
  const lower = (1 - across) / greenOf(ground[cell + width]!) + across / greenOf(ground[cell + width + 1]!);
  return 1 / (upper * (1 - down) + lower * down);
}

function greenOf(color: number) {
  return ((color >> 6) & 254) + 1;
}
