import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from './mosque';

export const MAX_SEARCH_RESULT_COUNT = 25;

/** `iqamahDays` covers this range of days around the mosque's local date. */
export const IQAMAH_PAST_DAY_COUNT = 1;
export const IQAMAH_FUTURE_DAY_COUNT = 366;

export const mosqueIdSchema = z
  .string()
  .regex(
    /^[a-z0-9][a-z0-9-]{0,79}$/,
    'Invalid input: expected up to 80 lower-case letters, digits and hyphens',
  );

// z.coerce.number() would read an empty parameter as 0.
const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'Invalid input: expected a decimal number')
  .transform(Number);

/** Query string of `GET /mosques`. */
export const mosqueSearchSchema = z
  .object({
    q: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH).optional(),
    lat: decimalSchema.pipe(latitudeSchema).optional(),
    lng: decimalSchema.pipe(longitudeSchema).optional(),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
    path: ['lat'],
    error: 'Required with lng',
  })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
    path: ['lng'],
    error: 'Required with lat',
  })
  .refine(({ q, lat, lng }) => (q ?? lat ?? lng) !== undefined, {
    path: ['q'],
    error: 'Required without lat and lng',
  })
  .transform(({ q, lat, lng }) => ({
    query: q ?? null,
    origin: lat === undefined || lng === undefined ? null : { lat, lng },
  }));

/** Body of every response with a 4xx or 5xx status. */
export const errorResponseSchema = z.object({
  statusCode: z.int(),
  message: z.string(),
});

export type MosqueSearch = z.infer<typeof mosqueSearchSchema>;
export type Coordinates = NonNullable<MosqueSearch['origin']>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Returns one "path: message" line for each issue of `error`. */
export function describeIssues(error: z.ZodError): string[] {
  return error.issues.map(({ path, message }) =>
    path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message,
  );
}
