import { mosqueDetailsSchema } from '../../../contract/mosque';
import {
  createSampleMosques,
  SAMPLE_MOSQUE_IDS,
} from '../../../dev/mosque/sampleMosques';

function createSamples(now) {
  return createSampleMosques(Date.parse(now), 'https://audio.test');
}

function createMainSample(now) {
  return createSamples(now).find(({ id }) => id === SAMPLE_MOSQUE_IDS.main);
}

test.each(['2027-01-12T12:00Z', '2027-02-20T12:00Z', '2027-06-21T23:30Z'])(
  'the samples meet the contract at %s',
  now => {
    const mosques = createSamples(now);
    expect(mosqueDetailsSchema.array().parse(mosques)).toEqual(mosques);
  },
);

test('a sample stays the same through its local day', () => {
  expect(createMainSample('2027-07-01T22:59Z')).toEqual(
    createMainSample('2027-06-30T23:00Z'),
  );
});

test('the iqamah days of a sample start on its local yesterday', () => {
  expect(createMainSample('2027-07-01T23:00Z').iqamahDays[0].date).toBe(
    '2027-07-01',
  );
});
