import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SkyPanel } from '../../components/sky/SkyPanel';
import { AppText } from '../../components/ui/AppText';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import type { OnboardingStep } from './steps';
import { TimesPreview } from './TimesPreview';
import { usePanePadding } from './usePanePadding';

/** The steps pass through one day. */
const SKY_PHASES = {
  place: 'dawn',
  method: 'dusk',
  mosque: 'night',
} as const;

const TEXT_AREAS = [
  { x: 0, y: 0.04, width: 1, height: 0.1 },
  { x: 0, y: 0.5, width: 1, height: 0.5 },
];

const TEXT_AREAS_WITH_TIMES = [
  { x: 0.05, y: 0.2, width: 0.9, height: 0.3 },
  ...TEXT_AREAS,
];

const WIDTH_FRACTION = 0.39;
/** The sizes of the title, the message and the moon are for a panel of this size. */
const REFERENCE_SIZE = { width: 500, height: 800 };

export function StepHero({ step }: { step: OnboardingStep }) {
  const { t } = useTranslation();
  const { fontSizes, isCompact, isPortrait } = useTheme();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  const padding = usePanePadding();
  const scale = isPortrait
    ? Math.min(1, width / REFERENCE_SIZE.height)
    : Math.min(
        (width * WIDTH_FRACTION) / REFERENCE_SIZE.width,
        height / REFERENCE_SIZE.height,
      );
  const hasTimes = step === 'method';
  const moon = {
    x: 0.74,
    y: isPortrait ? 0.32 : 0.25,
    radius: 44 * scale,
  };
  return (
    <SkyPanel
      phase={SKY_PHASES[step]}
      body={hasTimes ? undefined : moon}
      textAreas={hasTimes ? TEXT_AREAS_WITH_TIMES : TEXT_AREAS}
      style={[
        styles.panel,
        isPortrait ? styles.topPanel : styles.sidePanel,
        padding.hero,
      ]}
    >
      <AppText
        size={Math.max(20, 30 * scale)}
        weight="Bold"
        tone="sky"
        style={styles.brand}
      >
        {t('common.appName')}
      </AppText>
      {hasTimes && <TimesPreview />}
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" size={50 * scale} weight="Bold" tone="sky">
          {t(`onboarding.${step}.title`)}
        </AppText>
        {!(hasTimes && isCompact) && (
          <AppText size={Math.max(fontSizes.caption, 21 * scale)} tone="sky">
            {t(`onboarding.${step}.message`)}
          </AppText>
        )}
      </View>
    </SkyPanel>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => {
  const radius = isCompact ? RADII.dialog : RADII.sky;
  return {
    panel: { justifyContent: 'space-between', borderBottomEndRadius: radius },
    sidePanel: {
      width: `${WIDTH_FRACTION * 100}%`,
      borderTopEndRadius: radius,
    },
    topPanel: {
      minHeight: '32%',
      gap: SPACE.lg,
      borderBottomStartRadius: radius,
    },
    brand: { marginTop: SPACE.sm },
    texts: { gap: isCompact ? SPACE.xs : SPACE.md },
  };
});
