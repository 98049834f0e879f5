import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { Countdown } from '../../components/Countdown';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { Touchable } from '../../components/ui/Touchable';
import type { IqamahEntry } from '../../mosque/iqamah';
import { minuteAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useRuntime } from '../../state/runtimeContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { getIqamahHeading } from '../clock/iqamahHeading';
import { useClockLayout } from '../clock/useClockLayout';
import { useAnnouncement } from './useAnnouncement';

/** Covers only the row of times, so that the time and an iftar countdown stay in view. */
export function IqamahOverlay({ entry }: { entry: IqamahEntry }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration, joinParts } = useFormatter();
  const { alerts } = useRuntime();
  const styles = useStyles();
  const {
    sky,
    row,
    rowScale: scale,
    bottomInset,
    isStacked,
  } = useClockLayout();
  const heading = getIqamahHeading(t, entry);
  const durationText = formatDuration(entry.time - useRecoilValue(minuteAtom));
  const align = isStacked ? 'center' : 'start';
  const accessibilityLabel = `${heading} ${durationText}`;
  useAnnouncement(accessibilityLabel);
  return (
    <View
      style={[
        styles.area,
        {
          top: sky.height,
          paddingTop: row.padding,
          paddingBottom: row.padding + bottomInset,
        },
      ]}
    >
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityHint={t('alerts.tapToDismiss')}
        onPress={alerts.dismissIqamah}
        style={[
          styles.card,
          {
            width: row.width,
            borderRadius: 32 * scale,
            paddingHorizontal: 40 * scale,
            columnGap: 24 * scale,
          },
        ]}
        testID="iqamah-alert"
      >
        <View style={styles.part}>
          <FitToWidth align={align}>
            <AppText size={64 * scale} weight="Bold" tone="onAccent">
              {heading}
            </AppText>
          </FitToWidth>
          <FitToWidth align={align}>
            <AppText size={28 * scale} weight="Medium" tone="onAccent">
              {joinParts([formatTime(entry.time), t('alerts.tapToDismiss')])}
            </AppText>
          </FitToWidth>
        </View>
        <FitToWidth style={styles.part}>
          <Countdown
            targetTime={entry.time}
            size={150 * scale}
            tone="onAccent"
          />
        </FitToWidth>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isPortrait }) => ({
  area: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    alignItems: 'center',
    backgroundColor: colors.background,
  },
  card: {
    flex: 1,
    flexDirection: isPortrait ? 'column' : 'row',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  part: { flex: isPortrait ? undefined : 1, justifyContent: 'center' },
}));
