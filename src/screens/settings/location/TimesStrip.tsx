import { useRecoilValue } from 'recoil';
import { TodayTimes } from '../../../components/location/TodayTimes';
import { SkyPanel } from '../../../components/sky/SkyPanel';
import { scheduleAtom } from '../../../state/atoms';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { RADII, SPACE } from '../../../theme/tokens';

const TEXT_AREAS = [{ x: 0, y: 0, width: 1, height: 1 }];

/** Today's times, which show the effect of each setting below them. */
export function TimesStrip() {
  const styles = useStyles();
  const today = useRecoilValue(scheduleAtom).timeline?.today;
  return (
    today && (
      <SkyPanel phase="night" textAreas={TEXT_AREAS} style={styles.strip}>
        <TodayTimes day={today} columnCount={6} />
      </SkyPanel>
    )
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  strip: { padding: isCompact ? SPACE.sm : SPACE.lg, borderRadius: RADII.card },
}));
