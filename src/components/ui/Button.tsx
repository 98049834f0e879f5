import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../theme/tokens';
import { AppText, getToneColor } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { getSurface, type Surface } from './surfaces';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
  testID?: string;
}

interface ButtonProps extends Action {
  surface?: Surface;
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  testID,
  surface = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { backgroundColor, tone } = getSurface(theme.colors, surface);
  return (
    <Touchable
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      testID={testID}
      style={[
        styles.button,
        surface === 'plain' && styles.plain,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={getToneColor(theme, tone)} />}
      {icon && !isBusy && <Icon glyph={icon} tone={tone} />}
      <AppText
        variant="label"
        weight="SemiBold"
        tone={tone}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  button: {
    minHeight: isCompact ? MIN_TOUCH_SIZE : 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.control,
  },
  plain: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
}));
