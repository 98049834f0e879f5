import CircleCheck from 'lucide-react-native/icons/circle-check';
import { chunk } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { SectionTitle } from '../../../components/ui/CardGroup';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useMeasuredSize } from '../../../components/ui/useMeasuredSize';
import { THEME_IDS, type ThemeId } from '../../../settings/settings';
import { createThemedStyles, useTheme } from '../../../theme/ThemeProvider';
import { RADII, SPACE } from '../../../theme/tokens';
import { useSettings } from '../useSettings';
import { ClockMiniature, MINIATURE_ASPECT_RATIO } from './ClockMiniature';

const FRAME_WIDTH = 3;

function ThemeOption({ themeId }: { themeId: ThemeId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [settings, updateSettings] = useSettings();
  const [size, measureMiniature] = useMeasuredSize();
  const isSelected = settings.themeId === themeId;
  const name = t(`settings.display.themes.${themeId}`);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => updateSettings({ themeId })}
      style={styles.option}
      testID={`theme-${themeId}`}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View
          onLayout={measureMiniature}
          style={styles.miniature}
          testID={`miniature-${themeId}`}
        >
          {size && <ClockMiniature themeId={themeId} width={size.width} />}
        </View>
      </View>
      <View style={styles.caption}>
        {isSelected && <Icon glyph={CircleCheck} size={18} tone="accent" />}
        <AppText variant="label" tone={isSelected ? 'accent' : 'text'}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ThemePicker() {
  const { t } = useTranslation();
  const { isCompact, isPortrait } = useTheme();
  const styles = useStyles();
  const title = t('settings.display.theme');
  return (
    <View role="radiogroup" aria-label={title} style={styles.grid}>
      <SectionTitle>{title}</SectionTitle>
      {chunk(THEME_IDS, isCompact && isPortrait ? 2 : 3).map(
        (themeIds, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {themeIds.map(themeId => (
              <ThemeOption key={themeId} themeId={themeId} />
            ))}
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.md },
  option: { flex: 1, gap: SPACE.xs },
  frame: {
    padding: 2,
    borderWidth: FRAME_WIDTH,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  selectedFrame: { borderColor: colors.accent },
  miniature: {
    aspectRatio: MINIATURE_ASPECT_RATIO,
    borderRadius: RADII.card - FRAME_WIDTH - 2,
    overflow: 'hidden',
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
}));
