import X from 'lucide-react-native/icons/x';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { getFontFamily } from '../../theme/fonts';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { SectionTitle } from './CardGroup';
import { Icon, type IconGlyph } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers, where the keyboard leaves no room for it. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText(text: string): void;
  icon?: IconGlyph;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  errorMessage,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { value, placeholder = '', onChangeText } = inputProps;
  const hasError = errorMessage !== undefined;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <SectionTitle>{label}</SectionTitle>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      >
        {icon && <Icon glyph={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          autoCorrect={false}
          // In landscape, Android's keyboard would otherwise replace the whole screen.
          disableFullscreenUI
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          style={[
            styles.input,
            { fontFamily: getFontFamily(value || placeholder, 'Medium') },
            inputStyle,
          ]}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {value !== '' && (
          <IconButton
            icon={X}
            surface="plain"
            tone="secondary"
            size={40}
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {hasError && (
        <AppText
          role="alert"
          variant="caption"
          tone="danger"
          style={styles.error}
        >
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, direction, fontSizes, isCompact }) => ({
    field: { gap: SPACE.sm },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingStart: SPACE.lg,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: RADII.control,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: isCompact ? MIN_TOUCH_SIZE : 54,
      padding: 0,
      fontSize: fontSizes.label,
      color: colors.text,
      writingDirection: direction,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    error: { paddingHorizontal: SPACE.sm },
  }),
);
