import { splitIntoPages } from '../../../src/screens/clock/splitIntoPages';

it('keeps a short text on one page', () => {
  expect(splitIntoPages('Open day on Sunday', 40)).toEqual([
    'Open day on Sunday',
  ]);
});

it('splits a long text between words, into pages of similar length', () => {
  expect(
    splitIntoPages('The side car park is closed until next Friday', 40),
  ).toEqual(['The side car park is closed', 'until next Friday']);
});
