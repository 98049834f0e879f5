import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { useSkyColors } from '../../components/sky/useSkyColors';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { settingsAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { CurrentTime } from './ClockTexts';
import { FullSky } from './FullSky';
import { useClockLayout } from './useClockLayout';

/** The Clock without a location, or on a date outside the hijri table. */
export function NoTimesClock() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { preferences } = useRuntime().services;
  const { scale } = useClockLayout();
  const hasLocation = useRecoilValue(settingsAtom).latitude !== null;
  const textKey = hasLocation ? 'clock.notices.WRONG_DATE' : 'clock.noLocation';
  return (
    <FullSky colors={useSkyColors()}>
      <CurrentTime size={180 * scale} />
      <View style={styles.texts}>
        <AppText role="heading" variant="display" tone="sky" isCentered>
          {t(`${textKey}.title`)}
        </AppText>
        <AppText variant="heading" weight="Regular" tone="sky" isCentered>
          {t(`${textKey}.message`)}
        </AppText>
      </View>
      {hasLocation ? (
        <Button
          surface="tinted"
          icon={CalendarX}
          label={t('common.openSystemSettings')}
          onPress={preferences.openSystemSettings}
        />
      ) : (
        <Button
          surface="tinted"
          icon={MapPin}
          label={t('clock.noLocation.action')}
          onPress={() => navigation.navigate('Settings', { page: 'location' })}
          testID="set-location"
        />
      )}
    </FullSky>
  );
}

const useStyles = createThemedStyles(({ gutter }) => ({
  texts: { gap: SPACE.sm, marginVertical: gutter },
}));
