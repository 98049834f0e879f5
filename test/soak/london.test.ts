import { LONDON } from '../support/households';
import { defineYearTests } from './yearTests';

describe('366 days in London', () => {
  defineYearTests(LONDON);
});
