import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Moon from 'lucide-react-native/icons/moon';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import Telescope from 'lucide-react-native/icons/telescope';
import Users from 'lucide-react-native/icons/users';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import type { ChipContent } from '../../components/SkyChip';
import { getSalahName } from '../../i18n/salahName';
import { describeEvent } from '../../notifications/eventText';
import { minuteAtom, muteAtom } from '../../state/atoms';
import {
  currentEventSelector,
  iqamahCountdownSelector,
  mosqueTomorrowSelector,
  nextFastBoundarySelector,
  ramadanSelector,
  sightingMonthSelector,
} from '../../state/clockSelectors';
import { useFormatter } from '../../state/LocaleProvider';
import { getIqamahHeading } from './iqamahHeading';

function useCalendarChips(): ChipContent[] {
  const { t } = useTranslation();
  const { formatHijriMonth } = useFormatter();
  const navigation = useNavigation();
  const event = useRecoilValue(currentEventSelector);
  const sightingMonth = useRecoilValue(sightingMonthSelector);
  return compact<ChipContent>([
    event && {
      testID: 'event-banner',
      icon: CalendarDays,
      tone: 'gold',
      label: describeEvent(t, event).title,
    },
    sightingMonth !== null && {
      testID: 'sighting-chip',
      icon: Telescope,
      label: t('clock.sighting', {
        month: formatHijriMonth(sightingMonth),
        shorter: 29,
        longer: 30,
      }),
      onPress: () => navigation.navigate('Settings', { page: 'hijri' }),
    },
  ]);
}

function useRamadanChips(): ChipContent[] {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const minute = useRecoilValue(minuteAtom);
  const ramadan = useRecoilValue(ramadanSelector);
  const boundaryInRing = useRecoilValue(nextFastBoundarySelector);
  if (!ramadan) {
    return [];
  }

  const createCountdownChip = (
    kind: 'SUHOOR' | 'IFTAR',
    targetTime: number | null,
  ) =>
    targetTime !== null &&
    kind !== boundaryInRing && {
      testID: `${kind.toLowerCase()}-countdown`,
      label: `${t(`clock.countdown.${kind}`)} ${formatDuration(targetTime - minute)}`,
    };
  const suhoorChip = createCountdownChip('SUHOOR', ramadan.suhoorEndsAt);
  const iftarChip = createCountdownChip('IFTAR', ramadan.iftarAt);
  return compact<ChipContent>([
    {
      testID: 'ramadan-day',
      icon: ramadan.isDaytime ? Sun : Moon,
      tone: 'gold',
      label: t(ramadan.isDaytime ? 'clock.ramadanDay' : 'clock.ramadanNight', {
        day: ramadan.dayNumber,
      }),
    },
    ...(ramadan.isDaytime ? [iftarChip, suhoorChip] : [suhoorChip, iftarChip]),
  ]);
}

function useMosqueChips(): ChipContent[] {
  const { t } = useTranslation();
  const { formatDuration, formatTime, formatTimeParts, joinParts } =
    useFormatter();
  const minute = useRecoilValue(minuteAtom);
  const countdown = useRecoilValue(iqamahCountdownSelector);
  const { sessions, changes } = useRecoilValue(mosqueTomorrowSelector);
  const sessionTimes = sessions.map(
    ({ jumuah }) => formatTimeParts(jumuah.khutbahTime).digits,
  );
  const changedTimes = changes.map(
    ({ prayer, time }) => `${getSalahName(t, prayer)}\u00A0${formatTime(time)}`,
  );
  return compact<ChipContent>([
    countdown && {
      testID: 'iqamah-countdown',
      icon: Users,
      label: [
        countdown.isKhutbah
          ? t('clock.countdown.khutbah')
          : getIqamahHeading(t, countdown.entry),
        formatDuration(countdown.targetTime - minute),
      ].join(' '),
    },
    sessions.length > 0 && {
      testID: 'jumuah-tomorrow',
      icon: Users,
      label: t('clock.jumuahTomorrow', { times: joinParts(sessionTimes) }),
    },
    changes.length > 0 && {
      testID: 'iqamah-changes',
      icon: CalendarClock,
      label: t('clock.iqamahChanges', { times: joinParts(changedTimes) }),
    },
  ]);
}

function useMuteChips(): ChipContent[] {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const mute = useRecoilValue(muteAtom);
  if (!mute) {
    return [];
  }
  const label = t('clock.mute.active', {
    prayer: getSalahName(t, mute.prayer),
    time: formatTime(mute.endsAt),
  });
  return [{ testID: 'mute-chip', icon: VolumeX, tone: 'gold', label }];
}

/** The chips under the dates. */
export function useStatusChips(): ChipContent[] {
  return [
    ...useRamadanChips(),
    ...useMuteChips(),
    ...useMosqueChips(),
    ...useCalendarChips(),
  ];
}
