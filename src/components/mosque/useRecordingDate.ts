import { useRecoilValue } from 'recoil';
import { localeAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { getLocalDate } from '../../time/zones';

/** Formats the ISO instant `recordedAt` as "Friday 8 January 2027". A live stream has none. */
export function useRecordingDate(
  recordedAt: string | null,
): string | undefined {
  const { formatDate } = useFormatter();
  const { timezone } = useRecoilValue(localeAtom);
  return recordedAt === null
    ? undefined
    : formatDate(getLocalDate(Date.parse(recordedAt), timezone), {
        weekday: 'long',
        withYear: true,
      });
}
