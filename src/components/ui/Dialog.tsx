import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEasedValue } from '../../theme/motion';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { BACKDROP_COLOR, RADII, SPACE } from '../../theme/tokens';
import { useIsKeyboardObscuring } from '../useIsKeyboardObscuring';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Portal } from './Portal';
import { useBackButton } from './useBackButton';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Buttons below the content. */
  actions?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, for a searchable list. */
  isFullHeight?: boolean;
  testID?: string;
}

function DialogFrame({
  title,
  onClose,
  actions,
  isFullHeight,
  testID = 'dialog',
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useEasedValue(1, 0);
  // A phone's keyboard leaves room only for a field and its first results.
  const isHeaderHidden = useIsKeyboardObscuring() && isCompact;
  useBackButton(onClose);
  return (
    <Animated.View
      style={[styles.backdrop, { opacity, paddingTop: insets.top }]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.positioner}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          testID={testID}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            isCompact && { paddingBottom: insets.bottom },
            isHeaderHidden && styles.aboveKeyboard,
          ]}
        >
          <View style={[styles.header, isHeaderHidden && styles.hidden]}>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              surface="neutral"
              size={36}
              label={t('common.close')}
              onPress={onClose}
              testID="dialog-close"
            />
          </View>
          {isFullHeight ? (
            <View style={[styles.body, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A centred dialog on a tablet and a sheet on a phone. It is open while mounted. */
export function Dialog(props: DialogProps) {
  return (
    <Portal>
      <DialogFrame {...props} />
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => {
  const inset = isCompact ? SPACE.lg : SPACE.xl;
  const bottomRadius = isCompact ? 0 : RADII.dialog;
  return {
    backdrop: {
      position: 'absolute',
      inset: 0,
      backgroundColor: BACKDROP_COLOR,
    },
    positioner: {
      flex: 1,
      alignItems: 'center',
      justifyContent: isCompact ? 'flex-end' : 'center',
      pointerEvents: 'box-none',
    },
    panel: {
      width: '100%',
      maxWidth: 600,
      maxHeight: 860,
      flexShrink: 1,
      marginTop: isCompact ? SPACE.sm : SPACE.xxl,
      marginBottom: isCompact ? 0 : SPACE.xxl,
      borderRadius: RADII.dialog,
      borderBottomLeftRadius: bottomRadius,
      borderBottomRightRadius: bottomRadius,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
      overflow: 'hidden',
    },
    aboveKeyboard: {
      paddingTop: SPACE.sm,
      paddingBottom: 0,
      marginBottom: -SPACE.sm,
    },
    hidden: { display: 'none' },
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingStart: inset,
      paddingEnd: inset - SPACE.xs,
      paddingVertical: isCompact ? SPACE.xs : SPACE.lg,
    },
    body: {
      gap: isCompact ? SPACE.md : SPACE.lg,
      paddingHorizontal: inset,
      paddingBottom: inset,
    },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: SPACE.md,
      paddingHorizontal: inset,
      paddingTop: SPACE.sm,
      paddingBottom: isCompact ? SPACE.sm : inset,
    },
  };
});
