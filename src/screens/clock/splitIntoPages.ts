import { groupBy } from 'lodash-es';

/** Splits `text` between words into pages of similar length, each about `maxLength` at most. */
export function splitIntoPages(text: string, maxLength: number): string[] {
  const pageLength = text.length / Math.ceil(text.length / maxLength);
  const words = [...text.matchAll(/\S+/g)];
  const wordsByPage = groupBy(words, ({ index = 0 }) =>
    Math.floor(index / pageLength),
  );
  return Object.values(wordsByPage).map(pageWords =>
    pageWords.map(([word]) => word).join(' '),
  );
}
