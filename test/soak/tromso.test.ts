import { LONDON } from '../support/households';
import { defineYearTests } from './yearTests';

describe('366 days in Tromsø, with its polar night and midnight sun', () => {
  defineYearTests({
    ...LONDON,
    latitude: 69.6492,
    longitude: 18.9553,
    timezone: 'Europe/Oslo',
  });
});
