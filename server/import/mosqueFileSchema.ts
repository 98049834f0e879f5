import moment from 'moment-timezone';
import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  MAX_ANNOUNCEMENT_LENGTH,
  MAX_JUMUAH_SESSION_COUNT,
} from '../../contract/mosque';
import { mosqueIdSchema } from '../../contract/mosqueRequests';
import { formatWallTime, parsePrayerTime } from './timetable/parsePrayerTime';

const MAX_NAME_LENGTH = 120;
const MAX_TITLE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 500;
const MAX_URL_LENGTH = 2000;
const MAX_ANNOUNCEMENT_COUNT = 50;
const MAX_RECORDING_COUNT = 2000;
const MAX_DONATION_OPTION_COUNT = 20;

/** Control characters other than white space, and unpaired surrogates. */
const INVALID_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\p{Cs}]/u;

/** `maxLength` counts code points, so an emoji is one character. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, 'Must not be empty')
    .refine(
      text => [...text].length <= maxLength,
      `Too long: expected at most ${maxLength} characters`,
    )
    .refine(
      text => !INVALID_CHARACTER_PATTERN.test(text),
      'Must not contain control characters',
    );
}

/** Reads a missing value, null and "" as null. */
function makeOptional<Output>(schema: z.ZodType<Output>) {
  return z
    .preprocess(value => (value === '' ? null : value), schema.nullable())
    .default(null);
}

function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxCount: number) {
  return z
    .array(itemSchema)
    .max(maxCount)
    .nullish()
    .transform(items => items ?? []);
}

// A user name would disguise the host, as in https://bank.example@other.example.
const httpsUrlSchema = z
  .string()
  .trim()
  .max(MAX_URL_LENGTH)
  .regex(
    /^https:\/\/[^/\\?#@]+([/?#]|$)/i,
    'Expected an https:// URL without a user name',
  )
  .pipe(z.url({ normalize: true }));

// The slash excludes names such as "GMT" and "EST", which ignore daylight saving time.
const timezoneSchema = z
  .string()
  .trim()
  .transform((name, context) => {
    const zone = name.includes('/') ? moment.tz.zone(name) : null;
    if (!zone) {
      context.addIssue(`"${name}" is not an IANA zone such as Europe/London`);
      return z.NEVER;
    }
    return zone.name;
  });

const dateTimeSchema = z
  .string()
  .trim()
  .refine(
    text =>
      /^\d{4}-\d\d-\d\d/.test(text) &&
      moment.utc(text, moment.ISO_8601, true).isValid(),
    'Expected a date such as 2027-01-15, 2027-01-15T19:30 or 2027-01-15T19:30:00Z',
  );

const jumuahTimeSchema = z.string().transform((text, context) => {
  const time = parsePrayerTime(text.trim(), 'Dhuhr');
  if ('problem' in time) {
    context.addIssue(`"${text}" ${time.problem}`);
    return z.NEVER;
  }
  return formatWallTime(time.minutes);
});

const jumuahSessionSchema = z
  .strictObject({
    khutbahTime: jumuahTimeSchema,
    iqamahTime: jumuahTimeSchema,
    label: makeOptional(createTextSchema(MAX_NAME_LENGTH)),
  })
  .refine(session => session.iqamahTime >= session.khutbahTime, {
    path: ['iqamahTime'],
    error: 'Must not be before khutbahTime',
  });

const announcementSchema = z.strictObject({
  id: makeOptional(createTextSchema(MAX_NAME_LENGTH)),
  text: createTextSchema(MAX_ANNOUNCEMENT_LENGTH),
  startsAt: dateTimeSchema,
  endsAt: makeOptional(dateTimeSchema),
});

const recordingSchema = z.strictObject({
  id: makeOptional(createTextSchema(MAX_NAME_LENGTH)),
  title: createTextSchema(MAX_TITLE_LENGTH),
  recordedAt: dateTimeSchema,
  durationSec: z.int().positive(),
  audioUrl: httpsUrlSchema,
});

const donationOptionSchema = z.strictObject({
  title: createTextSchema(MAX_TITLE_LENGTH),
  description: makeOptional(createTextSchema(MAX_DESCRIPTION_LENGTH)),
  url: httpsUrlSchema,
});

/** Objects are strict, because a misspelt key would otherwise clear its list. */
export const mosqueFileSchema = z.strictObject({
  id: mosqueIdSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
  city: createTextSchema(MAX_NAME_LENGTH),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timezone: timezoneSchema,
  liveStreamUrl: makeOptional(httpsUrlSchema),
  donateUrl: makeOptional(httpsUrlSchema),
  donationOptions: createListSchema(
    donationOptionSchema,
    MAX_DONATION_OPTION_COUNT,
  ),
  jumuahSessions: createListSchema(
    jumuahSessionSchema,
    MAX_JUMUAH_SESSION_COUNT,
  ),
  announcements: createListSchema(announcementSchema, MAX_ANNOUNCEMENT_COUNT),
  recordings: createListSchema(recordingSchema, MAX_RECORDING_COUNT),
});

export type MosqueFile = z.infer<typeof mosqueFileSchema>;
