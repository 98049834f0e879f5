import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { localeAtom, minuteAtom } from '../../state/atoms';
import { getUtcOffsetMinutes } from '../../time/zones';

/** Explains why the times differ from the mosque's own timetable, when its UTC offset is not the home's. */
export function useTimezoneNote(mosqueTimezone: string): string | undefined {
  const { t } = useTranslation();
  const { timezone } = useRecoilValue(localeAtom);
  const minute = useRecoilValue(minuteAtom);
  return getUtcOffsetMinutes(minute, mosqueTimezone) ===
    getUtcOffsetMinutes(minute, timezone)
    ? undefined
    : t('mosque.iqamah.otherTimezone');
}
