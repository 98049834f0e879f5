import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { useMeasuredSize } from './useMeasuredSize';

/** A negative margin this large lets a view take its natural width inside a narrower parent. */
export const UNBOUNDED_MARGIN = -100_000;

interface FitToWidthProps extends PropsWithChildren {
  align?: 'start' | 'center';
  style?: StyleProp<ViewStyle>;
}

/** Lays its children out on one line, and scales them down when that line is too wide. */
export function FitToWidth({
  align = 'center',
  style,
  children,
}: FitToWidthProps) {
  const styles = useStyles();
  const [container, measureContainer] = useMeasuredSize();
  const [content, measureContent] = useMeasuredSize();
  const scale =
    container && content && content.width > container.width
      ? container.width / content.width
      : 1;
  return (
    <View onLayout={measureContainer} style={[styles.container, style]}>
      <View
        onLayout={measureContent}
        style={[styles[align], { transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ direction }) => ({
  container: { alignSelf: 'stretch' },
  center: { alignSelf: 'center', marginHorizontal: UNBOUNDED_MARGIN },
  start: {
    alignSelf: 'flex-start',
    marginEnd: UNBOUNDED_MARGIN,
    transformOrigin: direction === 'rtl' ? 'right' : 'left',
  },
}));
