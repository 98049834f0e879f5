import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { SkyChip } from '../../components/SkyChip';
import { IconButton } from '../../components/ui/IconButton';
import {
  mosqueDetailsAtom,
  mosquePlaybackAtom,
  scheduleAtom,
} from '../../state/atoms';
import { offlineAgeMsSelector } from '../../state/clockSelectors';
import { placeNameSelector } from '../../state/selectors';
import { toAbsoluteStyle } from './clockLayout';
import { MiniPlayer } from './MiniPlayer';
import { MuteControl } from './MuteControl';
import { OfflineBadge } from './OfflineBadge';
import { useClockLayout } from './useClockLayout';

function PlaceChips({ fontSize }: { fontSize: number }) {
  const navigation = useNavigation();
  const placeName = useRecoilValue(placeNameSelector);
  const mosque = useRecoilValue(mosqueDetailsAtom);
  const offlineAgeMs = useRecoilValue(offlineAgeMsSelector);
  const hasMiniPlayer = useRecoilValue(mosquePlaybackAtom) !== null;
  const { isStacked } = useClockLayout();
  const isBarFull = hasMiniPlayer || (isStacked && offlineAgeMs !== null);
  return (
    <>
      {placeName !== '' && !isBarFull && (
        <SkyChip
          icon={MapPin}
          label={placeName}
          isPlain
          isUserText
          fontSize={fontSize}
          testID="place-name"
        />
      )}
      {mosque && (
        <SkyChip
          icon={MoonStar}
          label={mosque.name}
          isUserText
          fontSize={fontSize}
          onPress={() => navigation.navigate('MosqueHub')}
          testID="mosque-chip"
        />
      )}
      {offlineAgeMs !== null && (
        <OfflineBadge ageMs={offlineAgeMs} fontSize={fontSize} />
      )}
    </>
  );
}

export function TopBar({ hasPlaceChips }: { hasPlaceChips?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topBar, labelScale } = useClockLayout();
  const { timeline } = useRecoilValue(scheduleAtom);
  const playback = useRecoilValue(mosquePlaybackAtom);
  const fontSize = 22 * labelScale;
  const buttonSize = Math.max(32, 48 * labelScale);
  return (
    <View
      style={[toAbsoluteStyle(topBar), styles.bar, { gap: 10 * labelScale }]}
    >
      {hasPlaceChips && <PlaceChips fontSize={fontSize} />}
      <View style={styles.spacer} />
      {playback && (
        <MiniPlayer
          playback={playback}
          fontSize={fontSize}
          buttonSize={buttonSize}
        />
      )}
      {timeline && <MuteControl size={buttonSize} />}
      <IconButton
        icon={Settings}
        surface="sky"
        size={buttonSize}
        label={t('clock.settings')}
        onPress={() => navigation.navigate('Settings')}
        testID="settings-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1 },
});
