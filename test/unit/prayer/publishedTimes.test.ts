// One date from each authority's timetable. `npm run bench:accuracy` scores whole years.
import { sum } from 'lodash-es';
import { createSettings, listErrorMinutes } from './prayerSupport';

test.each([
  [
    'UMM_AL_QURA',
    'KACST',
    createSettings(24.67, 46.69, 'Asia/Riyadh'),
    '2027-04-01',
    '04:26 05:45 11:58 15:26 18:10 19:40',
  ],
  [
    'TURKEY',
    'Diyanet',
    createSettings(41.012, 28.974, 'Europe/Istanbul'),
    '2026-04-01',
    '05:14 06:41 13:13 16:46 19:35 20:57',
  ],
  [
    'DUBAI',
    'UAE Awqaf',
    createSettings(25.0772, 55.3093, 'Asia/Dubai'),
    '2026-04-01',
    '04:52 06:07 12:26 15:52 18:39 19:53',
  ],
  [
    'INDONESIA',
    'Kemenag',
    createSettings(-6.1751, 106.8272, 'Asia/Jakarta'),
    '2026-04-01',
    '04:40 05:52 12:00 15:14 18:01 19:10',
  ],
  [
    'MALAYSIA',
    'JAKIM',
    createSettings(2.3833, 101.9833, 'Asia/Kuala_Lumpur'),
    '2026-04-01',
    '06:03 07:11 13:18 16:21 19:21 20:30',
  ],
])(
  '%s is at most a minute from %s, on at most one time',
  (method, _publisher, settings, date, wallTimes) => {
    const errorMinutes = listErrorMinutes(
      { ...settings, method },
      date,
      wallTimes,
    );
    expect(sum(errorMinutes)).toBeLessThanOrEqual(1);
  },
);

test.each([
  [
    'SINGAPORE',
    'MUIS',
    createSettings(1.3024, 103.859, 'Asia/Singapore'),
    '2026-04-01',
    '05:48 07:05 13:10 16:16 19:13 20:22',
  ],
  [
    'MOONSIGHTING',
    'moonsighting.com',
    createSettings(51.5072, -0.1167, 'Europe/London', { asrSchool: 'HANAFI' }),
    '2016-04-01',
    '04:59 06:35 13:09 17:31 19:37 20:49',
  ],
  [
    'QATAR',
    'Qatar Awqaf',
    createSettings(25.2839, 51.5288, 'Asia/Riyadh'),
    '2016-04-01',
    '04:09 05:26 11:38 15:06 17:51 19:21',
  ],
])(
  '%s is at most a minute from %s',
  (method, _publisher, settings, date, wallTimes) => {
    const errorMinutes = listErrorMinutes(
      { ...settings, method },
      date,
      wallTimes,
    );
    expect(Math.max(...errorMinutes)).toBeLessThanOrEqual(1);
  },
);
