import { createHash } from 'node:crypto';
import orderBy from 'lodash-es/orderBy';
import moment from 'moment-timezone';
import { getErrorMessage, InputError, parseInput } from '../inputError';
import type { MosqueProfile } from '../mosques/writeMosque';
import { mosqueFileSchema, type MosqueFile } from './mosqueFileSchema';

const ERROR_SUMMARY = 'The mosque file is invalid. Nothing was saved.';

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new InputError('The mosque file is not JSON in UTF-8.', [
      getErrorMessage(error),
    ]);
  }
}

/** Derived from the content, so that an entry keeps its id from one import to the next. */
function deriveId(...fields: string[]): string {
  return createHash('sha256')
    .update(fields.join('\n'))
    .digest('hex')
    .slice(0, 16);
}

function toMosqueProfile(file: MosqueFile): MosqueProfile {
  /** A value without an offset is in the mosque's zone, and a bare date takes `defaultTime`. */
  const toInstant = (text: string, defaultTime: string) => {
    const isBareDate = text.length === 'YYYY-MM-DD'.length;
    const dateTime = isBareDate ? `${text}T${defaultTime}` : text;
    return moment.tz(dateTime, moment.ISO_8601, file.timezone).toISOString();
  };
  const recordings = file.recordings.map(recording => ({
    ...recording,
    id: recording.id ?? deriveId(recording.audioUrl, recording.title),
    recordedAt: toInstant(recording.recordedAt, '12:00'),
  }));
  return {
    ...file,
    jumuahSessions: orderBy(file.jumuahSessions, 'khutbahTime').map(
      (session, index) => ({ mosqueId: file.id, index: index + 1, ...session }),
    ),
    announcements: file.announcements.map(({ id, text, startsAt, endsAt }) => {
      const start = toInstant(startsAt, '00:00');
      return {
        id: id ?? deriveId(text, start),
        mosqueId: file.id,
        text,
        startsAt: start,
        endsAt: endsAt && toInstant(endsAt, '23:59:59'),
      };
    }),
    recordings: orderBy(recordings, 'recordedAt', 'desc'),
  };
}

function findDuplicates<Entry extends { id: string }>(
  entries: Entry[],
): Entry[] {
  return entries.filter(
    (entry, index) => entries.findIndex(({ id }) => id === entry.id) < index,
  );
}

function listConflicts({ announcements, recordings }: MosqueProfile): string[] {
  return [
    ...announcements.flatMap(({ startsAt, endsAt }, index) =>
      endsAt !== null && endsAt <= startsAt
        ? [`announcements[${index}].endsAt: Must be after startsAt`]
        : [],
    ),
    ...findDuplicates(announcements).map(
      ({ text }) => `announcements: "${text}" repeats another entry or its id`,
    ),
    ...findDuplicates(recordings).map(
      ({ title }) => `recordings: "${title}" repeats another entry or its id`,
    ),
  ];
}

export function parseMosqueFile(bytes: Uint8Array): MosqueProfile {
  const mosque = toMosqueProfile(
    parseInput(mosqueFileSchema, parseJson(bytes), ERROR_SUMMARY),
  );
  const conflicts = listConflicts(mosque);
  if (conflicts.length > 0) {
    throw new InputError(ERROR_SUMMARY, conflicts);
  }
  return mosque;
}
