import { isEqual, uniqWith } from 'lodash-es';
import type { Coordinates } from './coordinates';

export const MAX_COORDINATE_LENGTH = 80;
export const DEGREE_LIMITS = { latitude: 90, longitude: 180 };

export type Axis = keyof Coordinates;
export type CoordinateError =
  'EMPTY' | 'UNREADABLE' | 'OUT_OF_RANGE' | 'WRONG_AXIS';
export type ParsedCoordinate = { degrees: number } | { error: CoordinateError };

interface Hemisphere {
  axis: Axis;
  isNegative: boolean;
  pattern: RegExp;
}

/** "O" is absent because it is west in French and east in German. */
const HEMISPHERES: Hemisphere[] = [
  {
    axis: 'latitude',
    isNegative: false,
    pattern: /^(n|north|nord|k|kuzey|lu|شمال\S*)$/,
  },
  {
    axis: 'latitude',
    isNegative: true,
    pattern: /^(s|south|sud|g|güney|ls|جنوب\S*)$/,
  },
  {
    axis: 'longitude',
    isNegative: false,
    pattern: /^(e|east|est|d|doğu|bt|م?شرق\S*)$/,
  },
  {
    axis: 'longitude',
    isNegative: true,
    pattern: /^(w|west|ouest|b|batı|bb|م?غرب\S*)$/,
  },
];

const WORD = '[a-züğı\\u0621-\\u0652]*';
const UNIT_MARKS = '°º˚\'’′"”″';
/** A hemisphere before or after, a sign, and the numbers with their unit marks. */
const COORDINATE_PATTERN = new RegExp(
  `^(${WORD}) ?([+-]?) ?([\\d.,][\\d., ${UNIT_MARKS}]*)(${WORD})$`,
);
const FIELD_SEPARATOR = new RegExp(`[ ${UNIT_MARKS}]+`, 'g');
/** Degrees, then optional minutes and seconds. Only the last field has a fraction. */
const FIELDS_PATTERN = /^(\d+ ){0,2}(\d+([.,]\d*)?|\.\d+)$/;

function normalizeText(text: string): string {
  return (
    text
      .toLowerCase()
      // Both Arabic-Indic digit ranges start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
      .replace(/٫/g, '.')
      .replace(/،/g, ',')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[()[\]\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/^ |[ ,;]+$/g, '')
  );
}

function parseMagnitude(text: string): number | null {
  const fields = text.replace(FIELD_SEPARATOR, ' ').trim();
  if (!FIELDS_PATTERN.test(fields)) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = fields
    .replace(',', '.')
    .split(' ')
    .map(Number);
  return minutes < 60 && seconds < 60
    ? degrees + minutes / 60 + seconds / 3600
    : null;
}

/** Reads decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere. */
export function parseCoordinate(text: string, axis: Axis): ParsedCoordinate {
  if (text.length > MAX_COORDINATE_LENGTH) {
    return { error: 'UNREADABLE' };
  }
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { error: 'EMPTY' };
  }
  const [, prefix, sign, numbers = '', suffix] =
    COORDINATE_PATTERN.exec(normalizedText) ?? [];
  const magnitude = parseMagnitude(numbers);
  const word = prefix || suffix || '';
  const hemisphere = HEMISPHERES.find(({ pattern }) => pattern.test(word));
  if (magnitude === null || (prefix && suffix) || (word && !hemisphere)) {
    return { error: 'UNREADABLE' };
  }
  if (hemisphere && hemisphere.axis !== axis) {
    return { error: 'WRONG_AXIS' };
  }
  if (magnitude > DEGREE_LIMITS[axis]) {
    return { error: 'OUT_OF_RANGE' };
  }
  // "-1.9 W" means west. Subtraction avoids a negative zero.
  const isNegative = sign === '-' || hemisphere?.isNegative;
  return { degrees: isNegative ? 0 - magnitude : magnitude };
}

/** Returns null unless both texts are valid. */
export function parseCoordinates(
  latitudeText: string,
  longitudeText: string,
): Coordinates | null {
  const latitude = parseCoordinate(latitudeText, 'latitude');
  const longitude = parseCoordinate(longitudeText, 'longitude');
  return 'degrees' in latitude && 'degrees' in longitude
    ? { latitude: latitude.degrees, longitude: longitude.degrees }
    : null;
}

/** Whether `text` names a hemisphere that `axis` does not have. */
function hasWrongAxis(text: string, axis: Axis): boolean {
  return isEqual(parseCoordinate(text, axis), { error: 'WRONG_AXIS' });
}

/**
 * Reads both coordinates from one text, as copied from a map. Commas and spaces also
 * occur inside a coordinate, so it returns null unless exactly one reading is valid.
 */
export function parseCoordinatePair(text: string): Coordinates | null {
  if (
    text.length > MAX_COORDINATE_LENGTH ||
    !isEqual(parseCoordinate(text, 'longitude'), { error: 'UNREADABLE' })
  ) {
    return null;
  }
  const pairText = normalizeText(text);
  const readings = [...pairText.matchAll(/ ?[,;/] ?| /g)].flatMap(
    ({ 0: separator, index }) => {
      const first = pairText.slice(0, index);
      const second = pairText.slice(index + separator.length);
      const isLongitudeFirst =
        hasWrongAxis(first, 'latitude') && hasWrongAxis(second, 'longitude');
      return (
        (isLongitudeFirst
          ? parseCoordinates(second, first)
          : parseCoordinates(first, second)) ?? []
      );
    },
  );
  const [reading = null, ...otherReadings] = uniqWith(readings, isEqual);
  return otherReadings.length === 0 ? reading : null;
}
