/** Rows of 8-bit values, each with the scale that restores it. */
export interface Table {
  readonly width: number;
  readonly scales: Float32Array;
  readonly values: Int8Array;
}

/** A matrix and its bias. Each entry of `pairs` holds two rows: see `pairRows`. */
export interface Layer {
  readonly width: number;
  readonly scales: Float32Array;
  readonly bias: Float32Array;
  readonly pairs: readonly Float64Array[];
}

const LANE = 2 ** 26;
const LARGEST_WEIGHT = 127;

/**
 * An interpreter pays for each operation, whatever its size. A double holds two integer sums of
 * 26 bits exactly, so with two rows packed into one, each multiply-add does the work of two.
 */
export function pairRows({ width, values }: Table, row: number): Float64Array {
  const pair = new Float64Array(width);
  for (let column = 0, at = row * width; column < width; column++, at++) {
    pair[column] = (values[at] as number) + (values[at + width] as number) * LANE;
  }
  return pair;
}

export function layerWork(layer: Layer): number {
  return layer.width * layer.bias.length;
}

/** Whole numbers from `-levels` to `levels`, and the step that restores them. */
export function quantise(
  vector: readonly number[],
  levels: number,
): { steps: number[]; step: number } {
  const step = Math.max(Math.max(...vector), -Math.min(...vector)) / levels || 1;
  const steps: number[] = [];
  for (let at = 0; at < vector.length; at++) steps[at] = Math.round((vector[at] as number) / step);
  return { steps, step };
}

/** The layer's rows must number a multiple of eight. */
export function applyLayer(layer: Layer, input: readonly number[]): number[] {
  const { width, scales, bias, pairs } = layer;
  const { steps, step } = quantise(input, Math.floor(LANE / 2 / (LARGEST_WEIGHT * width + 1)));
  const sums = multiply(pairs, steps);
  const output: number[] = [];
  for (let pair = 0, row = 0; pair < sums.length; pair++, row += 2) {
    const high = Math.round((sums[pair] as number) / LANE);
    const low = (sums[pair] as number) - high * LANE;
    output[row] = low * step * (scales[row] as number) + (bias[row] as number);
    output[row + 1] = high * step * (scales[row + 1] as number) + (bias[row + 1] as number);
  }
  return output;
}

/** Four rows a pass, so that each input is fetched a quarter as often. */
function multiply(rows: readonly Float64Array[], input: readonly number[]): number[] {
  const sums: number[] = [];
  const width = input.length;
  for (let row = 0; row < rows.length; row += 4) {
    const rowA = rows[row] as Float64Array;
    const rowB = rows[row + 1] as Float64Array;
    const rowC = rows[row + 2] as Float64Array;
    const rowD = rows[row + 3] as Float64Array;
    let a = 0;
    let b = 0;
    let c = 0;
    let d = 0;
    for (let at = 0; at < width; at++) {
      const value = input[at] as number;
      a += value * (rowA[at] as number);
      b += value * (rowB[at] as number);
      c += value * (rowC[at] as number);
      d += value * (rowD[at] as number);
    }
    sums.push(a, b, c, d);
  }
  return sums;
}

/** Adds the mean of the rows to `total`. */
export function addMean(total: number[], table: Table, rows: readonly number[]): void {
  const { width, scales, values } = table;
  for (const row of rows) {
    const scale = (scales[row] as number) / rows.length;
    for (let column = 0, at = row * width; column < width; column++, at++) {
      total[column] = (total[column] as number) + scale * (values[at] as number);
    }
  }
}
