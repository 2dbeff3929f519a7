/** Returns the `x` of the ratio 1:x, to one decimal. `doseG` must be positive. */
export function computeBrewRatio({
  doseG,
  yieldG,
}: {
  doseG: number;
  yieldG: number;
}): number {
  return Math.round((yieldG / doseG) * 10) / 10;
}
