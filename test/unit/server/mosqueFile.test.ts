import { readFileSync } from 'node:fs';
import { mosqueDetailsSchema } from '../../../contract/mosque';
import { parseMosqueFile } from '../../../server/import/parseMosqueFile';

const PROFILE = {
  id: 'lakeside',
  name: 'Lakeside Masjid',
  city: 'Toronto',
  lat: 43.65,
  lng: -79.38,
  timezone: 'America/Toronto',
};
const SESSION = { khutbahTime: '13:15', iqamahTime: '13:40' };
const ANNOUNCEMENT = { text: 'Open day', startsAt: '2027-07-01' };
const RECORDING = {
  title: 'Khutbah',
  recordedAt: '2027-01-08',
  durationSec: 60,
  audioUrl: 'https://example.org/a.mp3',
};

function parseFields(fields) {
  return parseMosqueFile(
    Buffer.from(JSON.stringify({ ...PROFILE, ...fields })),
  );
}

test('the example file gives a mosque that meets the contract', () => {
  const mosque = {
    ...parseMosqueFile(readFileSync('docs/examples/mosque.json')),
    iqamahDays: [],
  };
  expect(mosqueDetailsSchema.parse(mosque)).toEqual(mosque);
});

test('only the profile is required', () => {
  expect(parseFields({})).toEqual({
    ...PROFILE,
    liveStreamUrl: null,
    donateUrl: null,
    donationOptions: [],
    jumuahSessions: [],
    announcements: [],
    recordings: [],
  });
});

test('reads a file with a byte-order mark', () => {
  expect(
    parseMosqueFile(Buffer.from(`\uFEFF${JSON.stringify(PROFILE)}`)),
  ).toMatchObject(PROFILE);
});

test('refuses a file in another encoding instead of corrupting its text', () => {
  const file = Buffer.from(
    JSON.stringify({ ...PROFILE, city: 'Montréal' }),
    'latin1',
  );
  expect(() => parseMosqueFile(file)).toThrow('not JSON in UTF-8');
});

test('numbers the sessions in time order', () => {
  const { jumuahSessions } = parseFields({
    jumuahSessions: [{ khutbahTime: '2:00 PM', iqamahTime: '2:20' }, SESSION],
  });
  expect(jumuahSessions).toMatchObject([
    { index: 1, khutbahTime: '13:15' },
    { index: 2, khutbahTime: '14:00', iqamahTime: '14:20' },
  ]);
});

test('an announcement with bare dates covers those whole days in the zone of the mosque', () => {
  const { announcements } = parseFields({
    announcements: [{ ...ANNOUNCEMENT, endsAt: '2027-07-01' }],
  });
  expect(announcements).toMatchObject([
    {
      startsAt: '2027-07-01T04:00:00.000Z',
      endsAt: '2027-07-02T03:59:59.000Z',
    },
  ]);
});

test('an offset overrides the zone of the mosque', () => {
  const { announcements } = parseFields({
    announcements: [{ ...ANNOUNCEMENT, startsAt: '2027-07-01T10:00+01:00' }],
  });
  expect(announcements[0].startsAt).toBe('2027-07-01T09:00:00.000Z');
});

test('an announcement keeps its id when another is added before it', () => {
  const before = parseFields({ announcements: [ANNOUNCEMENT] });
  const after = parseFields({
    announcements: [{ ...ANNOUNCEMENT, text: 'New' }, ANNOUNCEMENT],
  });
  expect(after.announcements[1].id).toBe(before.announcements[0].id);
});

test('an announcement can have 280 characters, counting an emoji as one', () => {
  const text = '🌙'.repeat(280);
  expect(
    parseFields({ announcements: [{ ...ANNOUNCEMENT, text }] }).announcements[0]
      .text,
  ).toBe(text);
});

test.each([
  ['id: Invalid input', { id: 'Lakeside Masjid' }],
  ['name: Must not contain control characters', { name: 'Lake\0side' }],
  ['lat: Too big', { lat: 91 }],
  [
    'timezone: "Europe/Birmingham" is not an IANA zone',
    { timezone: 'Europe/Birmingham' },
  ],
  ['timezone: "EST" is not an IANA zone', { timezone: 'EST' }],
  ['Unrecognized key: "anouncements"', { anouncements: [] }],
  [
    'liveStreamUrl: Expected an https:// URL',
    { liveStreamUrl: 'http://example.org/live' },
  ],
  [
    'donateUrl: Expected an https:// URL',
    { donateUrl: 'https://example.org@example.com/' },
  ],
  [
    'donationOptions[0].url: Expected an https:// URL',
    { donationOptions: [{ title: 'Zakat', url: 'example.org' }] },
  ],
  [
    'recordings[0].audioUrl: Expected an https:// URL',
    { recordings: [{ ...RECORDING, audioUrl: 'file:///a.mp3' }] },
  ],
  [
    'recordings: "Khutbah" repeats another entry',
    { recordings: [RECORDING, RECORDING] },
  ],
  ['jumuahSessions: Too big', { jumuahSessions: Array(4).fill(SESSION) }],
  [
    'jumuahSessions[0].iqamahTime: Must not be before',
    { jumuahSessions: [{ ...SESSION, iqamahTime: '13:00' }] },
  ],
  [
    'announcements[0].text: Too long',
    { announcements: [{ ...ANNOUNCEMENT, text: 'x'.repeat(281) }] },
  ],
  [
    'announcements[0].startsAt: Expected a date',
    { announcements: [{ ...ANNOUNCEMENT, startsAt: '2027-02-29' }] },
  ],
  [
    'announcements[0].endsAt: Must be after',
    { announcements: [{ ...ANNOUNCEMENT, endsAt: '2027-06-30' }] },
  ],
])('refuses with %j', (message, fields) => {
  expect(() => parseFields(fields)).toThrow(message);
});

test('lists every invalid field at once', () => {
  expect(() => parseFields({ name: '', lng: 200 })).toThrow(
    /name: .*\n.*lng: /,
  );
});
