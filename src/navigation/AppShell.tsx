import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { AlertOverlays } from '../screens/overlays/AlertOverlays';
import { activeAdhanAtom } from '../state/atoms';
import { useRuntime } from '../state/runtimeContext';
import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';
import type { InitialRoute, RouteParams } from './routes';
import { useIdleTimeout } from './useIdleTimeout';

/** The navigator, with the alert overlays above it. */
export function AppShell({
  initialRoutes,
}: {
  initialRoutes?: InitialRoute[];
}) {
  const { display } = useRuntime();
  const { colors, direction, scheme } = useTheme();
  const isAdhanShown = useRecoilValue(activeAdhanAtom) !== null;
  const navigation = useNavigationContainerRef<RouteParams>();
  const [isClockFocused, setIsClockFocused] = useState(false);
  useEffect(
    () => display.setClockVisible(isClockFocused),
    [display, isClockFocused],
  );

  // A wall clock must not stay on a screen that someone walked away from.
  const reportActivity = useIdleTimeout(() => {
    if (navigation.canGoBack()) {
      navigation.dispatch(StackActions.popToTop());
    }
  });

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );

  function handleRouteChange() {
    setIsClockFocused(navigation.getCurrentRoute()?.name === 'Clock');
    reportActivity();
  }

  /** Sees every touch, and leaves it to the view that was touched. */
  function observeTouch() {
    display.reportTouch();
    reportActivity();
    return false;
  }

  return (
    <View
      style={[styles.fill, { direction }]}
      onStartShouldSetResponderCapture={observeTouch}
      testID="app-shell"
    >
      <View aria-hidden={isAdhanShown} collapsable={false} style={styles.fill}>
        <NavigationContainer
          ref={navigation}
          theme={navigationTheme}
          direction={direction}
          initialState={
            initialRoutes && { routes: [{ name: 'Clock' }, ...initialRoutes] }
          }
          onReady={handleRouteChange}
          onStateChange={handleRouteChange}
        >
          <RootStack />
        </NavigationContainer>
      </View>
      <AlertOverlays isClockFocused={isClockFocused} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
