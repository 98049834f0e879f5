import { useEffect, useRef, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { Button, type Action } from '../ui/Button';
import type { Surface } from '../ui/surfaces';
import { useIsKeyboardObscuring } from '../useIsKeyboardObscuring';

interface FormLayoutProps extends PropsWithChildren {
  secondaryAction: Action;
  primaryAction: Action & { isDisabled?: boolean; surface?: Surface };
}

/** Content above a row of two actions, which gives its space to the keyboard in landscape. */
export function FormLayout({
  secondaryAction,
  primaryAction,
  children,
}: FormLayoutProps) {
  const styles = useStyles();
  const isKeyboardObscuring = useIsKeyboardObscuring();
  return (
    <View style={styles.column}>
      <View style={styles.column}>{children}</View>
      {!isKeyboardObscuring && (
        <View style={styles.actions}>
          <Button
            surface="plain"
            style={styles.secondary}
            {...secondaryAction}
          />
          <Button style={styles.primary} {...primaryAction} />
        </View>
      )}
    </View>
  );
}

interface FormScrollViewProps extends PropsWithChildren {
  /** The view returns to its top when this changes. */
  contentKey?: string;
}

export function FormScrollView({ contentKey, children }: FormScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => {
  const gap = isCompact ? SPACE.sm : SPACE.lg;
  return {
    column: { flex: 1, gap },
    scrollContent: { gap },
    actions: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap,
    },
    secondary: { flexShrink: 1 },
    primary: { minWidth: isCompact ? 140 : 200 },
  };
});
