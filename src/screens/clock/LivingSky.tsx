import { useRecoilValue } from 'recoil';
import { HorizonGlow } from '../../components/sky/HorizonGlow';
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
import { positionSun } from './clockLayout';
import { useClockLayout } from './useClockLayout';
import { useIsClockVisible } from './useIsClockVisible';

const MOON_RADIUS = 36;

interface LivingSkyProps {
  period: PrayerPeriod;
  textAreas: Rectangle[];
}

function NightSky({ period, textAreas }: LivingSkyProps) {
  const { sky, orbit, scale } = useClockLayout();
  const progress = getPeriodProgress(period, useRecoilValue(minuteAtom));
  // The moon moves through the night, so that it does not burn in.
  const moonTravel = orbit.width / 2;
  const moon = {
    x: orbit.x + progress * moonTravel,
    y: orbit.y,
    radius: MOON_RADIUS * scale,
  };
  const moonArea = {
    ...getBoundingSquare({ ...moon, x: orbit.x }),
    width: moonTravel + 2 * moon.radius,
  };
  return (
    <>
      <Stars
        {...sky}
        excludedAreas={[...textAreas, moonArea]}
        isTwinkling={useIsClockVisible()}
      />
      <Moon {...moon} />
    </>
  );
}

function DaySky({ period }: Pick<LivingSkyProps, 'period'>) {
  const { sky, orbit, scale } = useClockLayout();
  const arc = getSunArc(period, useRecoilValue(minuteAtom));
  return (
    <>
      <HorizonGlow strength={1 - Math.abs(arc.elevation)} {...sky} />
      {arc.elevation > 0 && (
        <Sun elevation={arc.elevation} {...positionSun(orbit, scale, arc)} />
      )}
    </>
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
