/** Maps `input` linearly between neighbouring points, and clamps at the ends. `inputs` ascends. */
export function interpolate(
  input: number,
  inputs: readonly number[],
  outputs: readonly number[],
): number {
  const upperIndex = inputs.findIndex((point) => input < point);
  const [x0, x1] = [inputs[upperIndex - 1], inputs[upperIndex]];
  const [y0, y1] = [outputs[upperIndex - 1], outputs[upperIndex]];
  if (x0 === undefined || x1 === undefined || y0 === undefined || y1 === undefined) {
    return y1 ?? outputs.at(-1) ?? 0;
  }
  return y0 + ((input - x0) * (y1 - y0)) / (x1 - x0);
}
