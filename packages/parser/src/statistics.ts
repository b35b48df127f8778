/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 when there are none. */
export function getQuantile(values: number[], fraction: number): number {
  const sorted = values.toSorted((left, right) => left - right);
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))] ?? 0;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the fraction of `values` that satisfy `predicate`, or 0 when there are none. */
export function getShare<Value>(values: Value[], predicate: (value: Value) => boolean): number {
  return values.length === 0 ? 0 : values.filter(predicate).length / values.length;
}

/** Returns the first of `values` with the highest score. */
export function findMaximum<Value>(
  values: Value[],
  getScore: (value: Value) => number,
): Value | undefined {
  let best: Value | undefined;
  let bestScore = -Infinity;
  for (const value of values) {
    const score = getScore(value);
    if (score > bestScore) [best, bestScore] = [value, score];
  }
  return best;
}

/** Returns each value with its successor. */
export function getPairs<Value>(values: Value[]): [Value, Value][] {
  return values.slice(1).map((value, index) => [values[index] as Value, value]);
}

/** Splits `values` into consecutive groups. A group starts wherever `isBoundary` holds. */
export function splitWhere<Value>(
  values: Value[],
  isBoundary: (previous: Value, next: Value) => boolean,
): Value[][] {
  const groups = values.length > 0 ? [values.slice(0, 1)] : [];
  for (const [previous, next] of getPairs(values)) {
    if (isBoundary(previous, next)) groups.push([next]);
    else groups.at(-1)?.push(next);
  }
  return groups;
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}
