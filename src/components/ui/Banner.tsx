import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { getSurface } from './surfaces';

interface BannerProps {
  icon: IconGlyph;
  title?: string;
  message: string;
  surface?: 'neutral' | 'tinted' | 'dangerTinted';
  action?: Action;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A notice above content that stays usable. */
export function Banner({
  icon,
  title,
  message,
  surface = 'neutral',
  action,
  style,
  testID,
}: BannerProps) {
  const styles = useStyles();
  const { backgroundColor, tone } = getSurface(useTheme().colors, surface);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, style]}
      testID={testID}
    >
      <Icon glyph={icon} tone={tone} />
      <View style={styles.texts}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
      </View>
      {action && <Button surface="plain" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADII.control,
  },
  texts: { flex: 1, paddingVertical: isCompact ? SPACE.sm : SPACE.md },
  action: { maxWidth: '40%' },
}));
