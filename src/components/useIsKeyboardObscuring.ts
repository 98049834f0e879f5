import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

function subscribeToKeyboard(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** True while the keyboard is open in landscape, where it covers half the screen. */
export function useIsKeyboardObscuring(): boolean {
  const { isPortrait } = useTheme();
  const isVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return isVisible && !isPortrait;
}
