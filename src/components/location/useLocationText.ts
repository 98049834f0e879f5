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

  /** A fixed offset is its own name, and has no separate `offset`. */
  function describeTimezone(timezone: string): {
    name: string;
    offset?: string;
  } {
    const offset = formatUtcOffset(getUtcOffsetMinutes(minute, timezone));
    const offsetText = embedLeftToRight(formatDigits(offset));
    return timezone === offset
      ? { name: offsetText }
      : { name: timezone.replaceAll('_', ' '), offset: offsetText };
  }

  /** "Europe/London · UTC+00:00". */
  function formatTimezone(timezone: string): string {
    const { name, offset } = describeTimezone(timezone);
    return joinParts([name, offset]);
  }

  function formatLocalTime(timezone: string): string {
    return formatTime(minute, timezone);
  }

  return {
    formatCityName,
    formatArea,
    describeTimezone,
    formatTimezone,
    formatLocalTime,
  };
}
