import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { TodayTimes } from '../../components/location/TodayTimes';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { getSurface } from '../../components/ui/surfaces';
import { scheduleAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { placeNameSelector } from '../../state/selectors';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';

export function TimesPreview() {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const { isPortrait } = useTheme();
  const styles = useStyles();
  const placeName = useRecoilValue(placeNameSelector);
  const today = useRecoilValue(scheduleAtom).timeline?.today;
  if (!today) {
    return (
      <View style={styles.card}>
        <AppText
          role="alert"
          variant="label"
          tone="sky"
          isCentered
          style={styles.notice}
        >
          {t('clock.notices.WRONG_DATE.title')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <FitToWidth>
        <AppText variant="caption" weight="SemiBold" tone="gold">
          {joinParts([placeName, t('calendar.today')])}
        </AppText>
      </FitToWidth>
      <TodayTimes day={today} columnCount={isPortrait ? 6 : 3} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  notice: { paddingHorizontal: SPACE.md },
  card: {
    gap: isCompact ? SPACE.sm : SPACE.lg,
    paddingHorizontal: isCompact ? SPACE.xs : SPACE.md,
    paddingVertical: isCompact ? SPACE.md : SPACE.xl,
    borderRadius: RADII.card,
    backgroundColor: getSurface(colors, 'sky').backgroundColor,
  },
}));
