import type { MosqueDetails } from '../../../contract/mosque';

export const NOW = Date.parse('2027-01-12T12:42Z');

export const TIMES = {
  Fajr: '07:00',
  Dhuhr: '13:00',
  Asr: '14:45',
  Maghrib: '16:24',
  Isha: '00:15',
};

/** A mosque in Auckland without any content, unless `fields` has some. */
export function createMosque(
  id: string,
  fields: Partial<MosqueDetails> = {},
): MosqueDetails {
  return {
    id,
    name: 'Harbour Musalla',
    city: 'Auckland',
    lat: -36.85,
    lng: 174.76,
    timezone: 'Pacific/Auckland',
    liveStreamUrl: null,
    donateUrl: null,
    donationOptions: [],
    iqamahDays: [],
    jumuahSessions: [],
    announcements: [],
    recordings: [],
    ...fields,
  };
}
