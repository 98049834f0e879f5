import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { deviceNoticeAtom, settingsAtom } from '../../state/atoms';
import {
  clockFooterSelector,
  timesRowSelector,
} from '../../state/clockSelectors';
import { prayerPeriodSelector } from '../../state/selectors';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AnnouncementTicker } from './AnnouncementTicker';
import { LargeTextClock } from './LargeTextClock';
import { NoticeBar } from './NoticeBar';
import { NoTimesClock } from './NoTimesClock';
import { PrayerTimesRow } from './PrayerTimesRow';
import { SkyHero } from './SkyHero';
import { useBurnInOffset } from './useBurnInOffset';

function ClockFace() {
  const period = useRecoilValue(prayerPeriodSelector);
  const timesRow = useRecoilValue(timesRowSelector);
  const footer = useRecoilValue(clockFooterSelector);
  const { largeTextOn } = useRecoilValue(settingsAtom);
  const burnInOffset = useBurnInOffset();
  if (!period || !timesRow) {
    return <NoTimesClock />;
  }
  if (largeTextOn) {
    return <LargeTextClock period={period} />;
  }
  return (
    <>
      <SkyHero period={period} />
      <View style={burnInOffset}>
        <PrayerTimesRow timesRow={timesRow} />
        {footer === 'TICKER' && <AnnouncementTicker />}
      </View>
    </>
  );
}

export function ClockScreen() {
  const navigation = useNavigation();
  const notice = useRecoilValue(deviceNoticeAtom);
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onLongPress={() => navigation.navigate('Settings')}
      style={useStyles().screen}
      testID="clock-screen"
    >
      <ClockFace />
      {notice && <NoticeBar notice={notice} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
