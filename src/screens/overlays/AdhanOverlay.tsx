import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useRecoilValue } from 'recoil';
import { SkyGradient } from '../../components/sky/SkyGradient';
import { useSkyColors } from '../../components/sky/useSkyColors';
import { SkyChip } from '../../components/SkyChip';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { useBackButton } from '../../components/ui/useBackButton';
import { getSalahName } from '../../i18n/salahName';
import type { ActiveAdhan } from '../../runtime/alertDispatcher';
import { iqamahEntriesAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useRuntime } from '../../state/runtimeContext';
import { useEasedValue } from '../../theme/motion';
import { useClockLayout } from '../clock/useClockLayout';
import { Calligraphy } from './Calligraphy';
import { ConcentricCircles } from './ConcentricCircles';
import { DuaText } from './DuaText';
import { useAnnouncement } from './useAnnouncement';

const FADE_IN_MS = 450;
const CALL_TO_PRAYER_ARABIC = 'حَيَّ عَلَى الصَّلَاةِ';

function PrayerAnnouncement({
  adhan,
  scale,
}: {
  adhan: ActiveAdhan;
  scale: number;
}) {
  const { t } = useTranslation();
  const { formatTime, joinParts } = useFormatter();
  const iqamah = useRecoilValue(iqamahEntriesAtom).find(
    ({ date, prayer }) => date === adhan.date && prayer === adhan.prayer,
  );
  const iqamahText =
    iqamah &&
    `${t(iqamah.jumuah ? 'common.khutbah' : 'common.iqamah')} ${formatTime(iqamah.jumuah?.khutbahTime ?? iqamah.time)}`;
  const heading = t(adhan.isTrial ? 'alerts.trial' : 'alerts.timeFor');
  const prayerName = getSalahName(t, adhan.prayer);
  useAnnouncement(`${heading} ${prayerName}`);
  return (
    <>
      <Calligraphy size={72 * scale} tone="sky">
        {CALL_TO_PRAYER_ARABIC}
      </Calligraphy>
      <AppText size={40 * scale} weight="Medium" tone="sky">
        {heading}
      </AppText>
      <FitToWidth>
        <AppText size={190 * scale} weight="Bold" tone="sky">
          {prayerName}
        </AppText>
      </FitToWidth>
      <FitToWidth>
        <AppText size={46 * scale} weight="SemiBold" tone="sky" isTabular>
          {joinParts([formatTime(adhan.targetTime), iqamahText])}
        </AppText>
      </FitToWidth>
    </>
  );
}

export function AdhanOverlay({ adhan }: { adhan: ActiveAdhan }) {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const { width, height } = useSafeAreaFrame();
  const { scale, labelScale, topBar, bottomInset } = useClockLayout();
  const opacity = useEasedValue(1, 0, FADE_IN_MS);
  const isSilent = adhan.phase === 'SILENT';
  useBackButton(alerts.dismissAdhan);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Pressable
      role="button"

      onPress={alerts.dismissAdhan}
      style={StyleSheet.absoluteFill}
      testID="alert-overlay"
    >
      <Animated.View style={[styles.centered, { opacity }]}>
        <SkyGradient colors={useSkyColors()} width={width} height={height} />
        <ConcentricCircles width={width} height={height} />
        <View style={[styles.centered, { paddingHorizontal: topBar.x }]}>
          {adhan.phase === 'DUA' ? (
            <DuaText scale={scale} />
          ) : (
            <PrayerAnnouncement adhan={adhan} scale={scale} />
          )}
        </View>
        <View style={{ marginBottom: 52 * scale + bottomInset }}>
          <SkyChip
            icon={isSilent ? X : VolumeX}
            label={t(isSilent ? 'alerts.tapToClose' : 'alerts.tapToSilence')}
            fontSize={26 * labelScale}
          />
        </View>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
