import { useRecoilValue } from 'recoil';
import { Moon } from '../../components/sky/Moon';
import { SkyGradient } from '../../components/sky/SkyGradient';
import {
  getBoundingSquare,
  type Rectangle,
} from '../../components/sky/starField';
import { Stars } from '../../components/sky/Stars';
import { Sun } from '../../components/sky/Sun';
import { useSkyColors } from '../../components/sky/useSkyColors';
import { getPeriodProgress, type PrayerPeriod } from '../../prayer/timeline';
import { minuteAtom } from '../../state/atoms';
import { getSunArc } from '../../theme/sky';
import { useClockLayout } from './useClockLayout';
import { useIsClockVisible } from './useIsClockVisible';

const SUN_RADIUS = 26;
const MOON_RADIUS = 36;

interface LivingSkyProps {
  period: PrayerPeriod;
  textAreas: Rectangle[];
}

function NightSky({ period, textAreas }: LivingSkyProps) {
  const { sky, orbit, scale } = useClockLayout();
  const progress = getPeriodProgress(period, useRecoilValue(minuteAtom));
  // The moon moves through the night, so that it does not burn in.
  const moon = {
    x: orbit.x + progress * orbit.width,
    y: orbit.y,
    radius: MOON_RADIUS * scale,
  };
  const moonPath = {
    ...getBoundingSquare({ ...moon, x: orbit.x }),
    width: orbit.width + 2 * moon.radius,
  };
  return (
    <>
      <Stars
        {...sky}
        excludedAreas={[...textAreas, moonPath]}
        isTwinkling={useIsClockVisible()}
      />
      <Moon {...moon} />
    </>
  );
}

function DaySky({ period }: Pick<LivingSkyProps, 'period'>) {
  const { orbit, scale } = useClockLayout();
  const { progress, elevation } = getSunArc(period, useRecoilValue(minuteAtom));
  const radius = SUN_RADIUS * scale;
  // In twilight the sun is just below the horizon, and only its halo shows.
  const heightAboveHorizon =
    elevation * (elevation < 0 ? 3 * radius : orbit.height + radius) - radius;
  return (
    <Sun
      x={orbit.x + progress * orbit.width}
      y={orbit.y + orbit.height - heightAboveHorizon}
      radius={radius}
      elevation={Math.max(0, elevation)}
    />
  );
}

export function LivingSky({ period, textAreas }: LivingSkyProps) {
  return (
    <>
      <SkyGradient colors={useSkyColors()} {...useClockLayout().sky} />
      {period.previous.prayer === 'Isha' ? (
        <NightSky period={period} textAreas={textAreas} />
      ) : (
        <DaySky period={period} />
      )}
    </>
  );
}
