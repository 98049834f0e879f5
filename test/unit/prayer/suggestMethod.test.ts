import { suggestMethod } from '../../../src/prayer/suggestMethod';

test.each([
  ['CA', 'ISNA'],
  ['GB', 'MOONSIGHTING'],
  ['SD', 'EGYPT'],
  ['SA', 'UMM_AL_QURA'],
  ['AE', 'DUBAI'],
  ['QA', 'QATAR'],
  ['KW', 'KUWAIT'],
  ['IR', 'TEHRAN'],
  ['TR', 'TURKEY'],
  ['FR', 'FRANCE'],
  ['MA', 'MOROCCO'],
  ['SG', 'SINGAPORE'],
  ['MY', 'MALAYSIA'],
  ['ID', 'INDONESIA'],
])('%s gets %s with the standard Asr', (countryCode, method) => {
  expect(suggestMethod(countryCode)).toEqual({ method, asrSchool: 'STANDARD' });
});

test.each(['PK', 'IN', 'BD', 'AF'])(
  '%s gets KARACHI with the Hanafi Asr',
  countryCode => {
    expect(suggestMethod(countryCode)).toEqual({
      method: 'KARACHI',
      asrSchool: 'HANAFI',
    });
  },
);

test.each(['DE', null])('the unlisted country %s gets MWL', countryCode => {
  expect(suggestMethod(countryCode)).toEqual({
    method: 'MWL',
    asrSchool: 'STANDARD',
  });
});
