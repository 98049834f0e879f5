import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { AppText } from './ui/AppText';
import { Icon, type IconGlyph } from './ui/Icon';
import { getSurface } from './ui/surfaces';
import { Touchable } from './ui/Touchable';

export interface ChipContent {
  label: string;
  icon?: IconGlyph;
  tone?: 'sky' | 'gold';
  onPress?(): void;
  testID?: string;
}

interface SkyChipProps extends ChipContent {
  fontSize: number;
  /** Has no background. */
  isPlain?: boolean;
  /** A name of any length, which is shortened to one line. */
  isUserText?: boolean;
}

/** A short status on the sky. All of its lengths follow `fontSize`. */
export function SkyChip({
  label,
  icon,
  tone = 'sky',
  onPress,
  testID,
  fontSize,
  isPlain,
  isUserText,
}: SkyChipProps) {
  const { backgroundColor } = getSurface(useTheme().colors, 'sky');
  const minHeight = Math.round(2.15 * fontSize);
  const style = [
    styles.chip,
    { minHeight, gap: 0.45 * fontSize },
    isPlain
      ? { paddingEnd: 0.6 * fontSize }
      : {
          backgroundColor,
          paddingHorizontal: 0.8 * fontSize,
          paddingVertical: 0.25 * fontSize,
        },
  ];
  const content = (
    <>
      {icon && <Icon glyph={icon} size={1.05 * fontSize} tone={tone} />}
      <AppText
        size={fontSize}
        weight="SemiBold"
        tone={tone}
        isUserText={isUserText}
        numberOfLines={isUserText ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - minHeight) / 2)}
      style={style}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
