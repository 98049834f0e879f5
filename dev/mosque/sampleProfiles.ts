import type { MosqueDetails } from '../../contract/mosque';
import {
  IQAMAH_FUTURE_DAY_COUNT,
  IQAMAH_PAST_DAY_COUNT,
} from '../../contract/mosqueRequests';
import {
  ARABIC_CONTENT,
  FULL_CONTENT,
  LONG_CONTENT,
  SHORT_CONTENT,
  type SampleContent,
} from './sampleContent';

/** The fictional mosques, by the state that each one shows. */
export const SAMPLE_MOSQUE_IDS = {
  /** Three Jumu'ah sessions, a year of iqamah times, and no live stream. */
  main: 'masjid-an-nur',
  /** A live stream and one Jumu'ah session. */
  live: 'canalside-masjid',
  arabic: 'masjid-ar-rahmah',
  longTexts: 'west-midlands-centre',
  noAnnouncements: 'masjid-as-sakinah',
  noDonations: 'orchard-lane-musalla',
  noRecordings: 'masjid-al-fath',
  noIqamah: 'foundry-road-prayer-hall',
  london: 'riverside-masjid',
  /** In Europe/Paris, with an accented name. */
  otherTimezone: 'mosquee-des-cedres',
} as const;

export interface SampleProfile
  extends
    SampleContent,
    Pick<MosqueDetails, 'id' | 'name' | 'city' | 'lat' | 'lng' | 'timezone'> {
  isLive: boolean;
  /** Counted from yesterday. */
  iqamahDayCount: number;
}

const DEFAULTS = {
  ...SHORT_CONTENT,
  city: 'Birmingham',
  timezone: 'Europe/London',
  isLive: false,
  iqamahDayCount: 40,
};

export const SAMPLE_PROFILES: SampleProfile[] = [
  {
    ...DEFAULTS,
    ...FULL_CONTENT,
    id: SAMPLE_MOSQUE_IDS.main,
    name: 'Masjid an-Nur',
    lat: 52.4751,
    lng: -1.8882,
    iqamahDayCount: IQAMAH_PAST_DAY_COUNT + 1 + IQAMAH_FUTURE_DAY_COUNT,
  },
  {
    ...DEFAULTS,
    id: SAMPLE_MOSQUE_IDS.live,
    name: 'Canalside Masjid',
    lat: 52.4885,
    lng: -1.9243,
    isLive: true,
  },
  {
    ...DEFAULTS,
    ...ARABIC_CONTENT,
    id: SAMPLE_MOSQUE_IDS.arabic,
    name: 'مسجد الرحمة',
    lat: 52.4623,
    lng: -1.8741,
    isLive: true,
  },
  {
    ...DEFAULTS,
    ...LONG_CONTENT,
    id: SAMPLE_MOSQUE_IDS.longTexts,
    name: 'West Midlands Islamic Cultural, Educational and Community Welfare Centre and Jami Masjid',
    city: 'Royal Town of Sutton Coldfield, Birmingham',
    lat: 52.5631,
    lng: -1.8224,
    isLive: true,
  },
  {
    ...DEFAULTS,
    id: SAMPLE_MOSQUE_IDS.noAnnouncements,
    name: 'Masjid as-Sakinah',
    lat: 52.5092,
    lng: -1.8687,
    announcements: [],
  },
  {
    ...DEFAULTS,
    id: SAMPLE_MOSQUE_IDS.noDonations,
    name: 'Orchard Lane Musalla',
    city: 'Solihull',
    lat: 52.4142,
    lng: -1.7809,
    donateUrl: null,
  },
  {
    ...DEFAULTS,
    id: SAMPLE_MOSQUE_IDS.noRecordings,
    name: 'Masjid al-Fath',
    city: 'Coventry',
    lat: 52.4168,
    lng: -1.5032,
    recordingTitles: [],
  },
  {
    ...DEFAULTS,
    id: SAMPLE_MOSQUE_IDS.noIqamah,
    name: 'Foundry Road Prayer Hall',
    city: 'Walsall',
    lat: 52.5812,
    lng: -1.9876,
    iqamahDayCount: 0,
    jumuahSessions: [],
  },
  {
    ...DEFAULTS,
    id: SAMPLE_MOSQUE_IDS.london,
    name: 'Riverside Masjid',
    city: 'London',
    lat: 51.5033,
    lng: -0.1012,
  },
  {
    ...DEFAULTS,
    id: SAMPLE_MOSQUE_IDS.otherTimezone,
    name: 'Mosquée des Cèdres',
    city: 'Saint-Étienne',
    lat: 45.4397,
    lng: 4.3872,
    timezone: 'Europe/Paris',
    announcements: [
      {
        text: 'Les cours d’arabe pour enfants ont lieu chaque dimanche matin.',
        remainingDayCount: null,
      },
    ],
    recordingTitles: ['Les droits du voisin', 'La gratitude au quotidien'],
  },
];
