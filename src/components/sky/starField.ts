import { range } from 'lodash-es';
import type { Size } from '../ui/useMeasuredSize';

/** The count follows the sky's side rather than its area, so that a phone's sky is not bare. */
const STARS_PER_POINT = 0.25;
const CLEARANCE = 6;

/** `x` is measured from the start edge. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface Star {
  index: number;
  x: number;
  y: number;
  radius: number;
  opacity: number;
}

/** A repeatable value in [0, 1), so that stars keep their positions between renders. */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(12.9898 * (seed + 1)) * 43_758.5453) % 1;
}

function isInside({ x, y }: Star, area: Rectangle): boolean {
  return (
    x > area.x - CLEARANCE &&
    x < area.x + area.width + CLEARANCE &&
    y > area.y - CLEARANCE &&
    y < area.y + area.height + CLEARANCE
  );
}

export function getBoundingSquare({
  x,
  y,
  radius,
}: Pick<Star, 'x' | 'y' | 'radius'>): Rectangle {
  return {
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
}

export function createStarField(
  { width, height }: Size,
  excludedAreas: Rectangle[],
): Star[] {
  return range(Math.round(Math.sqrt(width * height) * STARS_PER_POINT))
    .map(index => {
      const magnitude = hashToFraction(3 * index + 2) ** 2;
      return {
        index,
        x: hashToFraction(3 * index) * width,
        y: hashToFraction(3 * index + 1) * height,
        radius: 0.7 + 1.3 * magnitude,
        opacity: 0.45 + 0.55 * magnitude,
      };
    })
    .filter(star => !excludedAreas.some(area => isInside(star, area)));
}
