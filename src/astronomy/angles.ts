// An angle in src/astronomy or src/prayer is in degrees unless its name says radians.
const RADIANS_PER_DEGREE = Math.PI / 180;

export const sin = (angle: number) => Math.sin(angle * RADIANS_PER_DEGREE);
export const cos = (angle: number) => Math.cos(angle * RADIANS_PER_DEGREE);
export const tan = (angle: number) => Math.tan(angle * RADIANS_PER_DEGREE);
export const asin = (ratio: number) => Math.asin(ratio) / RADIANS_PER_DEGREE;
export const atan2 = (y: number, x: number) =>
  Math.atan2(y, x) / RADIANS_PER_DEGREE;

/** Reduces `angle` to [0, 360). */
export function normalizeAngle(angle: number): number {
  return ((angle % 360) + 360) % 360;
}

/** Reduces `angle` to [-180, 180). */
export function normalizeSignedAngle(angle: number): number {
  return angle - 360 * Math.round(angle / 360);
}
