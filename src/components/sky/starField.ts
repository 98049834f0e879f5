import { range } from 'lodash-es';
import type { Size } from '../ui/useMeasuredSize';

const AREA_PER_STAR = 3400;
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
  return Math.abs(Math.sin(seed * seed + 1) * 10_000) % 1;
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
  return range(Math.round((width * height) / AREA_PER_STAR))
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
