import { range } from 'lodash-es';
import { addDays } from '../../src/time/calendarDates';

const MOSQUE_ID = 'riverside';

export function createIqamahDay(date, times = {}) {
  return {
    mosqueId: MOSQUE_ID,
    date,
    times: {
      Fajr: '06:45',
      Dhuhr: '13:00',
      Asr: '14:45',
      Maghrib: '16:30',
      Isha: '19:30',
      ...times,
    },
  };
}

export function createIqamahDays(startDate, dayCount) {
  return range(dayCount).map(index =>
    createIqamahDay(addDays(startDate, index)),
  );
}

/** Each argument is a pair of a khutbah time and an iqamah time. */
export function createJumuahSessions(...timePairs) {
  return timePairs.map(([khutbahTime, iqamahTime], index) => ({
    mosqueId: MOSQUE_ID,
    index: index + 1,
    khutbahTime,
    iqamahTime,
    label: null,
  }));
}

export function createAnnouncement(text, fields = {}) {
  return {
    id: text,
    mosqueId: MOSQUE_ID,
    text,
    startsAt: '2027-01-01T00:00:00Z',
    endsAt: null,
    ...fields,
  };
}

/** Recordings a day apart, newest first, titled "Lecture 1" onwards. */
export function createRecordings(recordingCount) {
  return range(1, recordingCount + 1).map(number => ({
    id: `lecture-${number}`,
    title: `Lecture ${number}`,
    recordedAt: `${addDays('2027-01-09', -number)}T13:00:00Z`,
    durationSec: 1694,
    audioUrl: `https://audio.example/lecture-${number}.mp3`,
  }));
}

/** A London mosque with the same iqamah times on every day of January 2027, and nothing else. */
export function createMosqueDetails(fields = {}) {
  return {
    id: MOSQUE_ID,
    name: 'Riverside Mosque',
    city: 'London',
    lat: 51.52,
    lng: -0.07,
    timezone: 'Europe/London',
    liveStreamUrl: null,
    donateUrl: null,
    donationOptions: [],
    iqamahDays: createIqamahDays('2027-01-01', 31),
    jumuahSessions: [],
    announcements: [],
    recordings: [],
    ...fields,
  };
}
