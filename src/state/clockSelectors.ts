import { getCurrentEvent } from '../hijri/islamicEvents';
import { getEndingMonth, isSightingPromptDue } from '../hijri/moonSighting';
import { listIqamahChanges, listJumuahEntries } from '../mosque/iqamah';
import { getRamadanState } from '../ramadan/ramadanState';
import { getWeekday, THURSDAY } from '../time/calendarDates';
import {
  deviceNoticeAtom,
  iqamahEntriesAtom,
  isConnectedAtom,
  minuteAtom,
  mosqueDetailsAtom,
  scheduleAtom,
  settingsAtom,
  syncStatusAtom,
} from './atoms';
import {
  activeAnnouncementsSelector,
  createSelector,
  createTimelineSelector,
  hijriDaySelector,
  prayerPeriodSelector,
} from './selectors';
import { buildTimesRow, findIqamahCountdown } from './timesRow';

export const timesRowSelector = createTimelineSelector(
  'timesRow',
  (timeline, minute, get) =>
    buildTimesRow(timeline, get(iqamahEntriesAtom), minute),
);

export const ramadanSelector = createTimelineSelector(
  'ramadan',
  getRamadanState,
);

/** What the next prayer means for the fast, if anything. */
export const nextFastBoundarySelector = createSelector(
  'nextFastBoundary',
  get => {
    const ramadan = get(ramadanSelector);
    const nextTime = get(prayerPeriodSelector)?.next.time;
    if (ramadan && nextTime === ramadan.iftarAt) {
      return 'IFTAR';
    }
    return ramadan && nextTime === ramadan.suhoorEndsAt ? 'SUHOOR' : null;
  },
);

export const currentEventSelector = createTimelineSelector(
  'currentEvent',
  (timeline, minute, get) =>
    getCurrentEvent(timeline, minute, get(settingsAtom)),
);

/** The hijri month whose length the Clock asks about. */
export const sightingMonthSelector = createSelector('sightingMonth', get => {
  const hijriDay = get(hijriDaySelector);
  return hijriDay && isSightingPromptDue(hijriDay, get(settingsAtom))
    ? getEndingMonth(hijriDay).hijriMonth
    : null;
});

export const iqamahCountdownSelector = createSelector(
  'iqamahCountdown',
  get => {
    const row = get(timesRowSelector);
    return row && findIqamahCountdown(row, get(minuteAtom));
  },
);

/** The linked mosque's Jumu'ah sessions and changed iqamahs on the next date. */
export const mosqueTomorrowSelector = createSelector('mosqueTomorrow', get => {
  const details = get(mosqueDetailsAtom);
  const { date } = get(scheduleAtom);
  return {
    sessions:
      details && getWeekday(date) === THURSDAY
        ? listJumuahEntries(details, date)
        : [],
    changes: details ? listIqamahChanges(details, date) : [],
  };
});

export const clockFooterSelector = createSelector('clockFooter', get => {
  if (get(deviceNoticeAtom)) {
    return 'NOTICE';
  }
  const hasTicker =
    !get(settingsAtom).largeTextOn &&
    get(activeAnnouncementsSelector).length > 0;
  return hasTicker ? 'TICKER' : 'NONE';
});

/** The age of the mosque data while the offline badge is due; otherwise null. */
export const offlineAgeMsSelector = createSelector('offlineAgeMs', get => {
  const status = get(syncStatusAtom);
  if (!status || (get(isConnectedAtom) && status.syncState === 'FRESH')) {
    return null;
  }
  return get(minuteAtom) - Date.parse(status.lastSyncedAt);
});
