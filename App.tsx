import { useEffect, useEffectEvent, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/navigation/AppShell';
import type { InitialRoute } from './src/navigation/routes';
import { startRuntime, type AppRuntime } from './src/runtime/startRuntime';
import { RecoveryBoundary } from './src/screens/recovery/RecoveryBoundary';
import type { AppServices } from './src/services/appServices';
import { LocaleProvider } from './src/state/LocaleProvider';
import { StateProvider } from './src/state/StateProvider';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { LAUNCH_COLOR } from './src/theme/tokens';

interface AppProps {
  services: AppServices;
  /** Screens to open above the Clock at launch. */
  initialRoutes?: InitialRoute[];
  /** Runs once the stored state has loaded. */
  onStart?(runtime: AppRuntime): void;
}

export function App({ services, initialRoutes, onStart }: AppProps) {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const handleStart = useEffectEvent((startedRuntime: AppRuntime) => {
    setRuntime(startedRuntime);
    onStart?.(startedRuntime);
  });

  useEffect(() => {
    const startup = startRuntime(services);
    void startup.then(startedRuntime => handleStart(startedRuntime));
    return () => {
      void startup.then(startedRuntime => startedRuntime.stop());
    };
  }, [services]);

  return (
    <SafeAreaProvider style={styles.root}>
      <StatusBar hidden />
      {runtime && (
        <RecoveryBoundary runtime={runtime}>
          <StateProvider runtime={runtime}>
            <LocaleProvider>
              <ThemeProvider>
                <AppShell initialRoutes={initialRoutes} />
              </ThemeProvider>
            </LocaleProvider>
          </StateProvider>
        </RecoveryBoundary>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: LAUNCH_COLOR } });
