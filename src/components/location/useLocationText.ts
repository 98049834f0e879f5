import { compact } from 'lodash-es';
import { useRecoilValue } from 'recoil';
import type { City } from '../../location/cities';
import { getCountryName } from '../../location/countries';
import { getPlaceName } from '../../location/place';
import { embedLeftToRight } from '../../location/textDirection';
import { localeAtom, minuteAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { formatUtcOffset, getUtcOffsetMinutes } from '../../time/zones';

/** Formats cities and zones in the current language and digits. */
export function useLocationText() {
  const { language, direction } = useRecoilValue(localeAtom);
  const minute = useRecoilValue(minuteAtom);
  const { formatDigits, formatTime, joinParts } = useFormatter();

  function formatCityName({ name, arabicName }: City): string {
    return getPlaceName(
      { placeName: name, placeNameArabic: arabicName },
      language,
    );
  }

  /** "England, United Kingdom". */
  function formatArea({ name, regionName, countryCode }: City): string {
    return compact([
      regionName !== name && regionName,
      getCountryName(countryCode, language),
    ]).join(direction === 'rtl' ? '، ' : ', ');
  }

  /** "Europe/London · UTC+00:00", or the offset alone for a fixed one. */
  function formatTimezone(timezone: string): string {
    const offset = formatUtcOffset(getUtcOffsetMinutes(minute, timezone));
    return joinParts([
      timezone !== offset && timezone.replaceAll('_', ' '),
      embedLeftToRight(formatDigits(offset)),
    ]);
  }

  function formatLocalTime(timezone: string): string {
    return formatTime(minute, timezone);
  }

  return { formatCityName, formatArea, formatTimezone, formatLocalTime };
}
