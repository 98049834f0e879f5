import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SkyGradient } from '../../components/sky/SkyGradient';
import type { SkyColors } from '../../theme/skyPalettes';
import { TopBar } from './TopBar';
import { useBurnInOffset } from './useBurnInOffset';
import { useClockLayout } from './useClockLayout';

/** A sky that fills the screen, with `children` centred on it. */
export function FullSky({
  colors,
  children,
}: PropsWithChildren<{ colors: SkyColors }>) {
  const { width, height } = useSafeAreaFrame();
  const { topBar } = useClockLayout();
  return (
    <View style={styles.sky}>
      <SkyGradient colors={colors} width={width} height={height} />
      <View style={[StyleSheet.absoluteFill, useBurnInOffset()]}>
        <View
          style={[
            styles.content,
            { paddingHorizontal: topBar.x, paddingTop: topBar.height / 2 },
          ]}
        >
          {children}
        </View>
        <TopBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
