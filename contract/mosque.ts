import { z } from 'zod';

export const MAX_JUMUAH_SESSION_COUNT = 3;
export const MAX_ANNOUNCEMENT_LENGTH = 280;
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

/** Wall-clock time in the mosque's zone, as "HH:mm". */
export const wallTimeSchema = z.iso.time({ precision: -1 });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
const instantSchema = z.iso.datetime({ offset: true });

export const iqamahDaySchema = z.object({
  mosqueId: z.string(),
  date: z.iso.date(),
  times: z.object({
    Fajr: wallTimeSchema,
    Dhuhr: wallTimeSchema,
    Asr: wallTimeSchema,
    Maghrib: wallTimeSchema,
    Isha: wallTimeSchema,
  }),
});

export const jumuahSessionSchema = z.object({
  mosqueId: z.string(),
  index: z.int().min(1),
  khutbahTime: wallTimeSchema,
  iqamahTime: wallTimeSchema,
  label: z.string().nullable(),
});

export const announcementSchema = z.object({
  id: z.string(),
  mosqueId: z.string(),
  text: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema.nullable(),
});

export const recordingSchema = z.object({
  id: z.string(),
  title: z.string(),
  recordedAt: instantSchema,
  durationSec: z.int().min(0),
  audioUrl: z.string(),
});

export const donationOptionSchema = z.object({
  title: z.string(),
  description: z.string().nullable(),
  url: z.string(),
});

const mosqueIdentitySchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const mosqueSummarySchema = mosqueIdentitySchema.extend({
  /** Kilometres from the request's `lat` and `lng`; null when it has none. */
  distance: z.number().nullable(),
});

/** Response of `GET /mosques?q=` and `GET /mosques?lat=&lng=`. */
export const mosqueListSchema = z.array(mosqueSummarySchema);

/** Response of `GET /mosques/{id}`. */
export const mosqueDetailsSchema = mosqueIdentitySchema.extend({
  timezone: z.string(),
  liveStreamUrl: z.string().nullable(),
  donateUrl: z.string().nullable(),
  donationOptions: z.array(donationOptionSchema),
  iqamahDays: z.array(iqamahDaySchema),
  jumuahSessions: z.array(jumuahSessionSchema),
  announcements: z.array(announcementSchema),
  recordings: z.array(recordingSchema),
});

export type IqamahDay = z.infer<typeof iqamahDaySchema>;
export type JumuahSession = z.infer<typeof jumuahSessionSchema>;
export type Announcement = z.infer<typeof announcementSchema>;
export type Recording = z.infer<typeof recordingSchema>;
export type DonationOption = z.infer<typeof donationOptionSchema>;
export type MosqueSummary = z.infer<typeof mosqueSummarySchema>;
export type MosqueDetails = z.infer<typeof mosqueDetailsSchema>;
