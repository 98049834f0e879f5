// Lengths in this directory are design units: points on a 1280×800 tablet, multiplied by a scale.
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { BodyPosition } from '../../components/sky/Halo';
import type { Rectangle } from '../../components/sky/starField';
import type { Size } from '../../components/ui/useMeasuredSize';
import type { SunArc } from '../../theme/sky';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

const DESIGN_LONG_SIDE = 1280;
const DESIGN_SHORT_SIDE = 800;
export const RING_SIZE = 420;
/** A phone is read from close by, so its small text shrinks less than its time and ring. */
const MIN_LABEL_SCALE = 0.6;

export interface ClockLayoutInputs extends Size {
  insets: EdgeInsets;
  hasIqamah: boolean;
  footer: 'NONE' | 'TICKER' | 'NOTICE';
}

/** Rectangles are relative to the sky, with `x` measured from its start edge. */
interface SkyRegions {
  /** The time, the dates and the status chips. */
  summary: Rectangle;
  ring: Rectangle;
  /** The text-free area in which the centres of the sun and the moon stay. */
  orbit: Rectangle;
}

export interface ClockLayout extends SkyRegions {
  isStacked: boolean;
  /** For the time and the sky. */
  scale: number;
  /** For the top bar, the chips and the footer. */
  labelScale: number;
  rowScale: number;
  sky: Size;
  topBar: Rectangle;
  row: { width: number; cellHeight: number; padding: number };
  footerHeight: number;
  bottomInset: number;
}

function arrangeSideBySide(
  sky: Size,
  topBar: Rectangle,
  scale: number,
): SkyRegions {
  const top = topBar.y + topBar.height;
  // On a phone the bar is taller than its chips, to hold full-size touch targets.
  const ringTop = topBar.y + topBar.height / 2 + 36 * scale;
  const ringSize = Math.min(
    1.08 * RING_SIZE * scale,
    sky.height - ringTop - 24 * scale,
  );
  const ringX = sky.width - topBar.x - 16 * scale - ringSize;
  const orbitX = Math.min(ringX - 78 * scale, topBar.x + 860 * scale);
  return {
    summary: {
      x: topBar.x,
      y: top,
      width: orbitX - 72 * scale - topBar.x,
      height: sky.height - top - 24 * scale,
    },
    ring: {
      x: ringX,
      y: ringTop + 0.2 * (sky.height - ringTop - ringSize),
      width: ringSize,
      height: ringSize,
    },
    orbit: {
      x: orbitX,
      y: top + 52 * scale,
      width: ringX - 36 * scale - orbitX,
      height: sky.height - top - 52 * scale,
    },
  };
}

function arrangeStacked(
  sky: Size,
  topBar: Rectangle,
  scale: number,
): SkyRegions {
  const top = topBar.y + topBar.height;
  const ringSize = Math.min(0.56 * sky.width, 0.47 * (sky.height - top));
  const ringY = sky.height - ringSize - 32 * scale;
  return {
    summary: {
      x: topBar.x,
      y: top,
      width: topBar.width,
      height: ringY - top - 28 * scale,
    },
    ring: {
      x: (sky.width - ringSize) / 2,
      y: ringY,
      width: ringSize,
      height: ringSize,
    },
    orbit: {
      x: sky.width - 136 * scale,
      y: ringY + 44 * scale,
      width: 64 * scale,
      height: sky.height - ringY - 44 * scale,
    },
  };
}

export function computeClockLayout({
  width,
  height,
  insets,
  hasIqamah,
  footer,
}: ClockLayoutInputs): ClockLayout {
  const isStacked = height > width;
  const scale = Math.min(
    Math.max(width, height) / DESIGN_LONG_SIDE,
    Math.min(width, height) / DESIGN_SHORT_SIDE,
  );
  const labelScale = Math.max(scale, MIN_LABEL_SCALE);
  const sideInset = Math.max(insets.left, insets.right);
  const margin = Math.max(sideInset + 4, (isStacked ? 36 : 52) * scale);

  const rowWidth = width - 2 * Math.max(sideInset, 20 * scale);
  const isPhone = scale < MIN_LABEL_SCALE;
  const rowScale = isStacked
    ? scale
    : Math.min(isPhone ? 1.15 * scale : scale, rowWidth / 1240);
  const row = {
    width: rowWidth,
    cellHeight: (hasIqamah ? 168 : 144) * rowScale,
    padding: isPhone ? 6 : 18 * scale,
  };
  const rowHeight = (isStacked ? 2 : 1) * row.cellHeight + 2 * row.padding;
  const footerHeight = {
    NONE: 0,
    TICKER: (isPhone ? 50 : 58) * labelScale,
    NOTICE: 84 * labelScale,
  }[footer];
  // The home indicator hides by itself, so half of its inset keeps the content clear.
  const bottomInset = insets.bottom / 2;

  const sky = {
    width,
    height: Math.round(height - rowHeight - footerHeight - bottomInset),
  };
  const topBar = {
    x: margin,
    y: insets.top + (isPhone ? 2 : 20 * scale),
    width: width - 2 * margin,
    height: Math.max(MIN_TOUCH_SIZE, 52 * scale),
  };
  const regions = (isStacked ? arrangeStacked : arrangeSideBySide)(
    sky,
    topBar,
    scale,
  );
  return {
    isStacked,
    scale,
    labelScale,
    rowScale,
    sky,
    topBar,
    row,
    footerHeight,
    bottomInset,
    ...regions,
  };
}

/** The style that positions a view at `area`. */
export function toAbsoluteStyle({ x, y, width, height }: Rectangle) {
  return { position: 'absolute', start: x, top: y, width, height } as const;
}

/** The parts of the sky that hold text. `summaryHeight` is that of the summary's centred content. */
export function listTextAreas(
  { topBar, summary, ring }: ClockLayout,
  summaryHeight: number,
): Rectangle[] {
  const cropToHeight = (area: Rectangle, height: number) => ({
    ...area,
    y: area.y + (area.height - height) / 2,
    height,
  });
  return [
    cropToHeight(topBar, 0.6 * topBar.height),
    cropToHeight(summary, summaryHeight),
    cropToHeight(ring, 0.55 * ring.height),
  ];
}

/** At elevation 0 the sun's upper edge touches the horizon, as at a real sunrise or sunset. */
export function positionSun(
  orbit: Rectangle,
  scale: number,
  { progress, elevation }: SunArc,
): BodyPosition {
  const radius = 26 * scale;
  return {
    x: orbit.x + progress * orbit.width,
    y: orbit.y + (1 - elevation) * (orbit.height + radius),
    radius,
  };
}
