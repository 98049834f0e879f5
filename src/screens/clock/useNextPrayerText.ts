import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import type { TimelineEntry } from '../../prayer/timeline';
import { minuteAtom } from '../../state/atoms';
import { nextFastBoundarySelector } from '../../state/clockSelectors';
import { useFormatter } from '../../state/LocaleProvider';

/** The words around the countdown to `next`. */
export function useNextPrayerText(next: TimelineEntry) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatter();
  const fastBoundary = useRecoilValue(nextFastBoundarySelector);
  const minute = useRecoilValue(minuteAtom);
  const prayer = t(`common.prayers.${next.prayer}`);
  const heading = fastBoundary
    ? t(`clock.countdown.${fastBoundary}`)
    : t('clock.countdown.prayer', { prayer });
  const caption = fastBoundary
    ? `${prayer} ${formatTime(next.time)}`
    : formatTime(next.time);
  return {
    heading,
    caption,
    isFastBoundary: fastBoundary !== null,
    // In whole minutes, so that a screen reader does not hear each second.
    accessibilityLabel: `${heading} ${formatDuration(next.time - minute)}, ${caption}`,
  };
}
