// Loads in a browser, in Jest and in Node, so it imports no Node module.
import type {
  Announcement,
  MosqueDetails,
  Recording,
} from '../../contract/mosque';
import { IQAMAH_PAST_DAY_COUNT } from '../../contract/mosqueRequests';
import { addDays, FRIDAY, getWeekday } from '../../src/time/calendarDates';
import { getLocalDate, toInstant } from '../../src/time/zones';
import { SAMPLE_PROFILES, type SampleProfile } from './sampleProfiles';
import {
  computeSamplePrayerDays,
  createSampleIqamahDay,
  isInRamadan,
} from './sampleTimetable';

export { SAMPLE_MOSQUE_IDS } from './sampleProfiles';

function toIsoInstant(date: string, wallTime: string, timezone: string) {
  return new Date(toInstant(date, wallTime, timezone)).toISOString();
}

function createAnnouncements(
  profile: SampleProfile,
  today: string,
): Announcement[] {
  const { id, timezone, ramadanAnnouncements } = profile;
  const announcements =
    ramadanAnnouncements &&
    computeSamplePrayerDays(profile, today, 1).some(isInRamadan)
      ? ramadanAnnouncements
      : profile.announcements;
  return announcements.map(({ text, remainingDayCount }, index) => ({
    id: `${id}-announcement-${index + 1}`,
    mosqueId: id,
    text,
    startsAt: toIsoInstant(addDays(today, -2 * index), '00:00', timezone),
    endsAt:
      remainingDayCount === null
        ? null
        : toIsoInstant(addDays(today, remainingDayCount), '23:59', timezone),
  }));
}

/** One recording a week, newest first, ending on the last Friday before `today`. */
function createRecordings(
  { id, timezone, recordingTitles }: SampleProfile,
  today: string,
  audioBaseUrl: string,
): Recording[] {
  const daysSinceFriday = (getWeekday(today) - FRIDAY + 7) % 7 || 7;
  return recordingTitles.map((title, index) => {
    const date = addDays(today, -daysSinceFriday - 7 * index);
    // Varies between 15 and 45 minutes.
    const durationSec = 900 + ((794 + 677 * index) % 1800);
    return {
      id: `${id}-recording-${index + 1}`,
      title,
      recordedAt: toIsoInstant(date, '13:00', timezone),
      durationSec,
      audioUrl: `${audioBaseUrl}/recordings/${durationSec}.wav`,
    };
  });
}

function createSampleMosque(
  profile: SampleProfile,
  today: string,
  audioBaseUrl: string,
): MosqueDetails {
  const { id, name, city, lat, lng, timezone, donationOptions } = profile;
  const firstDate = addDays(today, -IQAMAH_PAST_DAY_COUNT);
  return {
    id,
    name,
    city,
    lat,
    lng,
    timezone,
    liveStreamUrl: profile.isLive ? `${audioBaseUrl}/live.wav` : null,
    donateUrl: profile.donateUrl,
    donationOptions,
    iqamahDays: computeSamplePrayerDays(
      profile,
      firstDate,
      profile.iqamahDayCount,
    ).map(day => createSampleIqamahDay(profile, day)),
    jumuahSessions: profile.jumuahSessions.map((session, index) => ({
      mosqueId: id,
      index: index + 1,
      ...session,
    })),
    announcements: createAnnouncements(profile, today),
    recordings: createRecordings(profile, today, audioBaseUrl),
  };
}

/** Holds the latest result for each profile. */
const cache = new Map<SampleProfile, { key: string; mosque: MosqueDetails }>();

/**
 * Returns fictional mosques, each dated relative to its local date at `now`. Calls on one
 * date share their objects, so copy a mosque to change it. `audioBaseUrl` is the address
 * of the dev API's `/dev/audio`, without a trailing slash.
 */
export function createSampleMosques(
  now: number,
  audioBaseUrl: string,
): MosqueDetails[] {
  return SAMPLE_PROFILES.map(profile => {
    const today = getLocalDate(now, profile.timezone);
    const key = `${today} ${audioBaseUrl}`;
    const cached = cache.get(profile);
    if (cached?.key === key) {
      return cached.mosque;
    }
    const mosque = createSampleMosque(profile, today, audioBaseUrl);
    cache.set(profile, { key, mosque });
    return mosque;
  });
}
