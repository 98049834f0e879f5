// Runs as a child process. Standard input is a JSON list of computePrayerDays arguments.
import { readFileSync } from 'node:fs';
import { computePrayerDays } from '../../../src/prayer/computePrayerDays';

const STANDARD_INPUT_DESCRIPTOR = 0;

const inputs = JSON.parse(readFileSync(STANDARD_INPUT_DESCRIPTOR, 'utf8'));
console.log(
  JSON.stringify({
    processTimezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    results: inputs.map(input => computePrayerDays(...input)),
  }),
);
