import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../App';
import type { Direction } from '../src/i18n/locale';
import type { AppRuntime } from '../src/runtime/startRuntime';
import { DevPanel } from './panel/DevPanel';
import type { PreviewSetup } from './previewSetup';

export function Preview({ setup }: { setup: PreviewSetup }) {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [direction, setDirection] = useState<Direction>('ltr');

  async function handleStart(startedRuntime: AppRuntime) {
    const { locale } = startedRuntime;
    setRuntime(startedRuntime);
    // For the browser's console, and for the layout tests.
    Object.assign(window, { runtime: startedRuntime });
    setDirection(locale.get().direction);
    locale.subscribe(() => setDirection(locale.get().direction));
    await setup.runSteps(startedRuntime);
    document.body.dataset.ready = 'true';
  }

  // react-native-web resolves start and end styles from its own `dir` prop.
  const webProps = { dir: direction };
  return (
    <>
      <View style={styles.root} {...webProps}>
        <App
          services={setup.services}
          initialRoutes={setup.routes}
          onStart={handleStart}
        />
      </View>
      {setup.hasPanel && runtime && (
        <DevPanel setup={setup} runtime={runtime} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
