import type { JSONColumnType } from 'kysely';
import type {
  Announcement,
  DonationOption,
  JumuahSession,
  Recording,
} from '../../contract/mosque';

export interface Tables {
  mosques: {
    id: string;
    name: string;
    city: string;
    lat: number;
    lng: number;
    timezone: string;
    /** Replaced by every write to the mosque, its contents or its iqamah days. */
    revision: string;
    /** `toUnitVector` of the coordinates, as a cube. */
    location: string;
    /** `createSearchKeys` of the name and the city. */
    search_keys: string[];
  };
  /** The lists are only ever replaced and read whole, so they are stored as JSON. */
  mosque_contents: {
    mosque_id: string;
    live_stream_url: string | null;
    donate_url: string | null;
    donation_options: JSONColumnType<DonationOption[]>;
    jumuah_sessions: JSONColumnType<JumuahSession[]>;
    announcements: JSONColumnType<Announcement[]>;
    recordings: JSONColumnType<Recording[]>;
  };
  iqamah_days: {
    mosque_id: string;
    date: string;
    fajr: string;
    dhuhr: string;
    asr: string;
    maghrib: string;
    isha: string;
  };
}
