import { findMaximum } from '../statistics';

/** `along` runs in the direction of the lines, and `across` at right angles to them. */
export interface Point {
  along: number;
  across: number;
}

/**
 * Parallel lines as a camera sees them. The line that is at `offset` where `along` is 0 has the
 * slope `slope + convergence * offset`.
 */
export interface Alignment {
  slope: number;
  convergence: number;
}

export const NO_ALIGNMENT: Alignment = { slope: 0, convergence: 0 };

/** The greatest difference between the slopes of the first and the last line. */
const MOST_SLOPE_SPREAD = 0.24;
const COARSE_STEP = 0.008;
const MOST_POINTS = 800;

export function getOffset({ along, across }: Point, { slope, convergence }: Alignment): number {
  return (across - slope * along) / (1 + convergence * along);
}

/** Grows with the number of points that share a line. `extent` bounds the coordinates. */
export function measureSharpness(
  points: Point[],
  alignment: Alignment,
  binSize: number,
  extent: number,
): number {
  const bins = new Float32Array(Math.ceil((4 * extent) / binSize) + 2);
  for (const point of points) {
    const position = (getOffset(point, alignment) + 2 * extent) / binSize;
    const index = Math.floor(position);
    bins[index] = (bins[index] ?? 0) + 1 - (position - index);
    bins[index + 1] = (bins[index + 1] ?? 0) + position - index;
  }
  let sharpness = 0;
  for (let index = 1; index < bins.length; index += 1) {
    const count = (bins[index - 1] ?? 0) + (bins[index] ?? 0);
    sharpness += count * count;
  }
  return sharpness;
}

export function measureExtent(points: Point[]): number {
  return points.reduce(
    (extent, { along, across }) => Math.max(extent, Math.abs(along), Math.abs(across)),
    1,
  );
}

/** Ordered outward from 0, so that of equal scores the smallest correction wins. */
function listSteps(limit: number, step: number): number[] {
  const count = Math.round(limit / step);
  return Array.from(
    { length: 2 * count + 1 },
    (_, index) => Math.ceil(index / 2) * step * (-1) ** index,
  );
}

/** Finds the lines that `allPoints`, centred on the origin, lie on. */
export function findAlignment(
  allPoints: Point[],
  binSize: number,
  steepestSlope: number,
): Alignment {
  const stride = Math.ceil(allPoints.length / MOST_POINTS);
  const points = allPoints.filter((_, index) => index % stride === 0);
  const extent = measureExtent(points);
  function refine(
    center: Alignment,
    slopeLimit: number,
    spreadLimit: number,
    step: number,
  ): Alignment {
    const candidates = listSteps(spreadLimit, step * 3).flatMap((spread) =>
      listSteps(slopeLimit, step).map((slope) => ({
        slope: center.slope + slope,
        convergence: center.convergence + spread / (2 * extent),
      })),
    );
    return (
      findMaximum(candidates, (candidate) =>
        measureSharpness(points, candidate, binSize, extent),
      ) ?? center
    );
  }
  const coarse = refine(NO_ALIGNMENT, steepestSlope, MOST_SLOPE_SPREAD, COARSE_STEP);
  return refine(coarse, COARSE_STEP, COARSE_STEP * 3, COARSE_STEP / 6);
}
