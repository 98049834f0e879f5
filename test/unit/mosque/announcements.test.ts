import { listActiveAnnouncements } from '../../../src/mosque/announcements';
import {
  createAnnouncement,
  createMosqueDetails,
} from '../../support/mosqueDetails';

function listTexts(announcement, now = '2027-01-12T12:00:00Z') {
  const details = createMosqueDetails({ announcements: [announcement] });
  return listActiveAnnouncements(details, Date.parse(now)).map(
    ({ text }) => text,
  );
}

test.each([
  ['2027-01-12T08:59:59Z', []],
  ['2027-01-12T09:00:00Z', ['Tafsir']],
  ['2027-01-12T17:59:59Z', ['Tafsir']],
  ['2027-01-12T18:00:00Z', []],
])('at %s, a window from 09:00Z to 18:00Z lists %j', (now, expected) => {
  const announcement = createAnnouncement('Tafsir', {
    startsAt: '2027-01-12T12:00:00+03:00',
    endsAt: '2027-01-12T18:00:00Z',
  });
  expect(listTexts(announcement, now)).toEqual(expected);
});

test('an announcement without an end stays active', () => {
  expect(
    listTexts(createAnnouncement('Tafsir'), '2040-01-01T00:00:00Z'),
  ).toEqual(['Tafsir']);
});

test('decodes named and numeric entities', () => {
  expect(
    listTexts(createAnnouncement('Qur&#8217;an &amp; caf&eacute;')),
  ).toEqual(['Qur’an & café']);
});

test.each(['<b>Eid</b> prayer', 'Q&A: mosque.example/?year=2027&copy=1'])(
  'leaves %j as it is',
  text => {
    expect(listTexts(createAnnouncement(text))).toEqual([text]);
  },
);

test('drops an announcement that is blank once decoded', () => {
  expect(listTexts(createAnnouncement(' &nbsp; '))).toEqual([]);
});
