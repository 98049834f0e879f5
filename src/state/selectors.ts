import { selector, type GetRecoilValue } from 'recoil';
import { getPlaceName } from '../location/place';
import { listActiveAnnouncements } from '../mosque/announcements';
import {
  getCurrentHijriDay,
  getPrayerPeriod,
  type Timeline,
} from '../prayer/timeline';
import { resolveColorScheme } from '../settings/colorScheme';
import {
  localeAtom,
  minuteAtom,
  mosqueDetailsAtom,
  scheduleAtom,
  settingsAtom,
  setupAtom,
  setupStatusAtom,
} from './atoms';

/** Recoil keeps every result of a selector by default, which is a leak in a clock. */
export function createSelector<T>(
  key: string,
  deriveValue: (get: GetRecoilValue) => T,
) {
  return selector<T>({
    key,
    get: ({ get }) => deriveValue(get),
    cachePolicy_UNSTABLE: { eviction: 'most-recent' },
  });
}

/** A selector of the timeline at the current minute. It is null while there is no timeline. */
export function createTimelineSelector<T>(
  key: string,
  deriveValue: (timeline: Timeline, minute: number, get: GetRecoilValue) => T,
) {
  return createSelector(key, get => {
    const { timeline } = get(scheduleAtom);
    return timeline && deriveValue(timeline, get(minuteAtom), get);
  });
}

export const prayerPeriodSelector = createTimelineSelector(
  'prayerPeriod',
  getPrayerPeriod,
);
export const hijriDaySelector = createTimelineSelector(
  'hijriDay',
  getCurrentHijriDay,
);

export const colorSchemeSelector = createSelector('colorScheme', get =>
  resolveColorScheme(
    get(settingsAtom).appearance,
    get(prayerPeriodSelector)?.previous.prayer,
  ),
);

export const placeNameSelector = createSelector('placeName', get =>
  getPlaceName(get(settingsAtom), get(localeAtom).language),
);

export const activeAnnouncementsSelector = createSelector(
  'activeAnnouncements',
  get => {
    const details = get(mosqueDetailsAtom);
    return details ? listActiveAnnouncements(details, get(minuteAtom)) : [];
  },
);

/** An unreadable record is not an empty one, so it never leads to onboarding. */
export const needsOnboardingSelector = createSelector(
  'needsOnboarding',
  get => !get(setupAtom).isOnboarded && get(setupStatusAtom) !== 'READ_FAILED',
);
